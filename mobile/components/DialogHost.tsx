import type { ReactNode } from 'react';
import { useDialogStore } from '@/store/dialogStore';
import { UnderDialog } from './Dialog';

/** Draws `confirm`'s dialog over the app. */
export function DialogHost({ children }: { children: ReactNode }) {
  const open = useDialogStore((dialogs) => dialogs.open);

  return <UnderDialog dialog={open}>{children}</UnderDialog>;
}
