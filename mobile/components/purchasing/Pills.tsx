import { badgesOfOrder, type OrderProgress } from '@triplicate/domain/purchasing/progress';
import { badgesOfReceipt, type Receipt } from '@triplicate/domain/purchasing/receipt';
import { badgesOfRequest, type MaterialRequest } from '@triplicate/domain/purchasing/request';
import type { Badge } from '@triplicate/domain/look/tokens';
import { localDateOf } from '@triplicate/domain/values/dates';
import { Pill } from '@/components/Pill';
import { useDevice } from '@/context/DeviceContext';

function pillsOf(badges: Badge[]) {
  return badges.map((badge) => <Pill key={badge.label} {...badge} />);
}

export function RequestPills({ request }: { request: MaterialRequest }) {
  return pillsOf(badgesOfRequest(request, localDateOf(useDevice().now())));
}

export function OrderPills({ order }: { order: OrderProgress }) {
  return pillsOf(badgesOfOrder(order, localDateOf(useDevice().now())));
}

export function ReceiptPills({ receipt }: { receipt: Receipt }) {
  return pillsOf(badgesOfReceipt(receipt));
}
