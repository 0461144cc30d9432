import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { withReasonSchema } from '@triplicate/domain/values/text';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { IoBanOutline } from 'react-icons/io5';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextArea } from './Fields';

interface Props {
  label: string;
  title: string;
  message: string;
  action: UseMutationResult<unknown, Error, { reason: string }>;
}

/** A button for what needs a reason: voiding, rejecting, cancelling. */
export function ReasonButton({ label, title, message, action }: Props) {
  const [asking, setAsking] = useState(false);
  const form = useForm({ resolver: zodResolver(withReasonSchema), defaultValues: { reason: '' } });
  const close = () => setAsking(false);

  return (
    <>
      <Button variant="outline" onClick={() => setAsking(true)}>
        {label}
      </Button>
      {asking && (
        <Dialog
          danger
          icon={IoBanOutline}
          title={title}
          message={message}
          confirmLabel={label}
          action={action}
          onConfirm={form.handleSubmit((reason) => action.mutate(reason, { onSuccess: close }))}
          onClose={close}
        >
          <TextArea
            label="Reason"
            required
            error={form.formState.errors.reason?.message}
            {...form.register('reason')}
          />
        </Dialog>
      )}
    </>
  );
}
