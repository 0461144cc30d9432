import {
  isStanding,
  signedBadge,
  ticketBadges,
  type Ticket,
} from '@triplicate/domain/tickets/ticket';
import { Pill } from '@/components/Pill';
import { useAttachedSignatures } from '@/hooks/useAttachedSignatures';

interface Props {
  ticket: Pick<Ticket, 'id' | 'status' | 'signed'> & { recovered: boolean };
}

export function TicketPills({ ticket }: Props) {
  // One that is still on this device counts too.
  const signed = useAttachedSignatures(ticket.id).length > 0 || ticket.signed;

  return (
    <>
      <Pill {...ticketBadges[ticket.status]} />
      {(signed || isStanding(ticket.status)) && <Pill {...signedBadge(signed)} />}
      {ticket.recovered && ticket.status === 'open' && <Pill tone="violet" label="Recovered" />}
    </>
  );
}
