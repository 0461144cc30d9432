import { zodResolver } from '@hookform/resolvers/zod';
import { sendingSchema } from '@triplicate/domain/tickets/change-orders/change-order';
import { countOf } from '@triplicate/domain/values/text';
import { useForm } from 'react-hook-form';
import { IoSendOutline } from 'react-icons/io5';
import { Dialog } from '@/components/Dialog';
import { Input } from '@/components/Fields';
import { Notice } from '@/components/Notice';
import { useSendChangeOrder, type ChangeOrderDetail } from '@/hooks/useChangeOrders';
import { useFormats } from '@/hooks/useFormats';

interface Props {
  detail: ChangeOrderDetail;
  version: number;
  onClose(): void;
}

export function SendDialog({ detail: { order, project, tickets }, version, onClose }: Props) {
  const send = useSendChangeOrder(order.id);
  const formats = useFormats();
  const form = useForm({
    resolver: zodResolver(sendingSchema),
    defaultValues: { recipient: project.clientEmail, version },
  });

  const unsigned = tickets.filter((ticket) => !ticket.signed).length;

  return (
    <Dialog
      icon={IoSendOutline}
      title={`Send this request for ${formats.money(order.total)}?`}
      message="The client gets the PDF, and a link on which to accept or decline it. After that, a change needs a revision."
      confirmLabel="Send"
      action={send}
      onConfirm={form.handleSubmit((sending) => send.mutate(sending))}
      onClose={onClose}
    >
      {unsigned > 0 && (
        <Notice tone="orange" title={`It holds ${countOf(unsigned, 'unsigned ticket')}.`} />
      )}
      <Input
        label="Client’s email"
        type="email"
        required
        error={form.formState.errors.recipient?.message}
        {...form.register('recipient')}
      />
    </Dialog>
  );
}
