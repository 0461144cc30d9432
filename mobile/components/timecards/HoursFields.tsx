import type { Hours } from '@triplicate/domain/timecards/hours';
import { typedHoursSchema } from '@triplicate/domain/timecards/timecard';
import { NumberField } from '@/components/fields/NumberField';
import { SideBySide } from '@/components/SideBySide';

interface Props {
  hours: Hours;
  error?: string;
  onChange(changes: Partial<Hours>): void;
}

export function HoursFields({ hours, error, onChange }: Props) {
  // A key that can't be part of hours, such as a second point, does nothing.
  const typeInto = (field: keyof Hours) => (typed: string) => {
    if (typedHoursSchema.safeParse(typed).success) onChange({ [field]: typed });
  };

  return (
    <SideBySide>
      <NumberField
        label="Regular hours"
        value={hours.regHours}
        error={error}
        onChange={typeInto('regHours')}
      />
      <NumberField label="Overtime hours" value={hours.otHours} onChange={typeInto('otHours')} />
    </SideBySide>
  );
}
