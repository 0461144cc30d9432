import { isAskedRfi, type Form } from '@triplicate/domain/forms/form';
import { Notice } from '@/components/Notice';

/** An RFI's answer, or that it has none yet. Shows nothing for other forms. */
export function RfiAnswerNotice({ form }: { form: Form }) {
  if (form.rfiAnswer) {
    const { answeredBy, text } = form.rfiAnswer;
    return <Notice tone="green" title={`Answered by ${answeredBy}`} message={text} />;
  }
  if (!isAskedRfi(form)) return null;

  return (
    <Notice
      tone="violet"
      title="Waiting for an answer"
      message="It will appear here once the office records it."
    />
  );
}
