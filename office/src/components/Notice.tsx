import { toneClasses, type Tone } from '@triplicate/domain/look/tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

export function Notice({
  tone,
  title,
  children,
}: {
  tone: Tone;
  title: string;
  children?: ReactNode;
}) {
  return (
    <div
      role={tone === 'red' ? 'alert' : 'status'}
      className={clsx('space-y-1 rounded-card px-4 py-3', toneClasses[tone].background)}
    >
      <p className={clsx('font-medium', toneClasses[tone].text)}>{title}</p>
      {children && <div className="whitespace-pre-line">{children}</div>}
    </div>
  );
}
