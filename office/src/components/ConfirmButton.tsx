import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { IconType } from 'react-icons';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props {
  icon: IconType;
  label: string;
  title: string;
  message: string;
  confirmLabel?: string;
  action: UseMutationResult<unknown, Error, void>;
}

/** A button that asks before it acts. */
export function ConfirmButton({ label, confirmLabel = label, ...question }: Props) {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  return (
    <>
      <Button icon={question.icon} onClick={() => setAsking(true)}>
        {label}
      </Button>
      {asking && (
        <Dialog
          {...question}
          confirmLabel={confirmLabel}
          onConfirm={() => question.action.mutate(undefined, { onSuccess: close })}
          onClose={close}
        />
      )}
    </>
  );
}
