import type { ReactNode } from 'react';
import type { InputProps } from '@/components/fields/Field';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import { SideBySide } from '@/components/SideBySide';

type TextInput = Omit<InputProps<string>, 'label'>;

interface Props {
  /** A listed material brings its own name and unit. */
  listed: boolean;
  name: TextInput;
  unit: TextInput;
  qty: TextInput;
  /** One more field, such as a price. */
  children?: ReactNode;
}

export function GoodsFields({ listed, name, unit, qty, children }: Props) {
  if (listed) {
    return (
      <SideBySide>
        <NumberField
          {...qty}
          required
          label={unit.value ? `Quantity (${unit.value})` : 'Quantity'}
        />
        {children}
      </SideBySide>
    );
  }

  return (
    <>
      <TextField {...name} required label="Description" />
      <SideBySide>
        <NumberField {...qty} required label="Quantity" />
        <TextField {...unit} label="Unit" placeholder="ea, ft, box" autoCapitalize="none" />
      </SideBySide>
      {children}
    </>
  );
}
