import type { Supplier } from '@triplicate/domain/purchasing/supplier';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { LineCard } from '@/components/LineCard';
import { useFormInput } from '@/hooks/useFormInput';
import { useNewSupplier } from '@/hooks/useNewSupplier';

interface Props {
  startingName: string;
  onAdded(supplier: Supplier): void;
  onCancel(): void;
}

export function NewSupplierCard({ startingName, onAdded, onCancel }: Props) {
  const { control, add, busy } = useNewSupplier(startingName, onAdded);
  const name = useFormInput(control, 'name');
  const contact = useFormInput(control, 'contact');
  const email = useFormInput(control, 'email');

  return (
    <LineCard title="New supplier" onRemove={onCancel}>
      <TextField {...name} required label="Name" autoCapitalize="words" />
      <TextField {...contact} label="Contact" placeholder="Name and phone number" />
      <TextField
        {...email}
        label="Email"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button variant="outline" label="Add supplier" busy={busy} onPress={add} />
    </LineCard>
  );
}
