import { formatDate, localDateOf } from '@triplicate/domain/values/dates';
import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { FilterChips } from '@/components/FilterChips';
import { useDevice } from '@/context/DeviceContext';
import type { Period } from '@/lib/forms/queries';

const ONE_DAY = 'Pick a day';
const DAYS_BACK = new Map([
  ['Today', 0],
  ['Last 7 days', 6],
  ['Last 30 days', 29],
]);

interface Props {
  value: Period | undefined;
  onChange(period: Period | undefined): void;
}

export function PeriodChips({ value, onChange }: Props) {
  const { DatePicker, now } = useDevice();
  const [picking, setPicking] = useState(false);

  function choose(label: string | undefined) {
    if (label === undefined) return onChange(undefined);

    const daysBack = DAYS_BACK.get(label);
    if (daysBack === undefined) return setPicking(true);

    onChange({ label, from: localDateOf(subDays(now(), daysBack)), to: localDateOf(now()) });
  }

  function pickDay(moment: Date) {
    const day = localDateOf(moment);

    setPicking(false);
    onChange({ label: formatDate(day), from: day, to: day });
  }

  return (
    <>
      <FilterChips
        allLabel="Any date"
        options={[ONE_DAY, ...DAYS_BACK.keys()]}
        labelOf={(label) => label}
        value={value && (DAYS_BACK.has(value.label) ? value.label : ONE_DAY)}
        onChange={choose}
      />
      {picking && (
        <DatePicker
          title={ONE_DAY}
          mode="date"
          value={now()}
          onPick={pickDay}
          onCancel={() => setPicking(false)}
        />
      )}
    </>
  );
}
