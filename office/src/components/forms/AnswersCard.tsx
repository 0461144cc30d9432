import {
  isBlank,
  photosOf,
  signaturesIn,
  type Answer,
  type Answers,
} from '@triplicate/domain/forms/answers';
import { printedAnswer, printedRows } from '@triplicate/domain/forms/printed-answers';
import type { WitnessedSignature } from '@triplicate/domain/signatures/signature';
import { sectionsOf } from '@triplicate/domain/templates/sections';
import type { Field } from '@triplicate/domain/templates/template';
import { clsx } from 'clsx';
import { Card } from '@/components/Card';
import { Fact, Facts } from '@/components/Facts';
import { Photos } from '@/components/media/Photos';
import { PrintedTable } from '@/components/PrintedTable';
import { SignatureView } from '@/components/signatures/SignatureView';
import { useViewer } from '@/context/ViewerContext';

const WIDE_KINDS: Field['kind'][] = ['rows', 'photo', 'signature', 'crewSignOn'];

interface AnswerProps {
  field: Field;
  answer: Answer | undefined;
  signatures: WitnessedSignature[];
}

function AnswerView({ field, answer, signatures }: AnswerProps) {
  const { company } = useViewer();
  const photos = photosOf(answer);
  const signed = signaturesIn(answer).flatMap((held) =>
    signatures.filter(({ id }) => id === held.id),
  );

  if (photos.length > 0) return <Photos photos={photos} />;
  if (field.kind === 'rows' && !isBlank(answer)) {
    return <PrintedTable {...printedRows(field, answer, company)} />;
  }
  if (signed.length > 0) {
    return (
      <div className="grid gap-3 pt-1 md:grid-cols-2">
        {signed.map((signature) => (
          <SignatureView key={signature.id} signature={signature} />
        ))}
      </div>
    );
  }

  return (
    <span className={clsx(isBlank(answer) && 'text-secondary')}>
      {printedAnswer(field, answer, company)}
    </span>
  );
}

interface Props {
  fields: Field[];
  answers: Answers;
  /** The form's signatures as the server witnessed them: who collected each, and any clock flag. */
  signatures: WitnessedSignature[];
}

/** A form's answers, a card to a section. */
export function AnswersCard({ fields, answers, signatures }: Props) {
  return sectionsOf(fields).map((section) => (
    <Card key={section.key} title={section.title ?? 'General'}>
      <Facts>
        {section.fields.map((field) => (
          <Fact
            key={field.key}
            label={field.label}
            beside={isBlank(answers[field.key]) || !WIDE_KINDS.includes(field.kind)}
          >
            <AnswerView field={field} answer={answers[field.key]} signatures={signatures} />
          </Fact>
        ))}
      </Facts>
    </Card>
  ));
}
