import {
  choicesOf,
  NO_ANSWER,
  pickedOf,
  textOf,
  type Answer,
  type Cell,
} from '@triplicate/domain/forms/answers';
import type { Column } from '@triplicate/domain/templates/template';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckboxField } from '@/components/fields/CheckboxField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { DictatedField } from '@/components/fields/DictatedField';
import type { FieldProps } from '@/components/fields/Field';
import { MultipleChoiceField } from '@/components/fields/MultipleChoiceField';
import { NumberField } from '@/components/fields/NumberField';
import { TimeField } from '@/components/fields/TimeField';
import { Text } from '@/components/Text';
import { useViewer } from '@/context/ViewerContext';
import { PickField } from './PickField';

function CurrencyCode() {
  const { currency } = useViewer().company;

  return (
    <View className="h-touch justify-center pr-3">
      <Text variant="label" color="secondary">
        {currency}
      </Text>
    </View>
  );
}

interface Props extends FieldProps, Pick<Column, 'kind' | 'options'> {
  projectId: string;
  value: Answer | undefined;
  onChange(value: Cell): void;
}

/** The input for one value, in a field of its own or in a repeating row. */
export function CellInput({ kind, options, projectId, value, ...input }: Props): ReactElement {
  switch (kind) {
    case 'shortText':
      return <DictatedField {...input} value={textOf(value)} />;
    case 'text':
      return <DictatedField {...input} multiline value={textOf(value)} />;
    case 'number':
      return <NumberField {...input} signed value={textOf(value)} />;
    case 'currency':
      return <NumberField {...input} accessory={<CurrencyCode />} value={textOf(value)} />;
    case 'date':
      return <DateField {...input} value={textOf(value)} />;
    case 'time':
      return <TimeField {...input} value={textOf(value)} />;
    case 'checkbox':
      return <CheckboxField {...input} value={value === true} />;
    case 'choice':
      return <ChoiceField {...input} options={options} value={textOf(value)} />;
    case 'multipleChoice':
      return <MultipleChoiceField {...input} options={options} value={choicesOf(value)} />;
    case 'employee':
    case 'material':
      return (
        <PickField
          {...input}
          kind={kind}
          projectId={projectId}
          value={pickedOf(value)}
          onChange={(picked) => input.onChange(picked ?? NO_ANSWER)}
        />
      );
  }
}
