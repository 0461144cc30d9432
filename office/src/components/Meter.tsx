import { clsx } from 'clsx';

/** A bar filled to a share from 0 to 1. The text beside it gives the figure. */
export function Meter({ share, className }: { share: number; className?: string }) {
  return (
    <div aria-hidden className={clsx('h-2 overflow-hidden rounded-full bg-grey-tint', className)}>
      <div
        className="h-full rounded-full bg-gradient transition-[width]"
        style={{ width: `${100 * share}%` }}
      />
    </div>
  );
}
