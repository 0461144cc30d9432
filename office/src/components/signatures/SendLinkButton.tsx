import { zodResolver } from '@hookform/resolvers/zod';
import { newLinkSchema } from '@triplicate/domain/signatures/link-inputs';
import { LINK_DAYS } from '@triplicate/domain/signatures/request';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { IoSendOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Input } from '@/components/Fields';
import { useSendLink, type SignableRecord } from '@/hooks/useSignatures';

interface Props {
  record: SignableRecord;
  /** The address that the dialog starts with. */
  recipient: string;
  sentBefore: boolean;
}

function SendLinkDialog({ record, recipient, sentBefore, onClose }: Props & { onClose(): void }) {
  const sendLink = useSendLink(record);
  const form = useForm({ resolver: zodResolver(newLinkSchema), defaultValues: { recipient } });
  const promise = `The client gets the PDF and a link that is good for ${LINK_DAYS} days.`;

  return (
    <Dialog
      icon={IoSendOutline}
      title="Ask the client to sign"
      message={sentBefore ? `${promise} The earlier link stops working.` : promise}
      confirmLabel="Send link"
      action={sendLink}
      onConfirm={form.handleSubmit((asked) => sendLink.mutate(asked, { onSuccess: onClose }))}
      onClose={onClose}
    >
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

export function SendLinkButton(props: Props) {
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button variant="outline" onClick={() => setAsking(true)}>
        {props.sentBefore ? 'Send a new link' : 'Send a signing link'}
      </Button>
      {asking && <SendLinkDialog {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
