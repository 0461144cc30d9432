import { useWatch } from 'react-hook-form';
import { DateField } from '@/components/fields/DateField';
import { DictatedField } from '@/components/fields/DictatedField';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import { SideBySide } from '@/components/SideBySide';
import { useFormInput } from '@/hooks/useFormInput';
import type { OrderControl } from '@/hooks/useOrderEditor';
import { OrderTotals } from './OrderTotals';

export function OrderCharges({ control }: { control: OrderControl }) {
  const lines = useWatch({ control, name: 'lines' });
  const taxRate = useFormInput(control, 'taxRate');
  const freight = useFormInput(control, 'freight');

  return (
    <>
      <SideBySide>
        <NumberField {...taxRate} label="Tax (%)" placeholder="0" />
        <NumberField {...freight} label="Freight" placeholder="0.00" />
      </SideBySide>
      <OrderTotals order={{ lines, taxRate: taxRate.value, freight: freight.value }} />
    </>
  );
}

export function OrderDelivery({ control }: { control: OrderControl }) {
  const neededBy = useFormInput(control, 'neededBy');
  const deliverTo = useFormInput(control, 'deliverTo');
  const note = useFormInput(control, 'note');

  return (
    <>
      <DateField {...neededBy} value={neededBy.value ?? ''} label="Needed by" />
      <TextField {...deliverTo} required multiline label="Deliver to" />
      <DictatedField {...note} multiline label="Note to the supplier" />
    </>
  );
}
