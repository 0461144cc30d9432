import { zodResolver } from '@hookform/resolvers/zod';
import type { Signature } from '@triplicate/domain/signatures/signature';
import { atListRates } from '@triplicate/domain/tickets/rates';
import { completeTicketSchema } from '@triplicate/domain/tickets/submission';
import {
  ticketContentSchema,
  type Ticket,
  type TicketContent,
} from '@triplicate/domain/tickets/ticket';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useAccount } from '@/context/AccountContext';
import { deleteTicket, saveTicket, submitTicket } from '@/lib/tickets/drafts';
import { priceListOf } from '@/lib/tickets/queries';
import { confirmChangingSigned, confirmDeleting } from '@/store/questions';
import { useDraft } from './useDraft';

export type TicketForm = UseFormReturn<TicketContent>;

/** An open ticket takes the list's rates as its editor opens. A submit freezes those on show. */
export function useTicketEditor(ticket: Ticket) {
  const account = useAccount();
  const [defaultValues] = useState(() => ({
    ...ticketContentSchema.parse(ticket),
    ...atListRates(ticket, priceListOf(account.db, ticket.projectId)),
  }));
  const form = useForm<TicketContent>({
    defaultValues,
    resolver: zodResolver(completeTicketSchema),
  });
  const signature = useWatch({ control: form.control, name: 'signature' });

  const draft = useDraft({
    recordId: ticket.id,
    read: () => form.getValues(),
    save: (entered) => saveTicket(account, ticket, entered),
  });

  function setSignature(signed: Signature | null) {
    form.setValue('signature', signed);
    draft.saveNow();
  }

  async function removeSignature({ signerName }: Signature) {
    if (await confirmChangingSigned('ticket', [signerName])) setSignature(null);
  }

  const submit = form.handleSubmit((entered) =>
    draft.send('T&M ticket submitted', () => submitTicket(account, ticket, entered)),
  );

  async function remove() {
    const confirmed = await confirmDeleting(
      'this ticket',
      'It will be removed for you, your team and the office.',
    );
    if (confirmed) draft.finish(() => deleteTicket(account, ticket));
  }

  return {
    form,
    signature,
    setSignature,
    removeSignature,
    submitCount: form.formState.submitCount,
    store: draft.store,
    saveAndLeave: draft.saveAndLeave,
    submit,
    remove,
  };
}
