import type { CompanySettings } from '@triplicate/domain/company/settings';
import { useFormContext } from 'react-hook-form';
import { Card } from '@/components/Card';
import { Select } from '@/components/Fields';
import { useViewer } from '@/context/ViewerContext';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

/** Browsers differ in what they list, so the company's present choice is always added. */
function choicesOf(setting: 'timeZone' | 'currency', present: string): string[] {
  return [...new Set([present, ...Intl.supportedValuesOf(setting)])].sort();
}

export function RegionCard() {
  const { company } = useViewer();
  const { register } = useFormContext<CompanySettings>();

  return (
    <Card title="Time and money">
      <div className="grid gap-4 sm:grid-cols-3">
        <Select label="Time zone" hint="Times print in this zone." {...register('timeZone')}>
          {choicesOf('timeZone', company.timeZone).map((timeZone) => (
            <option key={timeZone} value={timeZone}>
              {timeZone.replaceAll('_', ' ')}
            </option>
          ))}
        </Select>
        <Select label="Currency" hint="Changing it converts no amounts." {...register('currency')}>
          {choicesOf('currency', company.currency).map((currency) => (
            <option key={currency} value={currency}>
              {currency} · {currencyNames.of(currency)}
            </option>
          ))}
        </Select>
        <Select
          label="First day of the week"
          hint="Payroll weeks start on it."
          {...register('weekStartsOn', { valueAsNumber: true })}
        >
          {WEEKDAYS.map((weekday, index) => (
            <option key={weekday} value={index}>
              {weekday}
            </option>
          ))}
        </Select>
      </div>
    </Card>
  );
}
