import { clsx } from 'clsx';
import { Meter } from '@/components/Meter';

const JUST_STARTED = 0.05;

/** With no `share` of the work done, from 0 to 1, it shows only that work is going on. */
export function ProgressBar({ label, share }: { label: string; share?: number }) {
  const percent = share === undefined ? undefined : Math.round(share * 100);

  return (
    <div className="min-w-48 flex-1 space-y-1.5">
      <p className="text-secondary">{label}</p>
      <div role="progressbar" aria-label={label} aria-valuenow={percent}>
        <Meter
          share={share ?? JUST_STARTED}
          className={clsx(share === undefined && 'motion-safe:animate-pulse')}
        />
      </div>
    </div>
  );
}
