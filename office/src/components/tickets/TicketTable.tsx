import { officePathOf } from '@triplicate/domain/history/history';
import { changeOrderNumber } from '@triplicate/domain/tickets/change-orders/change-order';
import { daysSince } from '@triplicate/domain/tickets/follow-up';
import { signedBadge, ticketBadges, ticketTitle } from '@triplicate/domain/tickets/ticket';
import { formatDate } from '@triplicate/domain/values/dates';
import { countOf } from '@triplicate/domain/values/text';
import { useState, type ReactNode } from 'react';
import { IoCashOutline } from 'react-icons/io5';
import { ActionBar, BarFigure } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Pill, StatusPills } from '@/components/Pill';
import { HiddenTh, Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useGatherTickets } from '@/hooks/useChangeOrders';
import { useProjectName } from '@/hooks/useProjects';
import type { ListedTicket } from '@/hooks/useTickets';
import { useToday } from '@/hooks/useToday';
import { Cost } from './Cost';

const isFree = (ticket: ListedTicket) => ticket.status === 'submitted' && !ticket.changeOrder;

function TicketRow({ ticket, checkbox }: { ticket: ListedTicket; checkbox: ReactNode }) {
  const { changeOrder } = ticket;
  const projectName = useProjectName();
  const age = daysSince(ticket.workDate, useToday());

  return (
    <tr>
      <Td className="w-9 !pr-0">{checkbox}</Td>
      <Td className="w-full min-w-48 max-w-0">
        <TextLink to={officePathOf('ticket', ticket.id)}>{ticketTitle(ticket)}</TextLink>
        <span className="ml-2 whitespace-nowrap text-xs text-secondary">{ticket.reference}</span>
        <p className="truncate text-xs">{ticket.summary}</p>
        <p className="truncate text-xs text-secondary">
          {projectName(ticket.projectId)} · {ticket.authorName}
        </p>
      </Td>
      <Td className="whitespace-nowrap">
        {formatDate(ticket.workDate)}
        {age > 0 && <p className="text-xs text-secondary">{countOf(age, 'day')} ago</p>}
      </Td>
      <Td>
        <StatusPills status={ticketBadges[ticket.status]} flags={ticket.flags} />
      </Td>
      <Td>
        <Pill {...signedBadge(ticket.signed)} />
      </Td>
      <Td className="whitespace-nowrap">
        {changeOrder && (
          <TextLink to={officePathOf('changeOrder', changeOrder.id)}>
            {changeOrderNumber(changeOrder)}
          </TextLink>
        )}
      </Td>
      <Td numeric>
        <Cost total={ticket.costTotal} unpricedLines={ticket.unpricedLines} />
      </Td>
    </tr>
  );
}

/** Tickets, of which the submitted ones of one project can be ticked and gathered into a request. */
export function TicketTable({ tickets }: { tickets: ListedTicket[] }) {
  const gather = useGatherTickets();
  const [tickedIds, setTickedIds] = useState<string[]>([]);

  const ticked = tickets.filter((ticket) => isFree(ticket) && tickedIds.includes(ticket.id));
  const projectId = ticked[0]?.projectId;
  const tickable = tickets.filter((ticket) => isFree(ticket) && ticket.projectId === projectId);

  function toggle(id: string) {
    setTickedIds(
      tickedIds.includes(id) ? tickedIds.filter((one) => one !== id) : [...tickedIds, id],
    );
  }

  function checkboxOf(ticket: ListedTicket) {
    if (!isFree(ticket)) return null;

    return (
      <input
        type="checkbox"
        aria-label={`Select ${ticketTitle(ticket)}, ${ticket.reference}`}
        className="block size-5 accent-brand"
        checked={ticked.includes(ticket)}
        disabled={projectId !== undefined && projectId !== ticket.projectId}
        onChange={() => toggle(ticket.id)}
      />
    );
  }

  return (
    <>
      <Table
        label="Tickets"
        head={
          <>
            <HiddenTh label="Select" />
            <Th>Ticket</Th>
            <Th>Work date</Th>
            <Th>Status</Th>
            <Th>Signature</Th>
            <Th>Request</Th>
            <Th numeric>Cost</Th>
          </>
        }
      >
        {tickets.map((ticket) => (
          <TicketRow key={ticket.id} ticket={ticket} checkbox={checkboxOf(ticket)} />
        ))}
      </Table>

      {projectId && (
        <ActionBar summary={<BarFigure>{countOf(ticked.length, 'ticket')} selected</BarFigure>}>
          {ticked.length < tickable.length && (
            <Button variant="quiet" onClick={() => setTickedIds(tickable.map(({ id }) => id))}>
              Select all {tickable.length}
            </Button>
          )}
          <Button
            icon={IoCashOutline}
            busy={gather.isPending}
            onClick={() => gather.mutate({ projectId, ticketIds: ticked.map(({ id }) => id) })}
          >
            Create change order request
          </Button>
        </ActionBar>
      )}
    </>
  );
}
