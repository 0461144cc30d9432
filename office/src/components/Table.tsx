import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';

/** Narrower between columns on a small laptop, so that the last of them stays in view. */
const GUTTERS = 'px-2 first:pl-4 last:pr-4 xl:px-4';

export function Table({
  label,
  head,
  children,
}: {
  label: string;
  head: ReactNode;
  children: ReactNode;
}) {
  return (
    // Focusable, so that a table wider than the window can be scrolled by keyboard.
    <div
      tabIndex={0}
      role="group"
      aria-label={label}
      className="relative overflow-x-auto rounded-card border border-divider bg-sheet"
    >
      <table aria-label={label} className="w-full text-left">
        <thead className="bg-tile text-xs text-secondary">
          <tr>{head}</tr>
        </thead>
        <tbody className="[&>tr:hover]:bg-tile [&>tr]:border-t [&>tr]:border-divider">
          {children}
        </tbody>
      </table>
    </div>
  );
}

export function Th({ numeric, className, ...props }: ComponentProps<'th'> & { numeric?: boolean }) {
  return (
    <th
      scope="col"
      className={clsx(
        'whitespace-nowrap py-3 font-medium',
        GUTTERS,
        numeric && 'text-right',
        className,
      )}
      {...props}
    />
  );
}

export function Td({ numeric, className, ...props }: ComponentProps<'td'> & { numeric?: boolean }) {
  return (
    <td
      className={clsx(
        'py-2.5',
        GUTTERS,
        numeric && 'whitespace-nowrap text-right tabular-nums',
        className,
      )}
      {...props}
    />
  );
}

/** Heads a column of buttons or checkboxes, for screen readers only. */
export function HiddenTh({ label }: { label: string }) {
  return (
    <Th className="w-0">
      <span className="sr-only">{label}</span>
    </Th>
  );
}
