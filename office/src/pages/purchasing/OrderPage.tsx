import { isBuyer, type PurchaseOrder } from '@triplicate/domain/purchasing/order';
import { formatDate } from '@triplicate/domain/values/dates';
import { useParams } from 'react-router';
import { Card } from '@/components/Card';
import { Fact, Facts } from '@/components/Facts';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { DetailColumns, Page, RecordSubtitle } from '@/components/Page';
import { OrderActions } from '@/components/purchasing/OrderActions';
import { OrderProgressCard } from '@/components/purchasing/OrderProgressCard';
import { OrderPills } from '@/components/purchasing/PurchasingPills';
import { ReceiptCard } from '@/components/purchasing/ReceiptCard';
import { RestOfRequest } from '@/components/purchasing/RestOfRequest';
import { TextLink } from '@/components/TextLink';
import { useViewer } from '@/context/ViewerContext';
import { useOrderDetail } from '@/hooks/usePurchaseOrders';

function DetailsCard({ order }: { order: PurchaseOrder }) {
  return (
    <Card title="Details">
      <Facts>
        {order.supplierContact && <Fact label="Supplier’s contact">{order.supplierContact}</Fact>}
        {order.neededBy && <Fact label="Needed by">{formatDate(order.neededBy)}</Fact>}
        <Fact label="Deliver to">{order.deliverTo}</Fact>
        {order.note && <Fact label="Note to the supplier">{order.note}</Fact>}
      </Facts>
      {order.requestId && (
        <TextLink to={`/material-requests/${order.requestId}`}>Open its material request</TextLink>
      )}
    </Card>
  );
}

export default function OrderPage() {
  const { id = '' } = useParams();
  const canOrder = isBuyer(useViewer());

  return (
    <Loaded wholePage query={useOrderDetail(id)}>
      {({ order, project, receipts, signatures }) => (
        <Page
          title={`${order.number} · ${order.supplierName}`}
          subtitle={
            <RecordSubtitle project={project}>
              <OrderPills order={order} />
            </RecordSubtitle>
          }
          back={{ to: '/purchase-orders', label: 'Purchase orders' }}
          actions={<OrderActions order={order} />}
        >
          {order.voidReason !== null && (
            <Notice tone="grey" title="This PO is void">
              {order.voidReason}
            </Notice>
          )}
          {canOrder && order.requestId && <RestOfRequest requestId={order.requestId} />}
          <OrderProgressCard order={order} />
          <DetailColumns
            aside={
              <>
                <DetailsCard order={order} />
                <HistoryCard recordId={id} />
              </>
            }
          >
            {receipts.length === 0 && (
              <Card title="Receipts">
                <p className="text-secondary">
                  Nothing has been received. A delivery appears here once the site receives it on a
                  phone.
                </p>
              </Card>
            )}
            {receipts.map((receipt) => (
              <ReceiptCard
                key={receipt.id}
                receipt={receipt}
                signature={signatures.find(({ recordId }) => recordId === receipt.id)}
              />
            ))}
          </DetailColumns>
        </Page>
      )}
    </Loaded>
  );
}
