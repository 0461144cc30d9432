import { describeHours, workedLines } from '@triplicate/domain/timecards/hours';
import type { Worker } from '@triplicate/domain/timecards/timecard';
import { View } from 'react-native';
import { Text } from '@/components/Text';

/** One person's lines, to read. */
export function WorkerLines({ worker }: { worker: Worker }) {
  return workedLines(worker).map((line, index) => {
    const work = [line.tradeName, line.costCode].filter(Boolean).join(' · ');

    return (
      <View key={index}>
        <Text variant="label">{describeHours(line)}</Text>
        {work !== '' && (
          <Text variant="detail" color="secondary">
            {work}
          </Text>
        )}
      </View>
    );
  });
}
