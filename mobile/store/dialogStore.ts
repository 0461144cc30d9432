import { create } from 'zustand';
import type { IconName } from '@/components/Icon';

export interface Question {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  /** Null when there is nothing to choose. */
  cancelLabel?: string | null;
  danger?: boolean;
}

interface DialogStore {
  open: { question: Question; answer(confirmed: boolean): void } | null;
}

export const useDialogStore = create<DialogStore>(() => ({ open: null }));

/** Shows a dialog, and resolves with whether the user confirmed. Close any sheet first. */
export function confirm(question: Question): Promise<boolean> {
  useDialogStore.getState().open?.answer(false);

  return new Promise((resolve) => {
    function answer(confirmed: boolean) {
      useDialogStore.setState({ open: null });
      resolve(confirmed);
    }

    useDialogStore.setState({ open: { question, answer } });
  });
}
