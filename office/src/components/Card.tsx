import type { ReactNode } from 'react';

export function Card({
  title,
  actions,
  children,
}: {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}) {
  return (
    <section
      aria-label={title}
      className="flex min-w-0 flex-col gap-3 rounded-card border border-divider bg-sheet p-5"
    >
      <div className="flex flex-wrap items-center justify-between gap-3">
        <h2 className="font-dm text-lg font-medium">{title}</h2>
        {actions}
      </div>
      {children}
    </section>
  );
}
