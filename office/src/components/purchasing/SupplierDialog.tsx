import { zodResolver } from '@hookform/resolvers/zod';
import {
  blankSupplier,
  supplierSchema,
  type Supplier,
} from '@triplicate/domain/purchasing/supplier';
import { useForm } from 'react-hook-form';
import { IoStorefrontOutline } from 'react-icons/io5';
import { Dialog } from '@/components/Dialog';
import { Checkbox, Input } from '@/components/Fields';
import { useSaveSupplier } from '@/hooks/useSuppliers';
import { newId } from '@/lib/ids';

interface Props {
  /** Left out to add one. */
  supplier?: Supplier;
  message?: string;
  onSaved?(supplier: Supplier): void;
  onClose(): void;
}

export function SupplierDialog({ supplier, message, onSaved, onClose }: Props) {
  const save = useSaveSupplier();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(supplierSchema),
    defaultValues: supplier ?? blankSupplier(newId()),
  });
  const { errors } = formState;

  return (
    <Dialog
      icon={IoStorefrontOutline}
      title={supplier ? 'Edit supplier' : 'New supplier'}
      message={message}
      confirmLabel={supplier ? 'Save' : 'Add supplier'}
      action={save}
      onConfirm={handleSubmit((typed) => save.mutate(typed, { onSuccess: onSaved }))}
      onClose={onClose}
    >
      <Input label="Name" required error={errors.name?.message} {...register('name')} />
      <Input
        label="Contact"
        placeholder="Name and phone number"
        error={errors.contact?.message}
        {...register('contact')}
      />
      <Input
        label="Email"
        type="email"
        hint="Where their POs are sent."
        error={errors.email?.message}
        {...register('email')}
      />
      {supplier && (
        <Checkbox
          label="In use"
          hint="Only suppliers in use can get new POs."
          {...register('active')}
        />
      )}
    </Dialog>
  );
}
