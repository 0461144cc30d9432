import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import { useAccount } from '@/context/AccountContext';
import type { Editor } from '@/lib/unfinished/tables';
import {
  discardUnfinished,
  findUnfinished,
  keepUnfinished,
  unfinishedIdOf,
} from '@/lib/unfinished/work';
import { confirmDeletingUnfinished } from '@/store/questions';
import { useDraft } from './useDraft';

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

  const [defaultValues] = useState(
    () => findUnfinished<DefaultValues<Typed>>(account.db, editor) ?? start(),
  );
  const form = useForm({ resolver, defaultValues });
  const draft = useDraft({
    recordId: unfinishedIdOf(editor),
    read: () => form.getValues(),
    save: (values) => keepUnfinished(account, editor, title, values),
  });

  async function remove() {
    if (await confirmDeletingUnfinished()) draft.finish(() => discardUnfinished(account, editor));
  }

  return { ...draft, form, submitCount: form.formState.submitCount, remove };
}
