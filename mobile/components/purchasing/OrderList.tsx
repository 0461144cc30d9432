import { summarizeLines } from '@triplicate/domain/purchasing/lines';
import {
  isOpen,
  orderBadges,
  orderStatuses,
  type OrderStatus,
} from '@triplicate/domain/purchasing/order';
import { stillToCome, type OrderProgress } from '@triplicate/domain/purchasing/progress';
import { localDateOf } from '@triplicate/domain/values/dates';
import { useState } from 'react';
import { CrateArt } from '@/components/Artwork';
import { DatedList } from '@/components/DatedList';
import { EmptyList } from '@/components/EmptyList';
import { FilterChips } from '@/components/FilterChips';
import { Row } from '@/components/Row';
import { SyncPill } from '@/components/sync/SyncPill';
import { useDetail } from '@/hooks/useDetail';
import { useIsOpenProject } from '@/hooks/useProjects';
import { useOrderList, useReceipts } from '@/hooks/usePurchasing';
import { OrderPills } from './Pills';

function OrderRow({ order }: { order: OrderProgress }) {
  const detail = useDetail();
  const screen = useIsOpenProject(order.projectId) && isOpen(order.status) ? 'Receive' : 'Order';
  const unsent = useReceipts(order.id).find((receipt) => receipt.syncState !== 'synced');
  const toCome = stillToCome(order);
  const summary =
    toCome.length > 0 ? `To come: ${summarizeLines(toCome)}` : summarizeLines(order.lines);

  return (
    <Row
      title={`${order.number} · ${order.supplierName}`}
      summary={summary}
      selected={detail.shows(order.id)}
      onPress={() => detail.open(screen, { orderId: order.id })}
    >
      <OrderPills order={order} />
      {unsent && <SyncPill state={unsent.syncState} />}
    </Row>
  );
}

export function OrderList({ projectId }: { projectId: string }) {
  const [status, setStatus] = useState<OrderStatus>();
  const list = useOrderList({ projectId, status });

  return (
    <>
      <FilterChips
        allLabel="All"
        options={orderStatuses}
        labelOf={(option) => orderBadges[option].label}
        value={status}
        onChange={setStatus}
      />
      <DatedList
        list={list}
        dateOf={(order) => localDateOf(new Date(order.issuedAt))}
        empty={
          <EmptyList
            projectId={projectId}
            art={CrateArt}
            what="orders"
            howToStart="Request material, and its PO will appear here once the office issues it."
            filtered={status !== undefined}
          />
        }
        renderRow={(order) => <OrderRow order={order} />}
      />
    </>
  );
}
