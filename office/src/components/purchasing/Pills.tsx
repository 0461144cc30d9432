import type { Badge } from '@triplicate/domain/look/tokens';
import { flagBadges } from '@triplicate/domain/history/flags';
import { badgesOfOrder } from '@triplicate/domain/purchasing/progress';
import { badgesOfRequest, type MaterialRequest } from '@triplicate/domain/purchasing/request';
import { dateIn } from '@triplicate/domain/values/dates';
import { Pill } from '@/components/Pill';
import { useViewer } from '@/context/ViewerContext';

export function Pills({ badges }: { badges: Badge[] }) {
  return (
    <span className="inline-flex flex-wrap gap-1.5">
      {badges.map((badge) => (
        <Pill key={badge.label} {...badge} />
      ))}
    </span>
  );
}

function useToday() {
  return dateIn(useViewer().company.timeZone, new Date());
}

export function RequestPills({ request }: { request: MaterialRequest }) {
  const flags = request.flags.map((flag) => flagBadges[flag]);
  return <Pills badges={[...badgesOfRequest(request, useToday()), ...flags]} />;
}

export function OrderPills({ order }: { order: Parameters<typeof badgesOfOrder>[0] }) {
  return <Pills badges={badgesOfOrder(order, useToday())} />;
}
