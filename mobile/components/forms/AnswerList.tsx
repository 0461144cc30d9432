import {
  isBlank,
  photosOf,
  signaturesIn,
  type Answer,
  type Answers,
} from '@triplicate/domain/forms/answers';
import { printedAnswer, printedRows } from '@triplicate/domain/forms/printed-answers';
import { sectionsOf } from '@triplicate/domain/templates/sections';
import type { Field } from '@triplicate/domain/templates/template';
import { View } from 'react-native';
import { Fact } from '@/components/Fact';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { Rows } from '@/components/Rows';
import { Section } from '@/components/Section';
import { SignatureView } from '@/components/signatures/SignatureView';
import { Text } from '@/components/Text';
import { useViewer } from '@/context/ViewerContext';

interface AnswerProps {
  field: Field;
  answer: Answer | undefined;
}

/** A phone is too narrow for a table, so each row is a small card. */
function RowCards({ field, answer }: AnswerProps) {
  const { columns, rows } = printedRows(field, answer, useViewer().company);

  return (
    <View className="gap-2 pt-1">
      {rows.map((cells, row) => (
        <View key={row} className="gap-1 rounded-button border border-divider bg-sheet p-3">
          {cells.map(
            (text, column) =>
              text !== '' && (
                <View key={column} className="flex-row gap-3">
                  <Text variant="detail" color="secondary" className="w-2/5">
                    {columns[column]?.label}
                  </Text>
                  <Text selectable variant={column === 0 ? 'label' : 'detail'} className="flex-1">
                    {text}
                  </Text>
                </View>
              ),
          )}
        </View>
      ))}
    </View>
  );
}

function AnswerView({ field, answer }: AnswerProps) {
  const { company } = useViewer();
  const photos = photosOf(answer);
  const signatures = signaturesIn(answer);

  if (photos.length > 0) return <PhotoGrid photos={photos} />;
  if (field.kind === 'rows' && !isBlank(answer)) return <RowCards field={field} answer={answer} />;
  if (signatures.length > 0) {
    return (
      <View className="gap-2 pt-1">
        {signatures.map((signature) => (
          <SignatureView key={signature.id} signature={signature} />
        ))}
      </View>
    );
  }

  return (
    <Text selectable color={isBlank(answer) ? 'secondary' : 'ink'}>
      {printedAnswer(field, answer, company)}
    </Text>
  );
}

export function AnswerList({ fields, answers }: { fields: Field[]; answers: Answers }) {
  return sectionsOf(fields).map((section) => {
    const facts = (
      <Rows key={section.key}>
        {section.fields.map((field) => (
          <Fact key={field.key} label={field.label}>
            <AnswerView field={field} answer={answers[field.key]} />
          </Fact>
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
