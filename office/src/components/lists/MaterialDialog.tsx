import { zodResolver } from '@hookform/resolvers/zod';
import { perSchema, type Material } from '@triplicate/domain/lists/entries';
import { blankValues } from '@triplicate/domain/lists/import/values';
import { materialInputSchema } from '@triplicate/domain/lists/inputs';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Checkbox, Input, Select } from '@/components/Fields';
import { Notice } from '@/components/Notice';
import { useListFilter } from '@/hooks/useListFilter';
import { useSaveMaterial } from '@/hooks/useLists';
import { formatCount } from '@/lib/counts';
import { EntryDialog } from './EntryDialog';
import { MaterialSearch } from './MaterialSearch';

export function MaterialDialog({ material, onClose }: { material?: Material; onClose(): void }) {
  const { projectId } = useListFilter();
  const [overridden, setOverridden] = useState<Material>();
  const save = useSaveMaterial(material?.id);
  const form = useForm({
    resolver: zodResolver(materialInputSchema),
    defaultValues: material ?? blankValues.materials,
  });
  const { errors } = form.formState;

  function override(ofCompany: Material) {
    setOverridden(ofCompany);
    form.setFocus('unitPrice');
    form.reset(ofCompany);
  }

  return (
    <EntryDialog
      kind="materials"
      isNew={!material}
      overridesId={overridden?.id}
      form={form}
      save={save}
      onClose={onClose}
    >
      {projectId && !material && (
        <MaterialSearch label="Company material to override" onPick={override} />
      )}
      {overridden && <Notice tone="blue" title={`Overrides ${overridden.name}`} />}
      <Input label="Name" required error={errors.name?.message} {...form.register('name')} />
      <div className="grid grid-cols-2 gap-x-3 gap-y-4">
        <Input label="Item code" error={errors.code?.message} {...form.register('code')} />
        <Input
          label="Unit"
          placeholder="ea, ft, day"
          error={errors.unit?.message}
          {...form.register('unit')}
        />
        <Input
          label="Price"
          inputMode="decimal"
          placeholder="Unpriced"
          error={errors.unitPrice?.message}
          {...form.register('unitPrice')}
        />
        <Select label="Per" {...form.register('per', { valueAsNumber: true })}>
          {[...perSchema.values].map((per) => (
            <option key={per} value={per}>
              {formatCount(per)}
            </option>
          ))}
        </Select>
      </div>
      <Checkbox
        label="Equipment"
        hint="Such as a lift or a core drill"
        {...form.register('equipment')}
      />
    </EntryDialog>
  );
}
