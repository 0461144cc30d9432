import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/Sheet';
import type { DatePickerProps } from '@/lib/device';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Takes a typed date or time where a phone shows its calendar or clock. */
export function StandInDatePicker({ title, mode, value, onPick, onCancel }: DatePickerProps) {
  const [typed, setTyped] = useState(format(value, PATTERNS[mode]));
  const picked = parse(typed, PATTERNS[mode], value);

  return (
    <Sheet title={title} onClose={onCancel}>
      <TextField
        label={`Type the ${mode}`}
        placeholder={PATTERNS[mode]}
        value={typed}
        onChange={setTyped}
      />
      <Button label="Done" disabled={!isValid(picked)} onPress={() => onPick(picked)} />
    </Sheet>
  );
}
