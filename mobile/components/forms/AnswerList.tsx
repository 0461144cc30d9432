import {
  isBlank,
  photosOf,
  signaturesIn,
  type Answer,
  type Answers,
} from '@triplicate/domain/forms/answers';
import { printedAnswer } from '@triplicate/domain/forms/printed-answers';
import { sectionsOf } from '@triplicate/domain/templates/sections';
import type { Field } from '@triplicate/domain/templates/template';
import { View } from 'react-native';
import { Fact } from '@/components/Fact';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { Rows } from '@/components/Rows';
import { Section } from '@/components/Section';
import { SignatureView } from '@/components/signatures/SignatureView';
import { useViewer } from '@/context/ViewerContext';
import { RowsAnswer } from './RowsAnswer';

function AnswerFact({ field, answer }: { field: Field; answer: Answer | undefined }) {
  const { company } = useViewer();
  const { label } = field;
  const photos = photosOf(answer);
  const signatures = signaturesIn(answer);

  if (photos.length > 0) {
    return (
      <Fact label={label}>
        <PhotoGrid photos={photos} />
      </Fact>
    );
  }
  if (field.kind === 'rows' && !isBlank(answer)) {
    return (
      <Fact label={label}>
        <RowsAnswer field={field} answer={answer} />
      </Fact>
    );
  }
  if (signatures.length > 0) {
    return (
      <Fact label={label}>
        <View className="gap-2 pt-1">
          {signatures.map((signature) => (
            <SignatureView key={signature.id} signature={signature} />
          ))}
        </View>
      </Fact>
    );
  }

  return (
    <Fact label={label} color={isBlank(answer) ? 'hint' : 'ink'}>
      {printedAnswer(field, answer, company)}
    </Fact>
  );
}

export function AnswerList({ fields, answers }: { fields: Field[]; answers: Answers }) {
  return sectionsOf(fields).map((section) => {
    const facts = (
      <Rows key={section.key}>
        {section.fields.map((field) => (
          <AnswerFact key={field.key} field={field} answer={answers[field.key]} />
        ))}
      </Rows>
    );
    if (section.title === null) return facts;

    return (
      <Section key={section.key} title={section.title}>
        {facts}
      </Section>
    );
  });
}
