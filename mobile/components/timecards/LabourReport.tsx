import {
  DAYS_IN_WEEK,
  daysAfter,
  daysFrom,
  formatPeriod,
  weekOf,
} from '@triplicate/domain/timecards/days';
import {
  addHours,
  describeTotal,
  formatHours,
  hourTotals,
  totalOf,
} from '@triplicate/domain/timecards/hours';
import type { TradeLabour } from '@triplicate/domain/timecards/labour';
import { formatDate, localDateOf, type CalendarDate } from '@triplicate/domain/values/dates';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fact } from '@/components/Fact';
import { IconButton } from '@/components/IconButton';
import { Rows } from '@/components/Rows';
import { RunningTotals } from '@/components/RunningTotals';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useDevice } from '@/context/DeviceContext';
import { useViewer } from '@/context/ViewerContext';
import { useLabour } from '@/hooks/useTimecards';
import { LabourChart } from './LabourChart';

/** The chart's figures, to read exactly. */
function DayByDay({ dates, trades }: { dates: CalendarDate[]; trades: TradeLabour[] }) {
  const days = dates.map((date, index) => ({
    date,
    worked: trades.flatMap(({ trade, byDay: { [index]: hours } }) =>
      hours && totalOf(hours) !== '0' ? { trade, ...hours } : [],
    ),
  }));

  return (
    <Section title="Day by day">
      <Rows>
        {days
          .filter((day) => day.worked.length > 0)
          .map(({ date, worked }) => (
            <Fact key={date} label={`${formatDate(date)} · ${describeTotal(addHours(worked))}`}>
              {worked.map(({ trade, ...hours }) => (
                <View key={trade} className="flex-row gap-2">
                  <Text variant="detail" className="flex-1">
                    {trade}
                  </Text>
                  <Text variant="label">{formatHours(totalOf(hours))}</Text>
                </View>
              ))}
            </Fact>
          ))}
      </Rows>
    </Section>
  );
}

/** The project's submitted hours, a week at a time. */
export function LabourReport({ projectId }: { projectId: string }) {
  const { now } = useDevice();
  const { bottom } = useSafeAreaInsets();
  const [date, setDate] = useState(() => localDateOf(now()));

  const week = weekOf(date, useViewer().company.weekStartsOn);
  const dates = daysFrom(week.from, DAYS_IN_WEEK);
  const trades = useLabour(projectId, dates);

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
      <View className="w-full max-w-3xl gap-5 self-center p-4">
        <View className="gap-2 rounded-sheet border border-divider bg-sheet p-4 pt-2">
          <View className="-mx-2 flex-row items-center">
            <IconButton
              icon="chevron-back"
              label="Previous week"
              onPress={() => setDate(daysAfter(week.from, -1))}
            />
            <Text role="heading" variant="name" className="flex-1 text-center">
              {formatPeriod(week)}
            </Text>
            <IconButton
              icon="chevron-forward"
              label="Next week"
              onPress={() => setDate(daysAfter(week.to, 1))}
            />
          </View>

          {trades.length > 0 ? (
            <LabourChart key={week.from} dates={dates} trades={trades} />
          ) : (
            <Text color="secondary" className="py-20 text-center">
              No hours were submitted for this week.
            </Text>
          )}
        </View>

        {trades.length > 0 && (
          <>
            <RunningTotals totals={hourTotals(addHours(trades.map((trade) => trade.hours)))} />
            <DayByDay dates={dates} trades={trades} />
          </>
        )}
      </View>
    </ScrollView>
  );
}
