import { artColors } from '@triplicate/domain/look/tokens';
import { formatWeekday } from '@triplicate/domain/timecards/days';
import { describeTotal, totalOf } from '@triplicate/domain/timecards/hours';
import type { TradeLabour } from '@triplicate/domain/timecards/labour';
import type { CalendarDate } from '@triplicate/domain/values/dates';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CurveType, LineChart } from 'react-native-gifted-charts';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';

const PLOT_HEIGHT = 180;
const SECTIONS = 4;
const AXIS_WIDTH = 36;
const EDGE_SPACE = 18;
/** Grid lines fall on multiples of half a shift. */
const GRID_HOURS = 4;

const { orange, green, blue, pink, yellow, rust } = artColors;

interface Props {
  dates: CalendarDate[];
  trades: TradeLabour[];
}

/** One curve a trade, and a key that gives each one's total. */
export function LabourChart({ dates, trades }: Props) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);

  const palette = [colors.accent, orange, green, blue, pink, yellow, rust, colors.outline];
  const colorOf = (index: number) => palette[index % palette.length];
  // The axes have no room for large system text. The key and the list below have the figures.
  const axisText = {
    color: colors.secondary,
    fontFamily: 'Poppins_400Regular',
    fontSize: 11 / fontScale,
  };

  const curves = trades.map(({ byDay }, index) => ({
    data: byDay.map((hours) => ({ value: Number(totalOf(hours)) })),
    color: colorOf(index),
    dataPointsColor: colorOf(index),
    startFillColor: colorOf(index),
    endFillColor: colorOf(index),
  }));
  const peak = Math.max(...curves.flatMap(({ data }) => data.map(({ value }) => value)));
  const step = (Math.floor(peak / SECTIONS / GRID_HOURS) + 1) * GRID_HOURS;
  const plotWidth = width - AXIS_WIDTH;

  return (
    <View className="gap-3">
      <View
        accessible
        role="img"
        aria-label="Chart of hours by day and trade"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className="min-h-56 overflow-hidden"
      >
        {width > 0 && (
          <LineChart
            dataSet={curves}
            areaChart
            curved
            // The default curve swings below zero beside a day off.
            curveType={CurveType.QUADRATIC}
            startOpacity={0.35}
            endOpacity={0}
            disableScroll
            width={plotWidth}
            height={PLOT_HEIGHT}
            initialSpacing={EDGE_SPACE}
            endSpacing={0}
            spacing={(plotWidth - 2 * EDGE_SPACE) / (dates.length - 1)}
            noOfSections={SECTIONS}
            maxValue={step * SECTIONS}
            rulesType="dashed"
            rulesColor={colors.divider}
            xAxisColor={colors.divider}
            xAxisLabelTexts={dates.map(formatWeekday)}
            xAxisLabelTextStyle={axisText}
            yAxisThickness={0}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={axisText}
          />
        )}
      </View>

      {trades.map(({ trade, hours }, index) => (
        <View
          key={trade}
          accessible
          aria-label={`${trade}: ${describeTotal(hours)}`}
          className="flex-row items-center gap-2"
        >
          <View style={{ backgroundColor: colorOf(index) }} className="h-3 w-3 rounded-full" />
          <Text variant="detail" className="flex-1">
            {trade}
          </Text>
          <Text variant="label">{describeTotal(hours)}</Text>
        </View>
      ))}
    </View>
  );
}
