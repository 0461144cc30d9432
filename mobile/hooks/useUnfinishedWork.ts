import { useAccount } from '@/context/AccountContext';
import type { Editor } from '@/lib/unfinished/tables';
import { discardUnfinished, listUnfinished } from '@/lib/unfinished/work';
import { confirmDeletingUnfinished } from '@/store/questions';
import { useLocal } from './useLocal';

export function useUnfinishedWork() {
  const account = useAccount();

  return {
    entries: useLocal(
      ['materialRequest', 'purchaseOrder', 'receipt', 'template'],
      ['unfinishedWork'],
      listUnfinished,
    ),

    async remove(editor: Editor) {
      if (await confirmDeletingUnfinished()) discardUnfinished(account, editor);
    },
  };
}
