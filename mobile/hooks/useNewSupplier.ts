import { zodResolver } from '@hookform/resolvers/zod';
import {
  blankSupplier,
  supplierSchema,
  type Supplier,
} from '@triplicate/domain/purchasing/supplier';
import { useForm } from 'react-hook-form';
import { useAccount } from '@/context/AccountContext';
import { addSupplier } from '@/lib/purchasing/buying';
import { useShowFailure } from './useShowFailure';

export function useNewSupplier(name: string, onAdded: (supplier: Supplier) => void) {
  const account = useAccount();
  const showFailure = useShowFailure();
  const form = useForm({
    resolver: zodResolver(supplierSchema),
    defaultValues: blankSupplier(account.device.newId(), name),
  });

  const add = form.handleSubmit(async (supplier) => {
    try {
      onAdded(await addSupplier(account, supplier));
    } catch (error) {
      showFailure('Couldn’t add the supplier', error);
    }
  });

  return { control: form.control, add, busy: form.formState.isSubmitting };
}
