import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Checkbox, Input } from '@/components/Fields';
import { Notice } from '@/components/Notice';
import { InkBox } from './InkBox';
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
  const { submit, problems, clearProblem, error, isPending } = useAnswer(sign, onSigned);

  return (
    <Card title="Your signature">
      <form
        id="answer"
        noValidate
        className="flex scroll-mt-20 flex-col gap-4"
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
          onInput={() => clearProblem('name')}
          error={problems.name}
        />
        <p className="text-sm text-secondary">{consent}</p>

        <InkBox
          ref={canvasRef}
          hint={typed ? 'Your typed name' : 'Sign here with a finger or a mouse'}
          error={typed ? undefined : problems.ink}
          onDraw={() => clearProblem('ink')}
        />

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
