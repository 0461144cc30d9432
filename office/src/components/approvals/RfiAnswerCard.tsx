import { zodResolver } from '@hookform/resolvers/zod';
import { worksInOffice } from '@triplicate/domain/auth/access';
import { formTitle, isAskedRfi, type Form } from '@triplicate/domain/forms/form';
import { newRfiAnswerSchema } from '@triplicate/domain/forms/rfi';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { IoChatbubbleEllipsesOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Input, TextArea } from '@/components/Fields';
import { useViewer } from '@/context/ViewerContext';
import { useFormats } from '@/hooks/useFormats';
import { useAnswerRfi } from '@/hooks/useRfis';

function AnswerButton({ rfi }: { rfi: Form }) {
  const { text = '', answeredBy = '' } = rfi.rfiAnswer ?? {};
  const answer = useAnswerRfi(rfi.id);
  const form = useForm({ resolver: zodResolver(newRfiAnswerSchema), values: { text, answeredBy } });
  const { errors } = form.formState;
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  return (
    <>
      <Button variant={rfi.rfiAnswer ? 'outline' : 'primary'} onClick={() => setAsking(true)}>
        {rfi.rfiAnswer ? 'Change answer' : 'Record answer'}
      </Button>
      {asking && (
        <Dialog
          wide
          icon={IoChatbubbleEllipsesOutline}
          title={`Answer to ${formTitle(rfi)}`}
          message={`${rfi.authorName} gets it by email and on the phone.`}
          confirmLabel="Save answer"
          action={answer}
          onConfirm={form.handleSubmit((given) => answer.mutate(given, { onSuccess: close }))}
          onClose={close}
        >
          <TextArea
            required
            label="Answer"
            rows={6}
            error={errors.text?.message}
            {...form.register('text')}
          />
          <Input
            required
            label="Answered by"
            hint="The architect, engineer or client who gave it."
            error={errors.answeredBy?.message}
            {...form.register('answeredBy')}
          />
        </Dialog>
      )}
    </>
  );
}

/** Shows nothing for a form that has no answer and can't get one. */
export function RfiAnswerCard({ form }: { form: Form }) {
  const canAnswer = worksInOffice(useViewer()) && isAskedRfi(form);
  const formats = useFormats();
  const answer = form.rfiAnswer;
  if (!answer && !isAskedRfi(form)) return null;

  return (
    <Card title="Answer to this RFI" actions={canAnswer && <AnswerButton rfi={form} />}>
      {answer ? (
        <div className="space-y-1">
          <p className="whitespace-pre-line">{answer.text}</p>
          <p className="text-xs text-secondary">
            {answer.answeredBy} · {formats.instant(answer.answeredAt)}
          </p>
        </div>
      ) : (
        <p className="text-secondary">No answer has been recorded yet.</p>
      )}
    </Card>
  );
}
