import {
  changeOrderNumber,
  type ChangeOrder,
} from '@triplicate/domain/tickets/change-orders/change-order';
import { Notice } from '@/components/Notice';

/** Keeps the client's reason in sight of whoever revises the request. */
export function DeclinedNotice({ order }: { order: ChangeOrder }) {
  if (!order.declineReason) return null;

  return (
    <Notice tone="orange" title={`Why ${order.answeredBy} declined ${changeOrderNumber(order)}`}>
      {order.declineReason}
    </Notice>
  );
}
