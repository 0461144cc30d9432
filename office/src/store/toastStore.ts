import { create } from 'zustand';

const SHOWN_MS = 5000;

export interface Toast {
  type: 'success' | 'error';
  title: string;
  detail?: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(type: Toast['type'], title: string, detail?: string): void {
  useToastStore.setState({ toast: { type, title, detail } });

  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => useToastStore.setState({ toast: null }), SHOWN_MS);
}

/** The `onError` of a mutation that has no form to show its error in. */
export function showFailure(error: Error): void {
  showToast('error', 'That didn’t work', error.message);
}
