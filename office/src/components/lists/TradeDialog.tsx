import { zodResolver } from '@hookform/resolvers/zod';
import type { Trade } from '@triplicate/domain/lists/entries';
import { blankValues } from '@triplicate/domain/lists/import/values';
import { tradeInputSchema } from '@triplicate/domain/lists/inputs';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Input } from '@/components/Fields';
import { useListFilter } from '@/hooks/useListFilter';
import { useSaveTrade } from '@/hooks/useLists';
import { EntryDialog } from './EntryDialog';
import { TradeSelect } from './TradeSelect';

export function TradeDialog({ trade, onClose }: { trade?: Trade; onClose(): void }) {
  const { projectId } = useListFilter();
  const [overridesId, setOverridesId] = useState<string>();
  const save = useSaveTrade(trade?.id);
  const form = useForm({
    resolver: zodResolver(tradeInputSchema),
    defaultValues: trade ?? blankValues.trades,
  });
  const { errors } = form.formState;

  function override(ofCompany: Trade | undefined) {
    setOverridesId(ofCompany?.id);
    form.reset(ofCompany ?? blankValues.trades);
  }

  return (
    <EntryDialog
      kind="trades"
      isNew={!trade}
      overridesId={overridesId}
      form={form}
      save={save}
      onClose={onClose}
    >
      {projectId && !trade && (
        <TradeSelect
          label="Company trade to override"
          noneLabel="None, this is a new trade"
          value={overridesId}
          onPick={override}
        />
      )}
      <Input label="Name" required error={errors.name?.message} {...form.register('name')} />
      <div className="grid grid-cols-2 gap-3">
        <Input
          label="Regular rate"
          inputMode="decimal"
          placeholder="Unpriced"
          hint="Per hour"
          error={errors.regularRate?.message}
          {...form.register('regularRate')}
        />
        <Input
          label="Overtime rate"
          inputMode="decimal"
          placeholder="Unpriced"
          hint="Per hour"
          error={errors.overtimeRate?.message}
          {...form.register('overtimeRate')}
        />
      </div>
    </EntryDialog>
  );
}
