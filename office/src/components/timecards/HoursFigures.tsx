import { hourTotals, type Hours } from '@triplicate/domain/timecards/hours';
import type { ReactNode } from 'react';
import { Figure, Figures } from '@/components/Figures';

export function HoursFigures({ hours, children }: { hours: Hours; children?: ReactNode }) {
  return (
    <Figures>
      {hourTotals(hours).map(({ label, text }) => (
        <Figure key={label} label={label} value={text} />
      ))}
      {children}
    </Figures>
  );
}
