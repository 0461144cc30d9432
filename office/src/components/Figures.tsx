import type { ReactNode } from 'react';

/** A row of headline numbers. */
export function Figures({ children }: { children: ReactNode }) {
  return (
    <dl className="grid grid-cols-[repeat(auto-fit,minmax(10.5rem,1fr))] gap-3">{children}</dl>
  );
}

export function Figure({ label, value, note }: { label: string; value: string; note?: string }) {
  return (
    <div className="rounded-card bg-card p-4">
      <dt className="text-secondary">{label}</dt>
      <dd className="font-dm text-2xl font-semibold">{value}</dd>
      {note && <dd className="text-xs text-secondary">{note}</dd>}
    </div>
  );
}
