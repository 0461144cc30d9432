import { canRevise } from '@triplicate/domain/tickets/change-orders/change-order';
import { ADDED_LINES } from '@triplicate/domain/tickets/change-orders/document';
import { pricingOf } from '@triplicate/domain/tickets/change-orders/pricing';
import { ticketTitle } from '@triplicate/domain/tickets/ticket';
import { IoCreateOutline } from 'react-icons/io5';
import { Card } from '@/components/Card';
import { ConfirmButton } from '@/components/ConfirmButton';
import { DownloadButton } from '@/components/DownloadButton';
import { Notice } from '@/components/Notice';
import { CostTable } from '@/components/tickets/CostTable';
import { useReviseChangeOrder, type ChangeOrderDetail } from '@/hooks/useChangeOrders';
import { ChangeOrderFrame } from './ChangeOrderFrame';
import { TicketCard } from './TicketCard';

function ReviseButton({ order }: Pick<ChangeOrderDetail, 'order'>) {
  const revise = useReviseChangeOrder(order.id);
  if (!canRevise(order)) return null;

  return (
    <ConfirmButton
      icon={IoCreateOutline}
      label="Revise"
      title="Start a revision?"
      message="You get a new draft with the same content. This request stays on record, and the client can no longer answer it."
      confirmLabel="Start revision"
      action={revise}
    />
  );
}

/** A request that can no longer change. */
export function IssuedChangeOrder({ detail }: { detail: ChangeOrderDetail }) {
  const { order, content, tickets } = detail;
  const pricing = pricingOf(content, tickets);

  return (
    <ChangeOrderFrame
      detail={detail}
      pricing={pricing}
      actions={
        <>
          <DownloadButton label="Download PDF" url={`/api/change-orders/${order.id}/pdf`} />
          <ReviseButton order={order} />
        </>
      }
    >
      {order.voidReason && (
        <Notice tone="grey" title="This request is void">
          {order.voidReason}
        </Notice>
      )}
      {order.declineReason && (
        <Notice tone="red" title={`Declined by ${order.answeredBy}`}>
          {order.declineReason}
        </Notice>
      )}
      <Card title="Cover">
        <p className="font-medium">{content.subject}</p>
        {content.notes && <p className="whitespace-pre-line">{content.notes}</p>}
      </Card>
      {pricing.tickets.map(({ ticket, lines }) => (
        <TicketCard key={ticket.id} ticket={ticket}>
          <CostTable label={`Lines of ${ticketTitle(ticket)}`} lines={lines} />
        </TicketCard>
      ))}
      {pricing.added.length > 0 && (
        <Card title={ADDED_LINES}>
          <CostTable label="Added lines" lines={pricing.added} />
        </Card>
      )}
    </ChangeOrderFrame>
  );
}
