import type { Answers } from '@triplicate/domain/forms/answers';
import {
  isReadyToSign,
  signedAnswersOf,
  staleSignatures,
  withoutStaleSignatures,
} from '@triplicate/domain/forms/signed-answers';
import type { Field } from '@triplicate/domain/templates/template';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '@/components/Toasts';
import { confirmChangingSigned } from '@/store/questions';
import type { OpenAnswers } from './useAnswers';

export interface SignedAnswers {
  /** Gives whether the form can be signed now, and otherwise shows what it lacks. */
  checkReady(): boolean;
  /** What a signature made now would cover. */
  content(): Answers;
}

/** Keeps signatures true to the answers: a change after signing is undone, or it removes them. */
export function useSignedAnswers(fields: Field[], answers: OpenAnswers): SignedAnswers {
  const { getValues, setValues, subscribe, handleSubmit } = answers;

  useEffect(() => {
    let beforeChange = getValues();
    let asking = false;

    async function checkChange() {
      if (asking) return;

      const stale = staleSignatures(fields, getValues());
      if (stale.length > staleSignatures(fields, beforeChange).length) {
        asking = true;
        const confirmed = await confirmChangingSigned(
          'form',
          stale.map(({ signerName }) => signerName),
        );
        setValues(confirmed ? withoutStaleSignatures(fields, getValues()) : beforeChange);
        asking = false;
      }
      beforeChange = getValues();
    }

    return subscribe({ formState: { values: true }, callback: checkChange });
  }, [fields, getValues, setValues, subscribe]);

  // A submit that can only be blocked: it marks the fields, and the screen scrolls to the first.
  const showProblems = handleSubmit(() => {});

  function checkReady() {
    Keyboard.dismiss();
    if (isReadyToSign(fields, getValues())) return true;

    void showProblems();
    showToast(
      'warning',
      'Finish the form before signing',
      'A signature covers all of its answers.',
    );
    return false;
  }

  return { checkReady, content: () => signedAnswersOf(fields, getValues()) };
}
