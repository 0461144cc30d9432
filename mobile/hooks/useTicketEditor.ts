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
import { showToast } from '@/components/Toasts';
import { useAccount } from '@/context/AccountContext';
import { deleteTicket, saveTicket, submitTicket } from '@/lib/tickets/drafts';
import { priceListOf } from '@/lib/tickets/queries';
import { confirm } from '@/store/dialogStore';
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

  async function removeSignature() {
    const confirmed = await confirm({
      icon: 'create-outline',
      title: 'Remove the client’s signature?',
      message:
        'They signed the ticket as it stands. If you change it, they will have to sign again.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (confirmed) setSignature(null);
  }

  const submit = form.handleSubmit((entered) => {
    if (!draft.finish(() => submitTicket(account, ticket, entered))) return;

    account.device.haptics.success();
    showToast('success', 'T&M ticket submitted', 'It is saved on this device and syncs by itself.');
  });

  async function remove() {
    const confirmed = await confirm({
      icon: 'trash-outline',
      title: 'Delete this ticket?',
      message: 'It will be removed for you, your team and the office.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (confirmed) draft.finish(() => deleteTicket(account, ticket));
  }

  return { form, signature, setSignature, removeSignature, saveNow: draft.saveNow, submit, remove };
}
