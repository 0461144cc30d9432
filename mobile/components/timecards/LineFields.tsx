import type { Line } from '@triplicate/domain/timecards/timecard';
import { View } from 'react-native';
import { SuggestingField } from '@/components/fields/SuggestingField';
import { IconButton } from '@/components/IconButton';
import { TradeField } from '@/components/lists/TradeField';
import { Text } from '@/components/Text';
import { HoursFields } from './HoursFields';

interface Props {
  projectId: string;
  line: Line;
  /** Its place among several lines. A person's only line has none, and can't be removed. */
  number: number | null;
  costCodes: string[];
  error?: string;
  onChange(changes: Partial<Line>): void;
  onRemove(): void;
}

export function LineFields({
  projectId,
  line,
  number,
  costCodes,
  error,
  onChange,
  onRemove,
}: Props) {
  return (
    <View className="gap-3">
      {number !== null && (
        <View className="-my-2 -mr-3 flex-row items-center gap-3">
          <Text variant="label" color="accent">{`Line ${number}`}</Text>
          <View className="h-px flex-1 bg-divider" />
          <IconButton
            icon="close"
            color="secondary"
            label={`Remove line ${number}`}
            onPress={onRemove}
          />
        </View>
      )}
      <HoursFields hours={line} error={error} onChange={onChange} />
      <TradeField
        label="Trade"
        projectId={projectId}
        tradeName={line.tradeName}
        onPick={(trade) => onChange({ tradeId: trade.id, tradeName: trade.name })}
      />
      <SuggestingField
        label="Cost code"
        autoCorrect={false}
        suggestions={costCodes}
        value={line.costCode}
        onChange={(costCode) => onChange({ costCode })}
      />
    </View>
  );
}
