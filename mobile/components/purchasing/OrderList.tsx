import { useNavigation } from '@react-navigation/native';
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
import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { Row } from '@/components/Row';
import { SyncPill } from '@/components/sync/SyncPill';
import { useIsOpenProject } from '@/hooks/useProjects';
import { useOrderList, useReceipts } from '@/hooks/usePurchasing';
import { OrderPills } from './Pills';

const NONE_YET = {
  title: 'No orders yet',
  message: 'Request material, and its PO will appear here once the office issues it.',
};
const NONE_MATCH = { title: 'No orders match', message: 'Change the filter to see more.' };

function OrderRow({ order, onPress }: { order: OrderProgress; onPress(): void }) {
  const unsent = useReceipts(order.id).find((receipt) => receipt.syncState !== 'synced');
  const toCome = stillToCome(order);
  const summary =
    toCome.length > 0 ? `To come: ${summarizeLines(toCome)}` : summarizeLines(order.lines);

  return (
    <Row title={`${order.number} · ${order.supplierName}`} summary={summary} onPress={onPress}>
      <OrderPills order={order} />
      {unsent && <SyncPill state={unsent.syncState} />}
    </Row>
  );
}

export function OrderList({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const projectIsOpen = useIsOpenProject(projectId);
  const [status, setStatus] = useState<OrderStatus>();
  const list = useOrderList({ projectId, status });

  function open(order: OrderProgress) {
    navigation.navigate(projectIsOpen && isOpen(order.status) ? 'Receive' : 'Order', {
      orderId: order.id,
    });
  }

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
        empty={<EmptyState art={CrateArt} {...(status ? NONE_MATCH : NONE_YET)} />}
        renderRow={(order) => <OrderRow order={order} onPress={() => open(order)} />}
      />
    </>
  );
}
