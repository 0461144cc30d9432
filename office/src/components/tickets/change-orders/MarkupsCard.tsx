import {
  markupBaseLabels,
  markupBases,
  MAX_MARKUPS,
} from '@triplicate/domain/tickets/change-orders/markups';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { IoAdd, IoArrowUp, IoTrashOutline } from 'react-icons/io5';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Input, Select } from '@/components/Fields';
import type { ChangeOrderDraft } from '@/hooks/useChangeOrderDraft';
import { useDefaultMarkups, useSetDefaultMarkups } from '@/hooks/useChangeOrders';
import { useFormats } from '@/hooks/useFormats';
import { showToast } from '@/store/toastStore';

interface RowProps {
  draft: ChangeOrderDraft;
  index: number;
  /** The row's buttons. */
  children: ReactNode;
}

function MarkupRow({ draft: { form, pricing }, index, children }: RowProps) {
  const formats = useFormats();

  const errors = form.formState.errors.markups?.[index];
  const applied = pricing.markups[index];
  const hideLabel = index > 0;

  return (
    <div
      role="group"
      aria-label={`Markup ${index + 1}`}
      className="flex flex-wrap items-start gap-2"
    >
      <Input
        label="Name"
        hideLabel={hideLabel}
        className="flex-1 basis-32"
        error={errors?.name?.message}
        {...form.register(`markups.${index}.name`)}
      />
      <Input
        label="Percent"
        hideLabel={hideLabel}
        inputMode="decimal"
        className="w-20"
        error={errors?.percent?.message}
        {...form.register(`markups.${index}.percent`)}
      />
      <Select
        label="Of"
        hideLabel={hideLabel}
        className="w-44"
        {...form.register(`markups.${index}.base`)}
      >
        {markupBases.map((base) => (
          <option key={base} value={base}>
            {markupBaseLabels[base]}
          </option>
        ))}
      </Select>
      <div className="flex h-11 items-center self-end">
        <p className="min-w-24 pr-2 text-right tabular-nums">
          {applied && formats.money(applied.amount)}
        </p>
        {children}
      </div>
    </div>
  );
}

export function MarkupsCard({ draft, projectId }: { draft: ChangeOrderDraft; projectId: string }) {
  const { control, trigger, getValues } = draft.form;
  const { fields, append, remove, move, replace } = useFieldArray({ control, name: 'markups' });
  const { data: defaults = [] } = useDefaultMarkups(projectId);
  const keeping = useSetDefaultMarkups(projectId);

  async function keepAsDefaults() {
    if (!(await trigger('markups', { shouldFocus: true }))) return;

    keeping.mutate(getValues('markups'), {
      onSuccess: () =>
        showToast(
          'success',
          'Defaults saved',
          'This project’s new requests start with these markups.',
        ),
    });
  }

  return (
    <Card title="Markups">
      <p className="text-secondary">
        They apply in order. The running subtotal includes the markups above it.
      </p>
      {fields.map((field, index) => (
        <MarkupRow key={field.id} draft={draft} index={index}>
          <IconButton
            icon={IoArrowUp}
            label="Move up"
            disabled={index === 0}
            onClick={() => move(index, index - 1)}
          />
          <IconButton icon={IoTrashOutline} label="Remove markup" onClick={() => remove(index)} />
        </MarkupRow>
      ))}
      <div className="flex flex-wrap gap-3">
        <Button
          variant="outline"
          icon={IoAdd}
          className="mr-auto"
          disabled={fields.length >= MAX_MARKUPS}
          onClick={() => append({ name: '', percent: '', base: 'subtotal' })}
        >
          Add markup
        </Button>
        {fields.length === 0 && defaults.length > 0 && (
          <Button variant="quiet" onClick={() => replace(defaults)}>
            Use project defaults
          </Button>
        )}
        <Button variant="quiet" busy={keeping.isPending} onClick={keepAsDefaults}>
          Keep as project defaults
        </Button>
      </div>
    </Card>
  );
}
