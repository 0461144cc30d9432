import { zodResolver } from '@hookform/resolvers/zod';
import {
  changeOrderContentSchema,
  type ChangeOrderContent,
} from '@triplicate/domain/tickets/change-orders/change-order';
import { pricingOf, unpricedKeysOf } from '@triplicate/domain/tickets/change-orders/pricing';
import type { Ticket } from '@triplicate/domain/tickets/ticket';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useSaveChangeOrder, type ChangeOrderDetail } from './useChangeOrders';

/** A ticket as the form holds it, with an input for each line that the office prices. */
function typedTicket(ticket: Ticket, prices: Record<string, string | null> = {}) {
  const typed = unpricedKeysOf(ticket).map((key) => [key, prices[key] ?? ''] as const);
  return { ticketId: ticket.id, prices: Object.fromEntries(typed) };
}

function typedContent({ content, tickets }: ChangeOrderDetail): ChangeOrderContent {
  return {
    ...content,
    tickets: content.tickets.flatMap(({ ticketId, prices }) =>
      tickets.filter(({ id }) => id === ticketId).map((ticket) => typedTicket(ticket, prices)),
    ),
    lines: content.lines.map((line) => ({ ...line, unitPrice: line.unitPrice ?? '' })),
  };
}

/** A draft being edited, and what it comes to as it is typed. */
export function useChangeOrderDraft(detail: ChangeOrderDetail) {
  const saving = useSaveChangeOrder(detail.order.id);
  const [version, setVersion] = useState(detail.order.version);
  const [knownTickets, setKnownTickets] = useState<Ticket[]>(detail.tickets);

  const form = useForm<ChangeOrderContent>({
    defaultValues: typedContent(detail),
    resolver: zodResolver(changeOrderContentSchema),
  });
  const { control } = form;
  const included = useFieldArray({ control, name: 'tickets' });
  const [tickets, lines, markups] = useWatch({ control, name: ['tickets', 'lines', 'markups'] });

  function addTickets(added: Ticket[]) {
    setKnownTickets([...knownTickets, ...added]);
    included.append(
      added.map((ticket) => typedTicket(ticket)),
      { shouldFocus: false },
    );
  }

  function saveThen(next: () => void) {
    return form.handleSubmit((content) => {
      const typed = structuredClone(form.getValues());

      saving.mutate(
        { ...content, version },
        {
          onSuccess(saved) {
            setVersion(saved.version);
            // What was typed while the save was under way stays, as an unsaved change.
            form.reset(typed, { keepValues: true });
            next();
          },
        },
      );
    });
  }

  return {
    form,
    version,
    included,
    addTickets,
    pricing: pricingOf({ tickets, lines, markups }, knownTickets),
    isSaving: saving.isPending,
    saveError: saving.error,
    changedElsewhere: !saving.isPending && detail.order.version > version,
    saveThen,
  };
}

export type ChangeOrderDraft = ReturnType<typeof useChangeOrderDraft>;
