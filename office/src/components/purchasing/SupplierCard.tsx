import type { NewOrder } from '@triplicate/domain/purchasing/new-order';
import type { Supplier } from '@triplicate/domain/purchasing/supplier';
import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { IoAdd } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Checkbox, NamedOptions, Select } from '@/components/Fields';
import { SupplierDialog } from './SupplierDialog';

export function SupplierCard({
  form,
  suppliers,
}: {
  form: UseFormReturn<NewOrder>;
  suppliers: Supplier[];
}) {
  const { field, fieldState } = useController({ control: form.control, name: 'supplierId' });
  const [adding, setAdding] = useState(false);

  const inUse = suppliers.filter((supplier) => supplier.active);
  const picked = inUse.find(({ id }) => id === field.value);

  function pickAdded({ id }: Supplier) {
    setAdding(false);
    field.onChange(id);
  }

  return (
    <Card title="Supplier">
      <Select
        label="Order from"
        required
        hint={picked?.contact}
        error={fieldState.error?.message}
        {...field}
      >
        <option value="">Pick a supplier</option>
        <NamedOptions of={inUse} />
      </Select>
      {picked?.email && (
        <Checkbox
          label="Email them the PDF"
          hint={picked.email}
          {...form.register('emailSupplier')}
        />
      )}
      <Button variant="quiet" icon={IoAdd} className="self-start" onClick={() => setAdding(true)}>
        New supplier
      </Button>
      {adding && <SupplierDialog onSaved={pickAdded} onClose={() => setAdding(false)} />}
    </Card>
  );
}
