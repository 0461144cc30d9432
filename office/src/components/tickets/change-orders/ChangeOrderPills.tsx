import {
  changeOrderBadges,
  type ChangeOrder,
} from '@triplicate/domain/tickets/change-orders/change-order';
import { Pill } from '@/components/Pill';

export function ChangeOrderPills({ order }: { order: ChangeOrder }) {
  return (
    <span className="inline-flex gap-1.5">
      <Pill {...changeOrderBadges[order.status]} />
      {order.replaced && <Pill tone="grey" label="Revised" />}
    </span>
  );
}
