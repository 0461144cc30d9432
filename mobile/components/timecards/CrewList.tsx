import { describeAttendance } from '@triplicate/domain/timecards/crew';
import { hoursOf, hourTotals } from '@triplicate/domain/timecards/hours';
import { workerBadge } from '@triplicate/domain/timecards/signing';
import type { Worker } from '@triplicate/domain/timecards/timecard';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Rows } from '@/components/Rows';
import { RunningTotals } from '@/components/RunningTotals';
import { Section } from '@/components/Section';
import { SignatureView } from '@/components/signatures/SignatureView';
import { Text } from '@/components/Text';
import { WorkerLines } from './WorkerLines';

/** A card's crew, to read. */
export function CrewList({ crew }: { crew: Worker[] }) {
  return (
    <Section title={`Crew: ${describeAttendance(crew)}`}>
      <RunningTotals totals={hourTotals(hoursOf(crew))} />
      <Rows>
        {crew.map((worker) => (
          <View key={worker.employeeId} className="gap-2 p-4">
            <View className="flex-row items-center justify-between gap-3">
              <Text variant="heading" className="flex-1">
                {worker.employeeName}
              </Text>
              <Pill {...workerBadge(worker)} />
            </View>
            {worker.absence ? (
              <Text variant="detail" color="secondary">
                {worker.absence}
              </Text>
            ) : null}
            <WorkerLines worker={worker} />
            {worker.signature && <SignatureView signature={worker.signature} />}
          </View>
        ))}
      </Rows>
    </Section>
  );
}
