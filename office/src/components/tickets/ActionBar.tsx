import type { ReactNode } from 'react';

/** Buttons that stay in reach at the foot of a long page. */
export function ActionBar({ summary, children }: { summary: string; children: ReactNode }) {
  return (
    <div className="sticky bottom-4 flex flex-wrap items-center gap-3 rounded-card bg-violet-tint p-3 pl-5 shadow-lg">
      <p role="status" className="mr-auto font-dm text-lg font-medium">
        {summary}
      </p>
      {children}
    </div>
  );
}
