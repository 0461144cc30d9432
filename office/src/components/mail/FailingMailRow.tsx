import { officePathOf } from '@triplicate/domain/history/history';
import { countOf } from '@triplicate/domain/values/text';
import { useState } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import { Button, IconButton } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Td } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useDismissMail, useResendMail, type FailingMail } from '@/hooks/useFailingMail';
import { useFormats } from '@/hooks/useFormats';
import { topicLabels } from './topic-labels';

export function FailingMailRow({ mail }: { mail: FailingMail }) {
  const { id, topic, record, recipient, queuedAt, failures, lastFailure } = mail;
  const formats = useFormats();
  const resend = useResendMail(id);
  const dismiss = useDismissMail(id);
  const [dismissing, setDismissing] = useState(false);

  return (
    <tr>
      <Td>
        <p>{topicLabels[topic]}</p>
        {record && <TextLink to={officePathOf(record.kind, record.id)}>{record.title}</TextLink>}
      </Td>
      <Td>{recipient}</Td>
      <Td className="max-w-sm">
        <p className="text-danger">{lastFailure}</p>
        <p className="text-xs text-secondary">
          {countOf(failures, 'try', 'tries')}, waiting since {formats.instant(queuedAt)}
        </p>
      </Td>
      <Td>
        <div className="flex items-center justify-end gap-2">
          <Button variant="outline" busy={resend.isPending} onClick={() => resend.mutate()}>
            Resend
          </Button>
          <IconButton
            icon={IoTrashOutline}
            label="Stop trying"
            onClick={() => setDismissing(true)}
          />
        </div>
        {dismissing && (
          <Dialog
            danger
            icon={IoTrashOutline}
            title="Stop trying to send this?"
            message={`${recipient} won’t get this email. The record itself doesn’t change.`}
            confirmLabel="Stop trying"
            action={dismiss}
            onConfirm={() => dismiss.mutate()}
            onClose={() => setDismissing(false)}
          />
        )}
      </Td>
    </tr>
  );
}
