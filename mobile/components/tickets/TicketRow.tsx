import { formatCost } from '@triplicate/domain/tickets/costs';
import { ticketTitle } from '@triplicate/domain/tickets/ticket';
import { Row } from '@/components/Row';
import { SyncPill } from '@/components/sync/SyncPill';
import { Text } from '@/components/Text';
import { useViewer } from '@/context/ViewerContext';
import { useDetail } from '@/hooks/useDetail';
import { useCanEdit } from '@/hooks/useCanEdit';
import type { ListedTicket } from '@/lib/tickets/queries';
import { TicketPills } from './TicketPills';

export function TicketRow({ ticket }: { ticket: ListedTicket }) {
  const detail = useDetail();
  const { currency } = useViewer().company;
  const screen = useCanEdit(ticket, ticket.status === 'open') ? 'TicketEditor' : 'Ticket';

  const title = ticketTitle(ticket);

  return (
    <Row
      title={ticket.number === null ? title : `${title} · ${ticket.reference}`}
      summary={[ticket.authorName, ticket.description].filter(Boolean).join(' · ')}
      selected={detail.shows(ticket.id)}
      onPress={() => detail.open(screen, { ticketId: ticket.id })}
    >
      {/* The ticket beside the list may be handed to the client, who must see no price. */}
      {!detail.isOpen && (
        <Text variant="name" className="w-full">
          {formatCost(ticket.costTotal, ticket.unpricedLines, currency)}
        </Text>
      )}
      <TicketPills ticket={ticket} />
      <SyncPill state={ticket.syncState} />
    </Row>
  );
}
