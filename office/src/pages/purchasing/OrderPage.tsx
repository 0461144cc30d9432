import type { PurchaseOrder } from '@triplicate/domain/purchasing/order';
import { formatDate } from '@triplicate/domain/values/dates';
import { useParams } from 'react-router';
import { Card } from '@/components/Card';
import { Fact, Facts } from '@/components/Facts';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { DetailColumns, Page } from '@/components/Page';
import { OrderActions } from '@/components/purchasing/OrderActions';
import { OrderProgressCard } from '@/components/purchasing/OrderProgressCard';
import { OrderPills } from '@/components/purchasing/PurchasingPills';
import { ReceiptCard } from '@/components/purchasing/ReceiptCard';
import { TextLink } from '@/components/TextLink';
import { useOrderDetail } from '@/hooks/usePurchaseOrders';

function DetailsCard({ order, projectName }: { order: PurchaseOrder; projectName: string }) {
  return (
    <Card title="Details">
      <Facts>
        <Fact label="Project">{projectName}</Fact>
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

  return (
    <Loaded query={useOrderDetail(id)}>
      {({ order, project, receipts, signatures }) => (
        <Page
          title={`${order.number} · ${order.supplierName}`}
          subtitle={<OrderPills order={order} />}
          back={{ to: '/purchase-orders', label: 'Purchase orders' }}
          actions={<OrderActions order={order} />}
        >
          {order.voidReason !== null && (
            <Notice tone="grey" title="This PO is void">
              {order.voidReason}
            </Notice>
          )}
          <OrderProgressCard order={order} />
          <DetailColumns
            aside={
              <>
                <DetailsCard order={order} projectName={project.name} />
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
