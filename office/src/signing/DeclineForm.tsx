import { useState } from 'react';
import { IoBanOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Input, TextArea } from '@/components/Fields';
import { decline } from './link';
import { useAnswer } from './useAnswer';

interface Props {
  companyName: string;
  name: string;
  onName(name: string): void;
  onDeclined(): void;
}

export function DeclineForm({ companyName, name, onName, onDeclined }: Props) {
  const [asking, setAsking] = useState(false);
  const [reason, setReason] = useState('');
  const { submit, problems, clearProblem, ...action } = useAnswer(decline, onDeclined);

  return (
    <>
      <Button variant="outline" className="min-h-control" onClick={() => setAsking(true)}>
        Decline instead
      </Button>
      {asking && (
        <Dialog
          danger
          icon={IoBanOutline}
          title="Decline to sign?"
          message={`${companyName} will see your reason, and this link will stop working.`}
          confirmLabel="Decline"
          action={action}
          onConfirm={() => submit({ name, reason })}
          onClose={() => setAsking(false)}
        >
          <Input
            label="Your name"
            required
            autoComplete="name"
            value={name}
            onChange={(event) => onName(event.target.value)}
            onInput={() => clearProblem('name')}
            error={problems.name}
          />
          <TextArea
            label="Reason"
            required
            value={reason}
            onChange={(event) => setReason(event.target.value)}
            onInput={() => clearProblem('reason')}
            error={problems.reason}
          />
        </Dialog>
      )}
    </>
  );
}
