import { artColors } from '@triplicate/domain/look/tokens';
import { costTypeLabels } from '@triplicate/domain/tickets/costs';
import { formatDate, localDateOf, localNoonOf } from '@triplicate/domain/values/dates';
import { Area, AreaChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { useViewer } from '@/context/ViewerContext';
import { useFormats } from '@/hooks/useFormats';
import type { CostReport } from '@/hooks/useTickets';

const DAY_MS = 24 * 3_600_000;

const SERIES = [
  { type: 'labour', color: 'var(--accent)' },
  { type: 'material', color: artColors.green },
  { type: 'equipment', color: artColors.orange },
] as const;

const AXIS = { axisLine: false, tickLine: false, tick: { fill: 'var(--secondary)', fontSize: 12 } };
const TOOLTIP = { background: 'var(--sheet)', borderColor: 'var(--divider)', borderRadius: 12 };

const dayFormat = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric' });

/** The curves start from nothing on the day before the first ticket, so that one day draws too. */
function pointsOf(toDate: CostReport['toDate']) {
  const points = toDate.map(({ date, labour, material, equipment }) => ({
    time: localNoonOf(date).getTime(),
    labour: Number(labour),
    material: Number(material),
    equipment: Number(equipment),
  }));
  const start = points
    .slice(0, 1)
    .map(({ time }) => ({ time: time - DAY_MS, labour: 0, material: 0, equipment: 0 }));

  return [...start, ...points];
}

function Legend({ overall }: Pick<CostReport, 'overall'>) {
  const formats = useFormats();
  const shareOf = (cost: string) => Math.round((100 * Number(cost)) / (Number(overall.total) || 1));

  return (
    <dl className="flex flex-wrap gap-x-8 gap-y-2">
      {SERIES.map(({ type, color }) => (
        <div key={type}>
          <dt className="flex items-center gap-2 text-xs text-secondary">
            <span aria-hidden className="size-2.5 rounded-full" style={{ background: color }} />
            {costTypeLabels[type]} · {shareOf(overall[type])}%
          </dt>
          <dd className="font-dm text-lg font-medium">{formats.money(overall[type])}</dd>
        </div>
      ))}
    </dl>
  );
}

export function CostChart({ overall, toDate }: Pick<CostReport, 'overall' | 'toDate'>) {
  const { currency } = useViewer().company;
  const formats = useFormats();
  const roughly = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    notation: 'compact',
    maximumSignificantDigits: 3,
  });

  return (
    <section
      aria-label="Cost to date"
      className="space-y-4 rounded-sheet border border-divider bg-sheet p-5"
    >
      <div className="flex flex-wrap items-start justify-between gap-4">
        <h2 className="font-dm text-lg font-medium">Cost to date</h2>
        <Legend overall={overall} />
      </div>

      <AreaChart
        responsive
        width="100%"
        height={240}
        title="Labour, material and equipment cost to date"
        data={pointsOf(toDate)}
      >
        <defs>
          {SERIES.map(({ type, color }) => (
            <linearGradient key={type} id={`fade-${type}`} x1="0" y1="0" x2="0" y2="1">
              <stop offset="0" stopColor={color} stopOpacity={0.35} />
              <stop offset="1" stopColor={color} stopOpacity={0} />
            </linearGradient>
          ))}
        </defs>
        <CartesianGrid vertical={false} stroke="var(--divider)" strokeDasharray="4 4" />
        <XAxis
          {...AXIS}
          dataKey="time"
          type="number"
          scale="time"
          domain={['dataMin', 'dataMax']}
          minTickGap={32}
          tickFormatter={(time: number) => dayFormat.format(time)}
        />
        <YAxis {...AXIS} tickFormatter={(cost: number) => roughly.format(cost)} />
        <Tooltip
          contentStyle={TOOLTIP}
          itemStyle={{ color: 'var(--ink)' }}
          labelFormatter={(time) => formatDate(localDateOf(new Date(Number(time))))}
          formatter={(cost) => formats.money(String(cost))}
        />
        {SERIES.map(({ type, color }) => (
          <Area
            key={type}
            dataKey={type}
            name={costTypeLabels[type]}
            type="monotone"
            stroke={color}
            strokeWidth={2.5}
            fill={`url(#fade-${type})`}
            isAnimationActive={false}
          />
        ))}
      </AreaChart>
    </section>
  );
}
