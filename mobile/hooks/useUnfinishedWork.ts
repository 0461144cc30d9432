import { useAccount } from '@/context/AccountContext';
import type { Editor } from '@/lib/purchasing/tables';
import { discardUnfinished, listUnfinished } from '@/lib/purchasing/unfinished';
import { confirmDeleting } from '@/store/questions';
import { useLocal } from './useLocal';

export function confirmDeletingUnfinished(): Promise<boolean> {
  return confirmDeleting('this draft', 'It was never sent, and this device has the only copy.');
}

export function useUnfinishedWork() {
  const account = useAccount();

  return {
    entries: useLocal(
      ['materialRequest', 'purchaseOrder', 'receipt'],
      ['unfinishedWork'],
      listUnfinished,
    ),

    async remove(editor: Editor) {
      if (await confirmDeletingUnfinished()) discardUnfinished(account, editor);
    },
  };
}
