import { useAccount } from '@/context/AccountContext';
import type { Editor } from '@/lib/unfinished/tables';
import { discardUnfinished, listUnfinished } from '@/lib/unfinished/work';
import { confirmDeletingUnfinished } from '@/store/questions';
import { useLocal } from './useLocal';

export function useUnfinishedWork() {
  const account = useAccount();
  const all = useLocal(
    ['materialRequest', 'purchaseOrder', 'receipt'],
    ['unfinishedWork'],
    listUnfinished,
  );

  return {
    entries: all.flatMap(({ editor, ...entry }) =>
      editor.kind === 'template' ? [] : [{ ...entry, editor }],
    ),

    async remove(editor: Editor) {
      if (await confirmDeletingUnfinished()) discardUnfinished(account, editor);
    },
  };
}
