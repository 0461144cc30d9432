import { nameOf, without, type Part } from '@triplicate/domain/templates/builder';
import { partProblem } from '@triplicate/domain/templates/builder-rules';
import { fieldKindLabels } from '@triplicate/domain/templates/template';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from '@/components/fields/Field';
import { LineCard } from '@/components/LineCard';
import { Text } from '@/components/Text';
import { confirmRemoving } from '@/store/questions';
import { MoveButtons } from './MoveButtons';

interface Props<Of> {
  label: string;
  parts: Of[];
  /** What is wrong with the list as a whole. */
  problem: string | undefined;
  showProblems: boolean;
  onChange(parts: Of[]): void;
  children(part: Of): ReactNode;
}

function summaryOf({ kind, required }: Part): string {
  return required && kind !== 'heading'
    ? `${fieldKindLabels[kind]} · Required`
    : fieldKindLabels[kind];
}

/** Fields or columns, each on a card that can be moved and removed. */
export function PartCards<Of extends Part>(props: Props<Of>) {
  const { label, parts, problem, showProblems, onChange, children } = props;

  async function remove(part: Of) {
    const effect = 'Forms that are already filled in keep their answers.';
    if (await confirmRemoving(nameOf(part), effect)) onChange(without(parts, part));
  }

  return (
    <Field label={label} required error={showProblems ? problem : undefined}>
      {parts.map((part, index) => (
        <LineCard
          key={part.key}
          title={nameOf(part)}
          summary={summaryOf(part)}
          startsFolded={part.label !== ''}
          invalid={showProblems && partProblem(part) !== undefined}
          onRemove={() => remove(part)}
        >
          {children(part)}
          <View className="-my-2 flex-row items-center">
            <Text variant="detail" color="secondary" className="flex-1">
              {`${index + 1} of ${parts.length}`}
            </Text>
            <MoveButtons part={part} parts={parts} onChange={onChange} />
          </View>
        </LineCard>
      ))}
    </Field>
  );
}
