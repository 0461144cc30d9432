import { flagBadges } from '@triplicate/domain/history/flags';
import { officePathOf } from '@triplicate/domain/history/history';
import { signedBadge, ticketTitle, type Ticket } from '@triplicate/domain/tickets/ticket';
import { formatDate } from '@triplicate/domain/values/dates';
import type { ReactNode } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { TextLink } from '@/components/TextLink';

interface Props {
  ticket: Ticket;
  onRemove?(): void;
  children: ReactNode;
}

export function TicketCard({ ticket, onRemove, children }: Props) {
  const title = ticketTitle(ticket);

  return (
    <Card
      title={title}
      actions={
        <div className="flex flex-wrap items-center gap-2">
          {ticket.flags.map((flag) => (
            <Pill key={flag} {...flagBadges[flag]} />
          ))}
          <Pill {...signedBadge(ticket.signed)} />
          {onRemove && (
            <IconButton icon={IoTrashOutline} label={`Take out ${title}`} onClick={onRemove} />
          )}
        </div>
      }
    >
      <div className="space-y-1">
        <p className="line-clamp-3">{ticket.description}</p>
        <p className="flex flex-wrap gap-x-3 text-xs text-secondary">
          <TextLink to={officePathOf('ticket', ticket.id)}>{ticket.reference}</TextLink>
          <span>{formatDate(ticket.workDate)}</span>
          <span>Ordered by {ticket.orderedBy}</span>
        </p>
      </div>
      {children}
    </Card>
  );
}
