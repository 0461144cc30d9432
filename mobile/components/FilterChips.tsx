import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';

interface Props<Value> {
  /** The first chip, which clears the filter. */
  allLabel: string;
  options: readonly Value[];
  labelOf(value: Value): string;
  value: Value | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
}

export function FilterChips<Value extends string>({
  allLabel,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        <Chip role="radio" label={allLabel} selected={!value} onPress={() => onChange(undefined)} />
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labelOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
