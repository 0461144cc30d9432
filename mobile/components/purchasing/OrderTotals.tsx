import { printedTotals, type Priced } from '@triplicate/domain/purchasing/totals';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useViewer } from '@/context/ViewerContext';

export function OrderTotals({ order }: { order: Priced }) {
  const totals = printedTotals(order, useViewer().company.currency);

  return (
    <View className="gap-1.5 rounded-card bg-violet-tint p-4">
      {totals.map(({ label, text }, index) => {
        const variant = index === totals.length - 1 ? 'title' : 'detail';

        return (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${text}`}
            className="flex-row justify-between gap-4"
          >
            <Text variant={variant} className="shrink">
              {label}
            </Text>
            <Text variant={variant}>{text}</Text>
          </View>
        );
      })}
    </View>
  );
}
