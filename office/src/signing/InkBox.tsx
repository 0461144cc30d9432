import { clsx } from 'clsx';
import type { Ref } from 'react';

interface Props {
  ref: Ref<HTMLCanvasElement>;
  hint: string;
  error?: string;
  onDraw(): void;
}

/** The error takes the hint's place, so that the box doesn't move under a finger when it goes. */
export function InkBox({ ref, hint, error, onDraw }: Props) {
  return (
    <div
      className={clsx(
        'relative overflow-hidden rounded-card border bg-white',
        error ? 'border-danger' : 'border-outline',
      )}
    >
      <canvas
        ref={ref}
        role="img"
        aria-label="Signature pad"
        className="h-44 w-full"
        onPointerDown={onDraw}
      />
      <p className="pointer-events-none absolute inset-x-5 bottom-2 select-none border-t border-toast-detail pt-1 text-sm text-toast-detail">
        {error ? (
          <span role="alert" className="font-medium text-destructive">
            {error}
          </span>
        ) : (
          hint
        )}
      </p>
    </div>
  );
}
