import { zodResolver } from '@hookform/resolvers/zod';
import type { Employee } from '@triplicate/domain/lists/entries';
import { employeeInputSchema } from '@triplicate/domain/lists/inputs';
import { useController, useForm } from 'react-hook-form';
import { Input } from '@/components/Fields';
import { useListFilter } from '@/hooks/useListFilter';
import { useSaveEmployee } from '@/hooks/useLists';
import { EntryDialog } from './EntryDialog';
import { TradeSelect } from './TradeSelect';

export function EmployeeDialog({ employee, onClose }: { employee?: Employee; onClose(): void }) {
  const { projectId } = useListFilter();
  const save = useSaveEmployee(employee?.id);
  const form = useForm({
    resolver: zodResolver(employeeInputSchema),
    defaultValues: employee ?? { name: '', number: '', tradeId: null },
  });
  const { errors } = form.formState;
  const tradeId = useController({ control: form.control, name: 'tradeId' }).field;

  return (
    <EntryDialog kind="employees" isNew={!employee} form={form} save={save} onClose={onClose}>
      <Input label="Name" required error={errors.name?.message} {...form.register('name')} />
      <Input
        label="Employee number"
        hint="As payroll knows it. Zeros at the start are kept."
        error={errors.number?.message}
        {...form.register('number')}
      />
      <TradeSelect
        label="Trade"
        noneLabel="No trade"
        projectId={projectId}
        value={tradeId.value}
        onPick={(trade) => tradeId.onChange(trade?.id ?? null)}
      />
    </EntryDialog>
  );
}
