import type { ReactNode } from 'react';
import { Notice } from './Notice';

interface Props {
  /** What stands beside the buttons. */
  summary: ReactNode;
  error?: Error | null;
  children: ReactNode;
}

/** Buttons that stay in reach at the foot of a long page. styles.css keeps toasts and the focus above it. */
export function ActionBar({ summary, error, children }: Props) {
  return (
    <div
      data-action-bar
      className="sticky bottom-4 z-20 space-y-3 rounded-card border border-outline bg-sheet p-3 shadow-lg"
    >
      {error && <Notice tone="red" title={error.message} />}
      <div className="flex flex-wrap items-center gap-3">
        <div className="flex-1 basis-48 pl-2">{summary}</div>
        {children}
      </div>
    </div>
  );
}

export function BarFigure({ children }: { children: ReactNode }) {
  return (
    <p role="status" className="font-dm text-lg font-medium">
      {children}
    </p>
  );
}
