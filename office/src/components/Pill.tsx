import { flagBadges, type Flag } from '@triplicate/domain/history/flags';
import { toneClasses, type Badge } from '@triplicate/domain/look/tokens';
import { clsx } from 'clsx';

export function Pill({ label, tone }: Badge) {
  const { background, text } = toneClasses[tone];

  return (
    <span
      className={clsx(
        'inline-block whitespace-nowrap rounded-full px-2.5 py-1 text-xs font-medium',
        background,
        text,
      )}
    >
      {label}
    </span>
  );
}

export function Pills({ badges }: { badges: Badge[] }) {
  return (
    <span className="inline-flex flex-wrap gap-1.5">
      {badges.map((badge) => (
        <Pill key={badge.label} {...badge} />
      ))}
    </span>
  );
}

/** A record's status, and after it whatever the server flagged. */
export function StatusPills({ status, flags }: { status: Badge; flags: Flag[] }) {
  return <Pills badges={[status, ...flags.map((flag) => flagBadges[flag])]} />;
}
