import { clsx } from 'clsx';
import type { ReactNode } from 'react';

export function Facts({ children }: { children: ReactNode }) {
  return <dl className="divide-y divide-divider">{children}</dl>;
}

interface Props {
  label: string;
  /** Puts the label beside a short value, where the page is wide enough. */
  beside?: boolean;
  children: ReactNode;
}

export function Fact({ label, beside, children }: Props) {
  return (
    <div
      className={clsx(
        'grid grid-cols-1 gap-x-4 gap-y-1 py-3 first:pt-0 last:pb-0',
        beside && 'sm:grid-cols-[13rem_minmax(0,1fr)]',
      )}
    >
      <dt className="text-secondary">{label}</dt>
      <dd className="whitespace-pre-line">{children}</dd>
    </div>
  );
}
