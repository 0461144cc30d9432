import { clsx } from 'clsx';

/** With no `share` of the work done, from 0 to 1, it shows only that work is going on. */
export function ProgressBar({ label, share }: { label: string; share?: number }) {
  const percent = share === undefined ? undefined : Math.round(share * 100);

  return (
    <div className="min-w-48 flex-1 space-y-1.5">
      <p className="text-secondary">{label}</p>
      <div
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-grey-tint"
      >
        <div
          style={{ width: `${percent ?? 5}%` }}
          className={clsx(
            'h-full rounded-full bg-gradient transition-[width]',
            percent === undefined && 'motion-safe:animate-pulse',
          )}
        />
      </div>
    </div>
  );
}
