import type { Answers } from '@triplicate/domain/forms/answers';
import { withRework, type Form } from '@triplicate/domain/forms/form';
import type { Routing } from '@triplicate/domain/forms/routing';
import type { Template } from '@triplicate/domain/templates/template';
import { useAccount } from '@/context/AccountContext';
import { deleteForm, saveForm, submitForm } from '@/lib/forms/drafts';
import { confirmDeleting } from '@/store/questions';
import { useAnswers } from './useAnswers';
import { useDraft } from './useDraft';
import { useRouting } from './useRouting';

export function useFormEditor(form: Form, { fields }: Template) {
  const account = useAccount();
  const answers = useAnswers(fields, withRework(form).values);
  const routing = useRouting(withRework(form));

  const draft = useDraft({
    recordId: form.id,
    read: () => ({ values: answers.getValues(), routing: routing.read() }),
    save: (edits) => saveForm(account, form, edits.values, edits.routing),
  });

  function send(values: Answers, chosen: Routing) {
    draft.send(`${form.name} submitted`, () => submitForm(account, form, values, chosen));
  }

  const submit = answers.handleSubmit((values) =>
    routing.ifValid((chosen) => send(values, chosen)),
  );

  async function remove() {
    const confirmed = await confirmDeleting(
      'this draft',
      'It will be removed from all of your devices.',
    );
    if (confirmed) draft.finish(() => deleteForm(account, form));
  }

  return {
    answers,
    routing,
    submitCount: answers.formState.submitCount,
    saveNow: draft.saveNow,
    saveAndLeave: draft.saveAndLeave,
    submit,
    remove: form.number === null ? remove : null,
  };
}
