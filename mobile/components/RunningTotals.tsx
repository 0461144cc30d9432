import type { LabelledText } from '@triplicate/domain/documents/document';
import { View } from 'react-native';
import { Text } from './Text';

/** Two to four figures, above the lines that they add up. */
export function RunningTotals({ totals }: { totals: LabelledText[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2 rounded-card bg-violet-tint p-4">
      {totals.map(({ label, text }) => (
        <View key={label} accessible aria-label={`${label}: ${text}`} className="max-w-full grow">
          <Text variant="pill" color="violet">
            {label}
          </Text>
          <Text variant="title">{text}</Text>
        </View>
      ))}
    </View>
  );
}
