import { useNavigation } from '@react-navigation/native';
import { formatCost } from '@triplicate/domain/tickets/costs';
import { ticketTitle } from '@triplicate/domain/tickets/ticket';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useViewer } from '@/context/ViewerContext';
import { useCanEditTicket } from '@/hooks/useTickets';
import type { ListedTicket } from '@/lib/tickets/queries';
import { TicketPills } from './TicketPills';

export function TicketRow({ ticket }: { ticket: ListedTicket }) {
  const navigation = useNavigation();
  const { currency } = useViewer().company;
  const screen = useCanEditTicket(ticket) ? 'TicketEditor' : 'Ticket';

  const title = ticketTitle(ticket);

  return (
    <Row
      title={ticket.number === null ? title : `${title} · ${ticket.reference}`}
      summary={[ticket.authorName, ticket.description].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate(screen, { ticketId: ticket.id })}
    >
      <Text variant="name" className="w-full">
        {formatCost(ticket.costTotal, ticket.unpricedLines, currency)}
      </Text>
      <TicketPills ticket={ticket} syncState={ticket.syncState} />
    </Row>
  );
}
