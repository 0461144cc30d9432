import { flagBadges } from '@triplicate/domain/history/flags';
import { badgesOfOrder } from '@triplicate/domain/purchasing/progress';
import { badgesOfRequest, type MaterialRequest } from '@triplicate/domain/purchasing/request';
import { Pills } from '@/components/Pill';
import { useToday } from '@/hooks/useToday';

export function RequestPills({ request }: { request: MaterialRequest }) {
  const flags = request.flags.map((flag) => flagBadges[flag]);
  return <Pills badges={[...badgesOfRequest(request, useToday()), ...flags]} />;
}

export function OrderPills({ order }: { order: Parameters<typeof badgesOfOrder>[0] }) {
  return <Pills badges={badgesOfOrder(order, useToday())} />;
}
