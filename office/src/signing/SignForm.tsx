import { clsx } from 'clsx';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Checkbox, Input } from '@/components/Fields';
import { Notice } from '@/components/Notice';
import { sign } from './link';
import { useAnswer } from './useAnswer';
import { useInk } from './useInk';

interface Props {
  consent: string;
  name: string;
  onName(name: string): void;
  onSigned(): void;
}

export function SignForm({ consent, name, onName, onSigned }: Props) {
  const [typed, setTyped] = useState(false);
  const { canvasRef, read, clear } = useInk(typed ? name.trim() : null);
  const { submit, problems, error, isPending } = useAnswer(sign, onSigned);

  return (
    <Card title="Your signature">
      <form
        noValidate
        className="flex flex-col gap-4"
        onSubmit={(event) => {
          event.preventDefault();
          submit({ name, ink: read() });
        }}
      >
        <Input
          label="Your name"
          required
          autoComplete="name"
          value={name}
          onChange={(event) => onName(event.target.value)}
          error={problems.name}
        />
        <p className="text-sm text-secondary">{consent}</p>

        <div
          className={clsx(
            'relative overflow-hidden rounded-card border bg-white',
            problems.ink ? 'border-danger' : 'border-outline',
          )}
        >
          <canvas ref={canvasRef} role="img" aria-label="Signature pad" className="h-44 w-full" />
          <p className="pointer-events-none absolute inset-x-5 bottom-2 select-none border-t border-toast-detail pt-1 text-xs text-toast-detail">
            {typed ? 'Your typed name' : 'Sign here with a finger or a mouse'}
          </p>
        </div>
        {problems.ink && (
          <p role="alert" className="text-danger">
            {problems.ink}
          </p>
        )}

        <div className="flex items-center justify-between gap-3 text-sm">
          <Checkbox
            label="Use my typed name as my signature"
            checked={typed}
            onChange={(event) => setTyped(event.target.checked)}
          />
          <Button variant="outline" className="min-h-touch" disabled={typed} onClick={clear}>
            Clear
          </Button>
        </div>

        {error && <Notice tone="red" title={error.message} />}
        <Button type="submit" className="min-h-control" busy={isPending}>
          Sign
        </Button>
      </form>
    </Card>
  );
}
