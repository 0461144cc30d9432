import { unpricedKeysOf } from '@triplicate/domain/tickets/change-orders/pricing';
import type { CostLine } from '@triplicate/domain/tickets/costs';
import { ticketTitle, type Ticket } from '@triplicate/domain/tickets/ticket';
import { useState } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { Input } from '@/components/Fields';
import { CostTable } from '@/components/tickets/CostTable';
import type { ChangeOrderDraft } from '@/hooks/useChangeOrderDraft';
import type { ChangeOrderDetail } from '@/hooks/useChangeOrders';
import { AddTicketsDialog } from './AddTicketsDialog';
import { TicketCard } from './TicketCard';

interface Props {
  draft: ChangeOrderDraft;
  detail: ChangeOrderDetail;
}

export function DraftTickets({ draft, detail }: Props) {
  const { form, included, pricing } = draft;
  const [adding, setAdding] = useState(false);

  function priceInput(ticket: Ticket, index: number, { key, description, per }: CostLine) {
    if (!unpricedKeysOf(ticket).includes(key)) return null;

    return (
      <Input
        label={`Price of ${description}`}
        hideLabel
        inputMode="decimal"
        placeholder="Unit price"
        hint={per === 1 ? undefined : `Per ${per}`}
        className="whitespace-normal"
        error={form.formState.errors.tickets?.[index]?.prices?.[key]?.message}
        {...form.register(`tickets.${index}.prices.${key}`)}
      />
    );
  }

  return (
    <>
      {included.fields.map((field, index) => {
        const priced = pricing.tickets.find(({ ticket }) => ticket.id === field.ticketId);
        if (!priced) return null;

        const { ticket, lines } = priced;
        const remove = included.fields.length > 1 ? () => included.remove(index) : undefined;

        return (
          <TicketCard key={field.id} ticket={ticket} onRemove={remove}>
            <CostTable
              label={`Lines of ${ticketTitle(ticket)}`}
              lines={lines}
              priceInputOf={(line) => priceInput(ticket, index, line)}
            />
          </TicketCard>
        );
      })}

      <Button variant="outline" icon={IoAdd} onClick={() => setAdding(true)}>
        Add tickets
      </Button>
      {adding && (
        <AddTicketsDialog
          detail={detail}
          includedIds={included.fields.map(({ ticketId }) => ticketId)}
          onAdd={draft.addTickets}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
