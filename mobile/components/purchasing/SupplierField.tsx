import type { Supplier } from '@triplicate/domain/purchasing/supplier';
import { matchesSearch } from '@triplicate/domain/values/search';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { PressField } from '@/components/fields/PressField';
import { PickerSheet } from '@/components/PickerSheet';
import { useFormInput } from '@/hooks/useFormInput';
import type { OrderControl } from '@/hooks/useOrderEditor';
import { useSuppliers } from '@/hooks/usePurchasing';
import { NewSupplierCard } from './NewSupplierCard';

export function SupplierField({ control }: { control: OrderControl }) {
  const suppliers = useSuppliers();
  const supplierId = useFormInput(control, 'supplierId');
  const emailing = useFormInput(control, 'emailSupplier');
  const [step, setStep] = useState<'closed' | 'picking' | 'adding'>('closed');
  const [search, setSearch] = useState('');

  const supplier = suppliers.find(({ id }) => id === supplierId.value);

  function close() {
    setStep('closed');
    setSearch('');
  }

  function pick({ id }: Supplier) {
    close();
    supplierId.onChange(id);
  }

  return (
    <View className="gap-2">
      <PressField
        required
        label="Supplier"
        icon="storefront-outline"
        text={supplier?.name ?? ''}
        placeholder="Pick a supplier"
        error={supplierId.error}
        onPress={() => setStep('picking')}
      />
      {supplier?.email ? (
        <Checkbox {...emailing} label="Email them the PDF" detail={supplier.email} />
      ) : null}

      {step === 'adding' && (
        <NewSupplierCard startingName={search} onAdded={pick} onCancel={close} />
      )}
      {step === 'picking' && (
        <PickerSheet
          title="Suppliers"
          search={search}
          onSearch={setSearch}
          items={suppliers.filter(({ name, contact }) => matchesSearch(search, name, contact))}
          describe={({ name, contact, email }) => ({ label: name, detail: contact || email })}
          emptyMessage="There are no suppliers yet. Add the first one."
          onPick={pick}
          onClose={close}
        >
          <Button
            variant="outline"
            icon="add"
            label="New supplier"
            onPress={() => setStep('adding')}
          />
        </PickerSheet>
      )}
    </View>
  );
}
