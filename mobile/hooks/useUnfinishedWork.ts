import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import { useAccount } from '@/context/AccountContext';
import type { Editor } from '@/lib/purchasing/tables';
import {
  discardUnfinished,
  findUnfinished,
  keepUnfinished,
  listUnfinished,
  unfinishedIdOf,
} from '@/lib/purchasing/unfinished';
import { confirm } from '@/store/dialogStore';
import { useDraft } from './useDraft';
import { useLocal } from './useLocal';

function confirmDiscarding(): Promise<boolean> {
  return confirm({
    icon: 'trash-outline',
    title: 'Discard this draft?',
    message: 'It was never sent, and this device has the only copy.',
    confirmLabel: 'Discard',
    danger: true,
  });
}

export function useUnfinishedWork() {
  const account = useAccount();

  return {
    entries: useLocal(
      ['materialRequest', 'purchaseOrder', 'receipt'],
      ['unfinishedWork'],
      listUnfinished,
    ),

    async discard(editor: Editor) {
      if (await confirmDiscarding()) discardUnfinished(account, editor);
    },
  };
}

interface KeptForm<Typed extends FieldValues, Parsed> {
  editor: Editor;
  /** What lists call it while it is unfinished. */
  title: string;
  resolver: Resolver<Typed, unknown, Parsed>;
  /** What it opens with, unless it was left half filled. */
  start(): NoInfer<DefaultValues<Typed>>;
}

/** A form that outlives leaving its screen and the end of the app, on this device. */
export function useKeptForm<Typed extends FieldValues, Parsed>({
  editor,
  title,
  resolver,
  start,
}: KeptForm<Typed, Parsed>) {
  const account = useAccount();
  const navigation = useNavigation();
  const [defaultValues] = useState(
    () => findUnfinished<DefaultValues<Typed>>(account.db, editor) ?? start(),
  );
  const form = useForm({ resolver, defaultValues });
  const { saveNow, finish } = useDraft({
    recordId: unfinishedIdOf(editor),
    read: () => form.getValues(),
    save: (values) => keepUnfinished(account, editor, title, values),
  });

  function saveAndLeave() {
    if (saveNow()) navigation.goBack();
  }

  async function discard() {
    if (await confirmDiscarding()) finish(() => discardUnfinished(account, editor));
  }

  return { form, submitCount: form.formState.submitCount, saveNow, saveAndLeave, finish, discard };
}
