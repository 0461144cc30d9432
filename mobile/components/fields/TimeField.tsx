import {
  formatTime,
  localMomentOf,
  localTimeOf,
  type ClockTime,
} from '@triplicate/domain/values/times';
import { useState } from 'react';
import type { InputProps } from './Field';
import { PressField } from './PressField';
import { useDevice } from '@/context/DeviceContext';

export function TimeField({ value, onChange, ...field }: InputProps<ClockTime>) {
  const { DatePicker, now } = useDevice();
  const [picking, setPicking] = useState(false);

  function pick(moment: Date) {
    setPicking(false);
    onChange(localTimeOf(moment));
  }

  return (
    <>
      <PressField
        {...field}
        icon="time-outline"
        text={value && formatTime(value)}
        placeholder="Pick a time"
        onPress={() => setPicking(true)}
        onClear={field.required ? undefined : () => onChange('')}
      />
      {picking && (
        <DatePicker
          title={field.label}
          mode="time"
          value={value ? localMomentOf(value) : now()}
          onPick={pick}
          onCancel={() => setPicking(false)}
        />
      )}
    </>
  );
}
