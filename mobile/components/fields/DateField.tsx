import {
  formatDate,
  localDateOf,
  localNoonOf,
  type CalendarDate,
} from '@triplicate/domain/values/dates';
import { useState } from 'react';
import { useDevice } from '@/context/DeviceContext';
import type { InputProps } from './Field';
import { PressField } from './PressField';

export function DateField({ value, onChange, ...field }: InputProps<CalendarDate>) {
  const { DatePicker, now } = useDevice();
  const [picking, setPicking] = useState(false);

  function pick(moment: Date) {
    setPicking(false);
    onChange(localDateOf(moment));
  }

  return (
    <>
      <PressField
        {...field}
        icon="calendar-outline"
        text={value && formatDate(value)}
        placeholder="Pick a date"
        onPress={() => setPicking(true)}
        onClear={field.required ? undefined : () => onChange('')}
      />
      {picking && (
        <DatePicker
          title={field.label}
          mode="date"
          value={value ? localNoonOf(value) : now()}
          onPick={pick}
          onCancel={() => setPicking(false)}
        />
      )}
    </>
  );
}
