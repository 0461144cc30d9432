import { formatCost } from '@triplicate/domain/tickets/costs';
import { ticketTitle, type Ticket } from '@triplicate/domain/tickets/ticket';
import { formatDate } from '@triplicate/domain/values/dates';
import { useState } from 'react';
import { IoReceiptOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { CheckboxList } from '@/components/CheckboxList';
import { Dialog } from '@/components/Dialog';
import { Loaded } from '@/components/Loaded';
import type { ChangeOrderDetail } from '@/hooks/useChangeOrders';
import { useLoadTickets, useTicketList } from '@/hooks/useTickets';

interface Props {
  detail: ChangeOrderDetail;
  includedIds: string[];
  onAdd(tickets: Ticket[]): void;
  onClose(): void;
}

export function AddTicketsDialog({ detail, includedIds, onAdd, onClose }: Props) {
  const waiting = useTicketList({ projectId: detail.project.id, view: 'unpriced' });
  const loading = useLoadTickets();
  const [tickedIds, setTickedIds] = useState<string[]>([]);

  // The draft's own tickets are offered too, since one may have been taken out by mistake.
  const free = waiting.data?.pages.flatMap((page) => page.rows).filter((row) => !row.changeOrder);
  const offered = [...detail.tickets, ...(free ?? [])].filter(
    ({ id }) => !includedIds.includes(id),
  );

  const options = offered.map((ticket) => ({
    id: ticket.id,
    label: `${ticketTitle(ticket)} · ${ticket.reference}`,
    hint: `${formatDate(ticket.workDate)} · ${formatCost(ticket.costTotal, ticket.unpricedLines, detail.company.currency)}`,
  }));

  function finish(tickets: Ticket[]) {
    onAdd(tickets);
    onClose();
  }

  return (
    <Dialog
      icon={IoReceiptOutline}
      title="Add tickets"
      confirmLabel="Add"
      action={loading}
      onConfirm={() => loading.mutate(tickedIds, { onSuccess: finish })}
      onClose={onClose}
    >
      <Loaded query={waiting}>
        {() => (
          <CheckboxList
            label="Submitted tickets"
            options={options}
            emptyMessage="This project has no other tickets to price."
            value={tickedIds}
            onChange={setTickedIds}
          />
        )}
      </Loaded>
      {waiting.hasNextPage && (
        <Button
          variant="quiet"
          busy={waiting.isFetchingNextPage}
          onClick={() => waiting.fetchNextPage()}
        >
          Show more
        </Button>
      )}
    </Dialog>
  );
}
