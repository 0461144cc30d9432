import { zodResolver } from '@hookform/resolvers/zod';
import {
  describeSending,
  newOrderSchema,
  problemOrdering,
  type NewOrder,
} from '@triplicate/domain/purchasing/new-order';
import type { MaterialRequest } from '@triplicate/domain/purchasing/request';
import type { Supplier } from '@triplicate/domain/purchasing/supplier';
import { printedTotals } from '@triplicate/domain/purchasing/totals';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { IoCartOutline } from 'react-icons/io5';
import { Navigate } from 'react-router';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Input, TextArea } from '@/components/Fields';
import { Notice } from '@/components/Notice';
import { Totals } from '@/components/Totals';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { useViewer } from '@/context/ViewerContext';
import { useIssueOrder } from '@/hooks/usePurchaseOrders';
import { OrderLinesCard } from './OrderLinesCard';
import { SupplierCard } from './SupplierCard';

function RunningTotals({ control }: { control: Control<NewOrder> }) {
  const { currency } = useViewer().company;
  const [lines, taxRate, freight] = useWatch({ control, name: ['lines', 'taxRate', 'freight'] });

  return <Totals lines={printedTotals({ lines, taxRate, freight }, currency)} />;
}

/** Says at once when another buyer takes one of these lines, or cancels the request. */
function RequestWarning({
  control,
  request,
}: {
  control: Control<NewOrder>;
  request: MaterialRequest;
}) {
  const [id, lines] = useWatch({ control, name: ['id', 'lines'] });
  const problem = problemOrdering(request, { id, lines });

  return problem && <Notice tone="red" title={problem} />;
}

interface Props {
  defaultValues: NewOrder;
  suppliers: Supplier[];
  request?: MaterialRequest;
}

export function OrderEditor({ defaultValues, suppliers, request }: Props) {
  const [reviewing, setReviewing] = useState<NewOrder | null>(null);
  const form = useForm({ resolver: zodResolver(newOrderSchema), defaultValues });
  const issuing = useIssueOrder();
  const { control, register } = form;
  const { errors, isDirty } = form.formState;

  const review = form.handleSubmit((order) => setReviewing(order));

  if (issuing.data) return <Navigate replace to={`/purchase-orders/${issuing.data.id}`} />;

  return (
    <>
      {request && <RequestWarning control={control} request={request} />}
      <div className="grid gap-5 lg:grid-cols-2">
        <SupplierCard form={form} suppliers={suppliers} />
        <Card title="Delivery">
          <Input
            label="Needed by"
            type="date"
            error={errors.neededBy?.message}
            {...register('neededBy')}
          />
          <TextArea
            label="Deliver to"
            required
            rows={3}
            error={errors.deliverTo?.message}
            {...register('deliverTo')}
          />
        </Card>
      </div>
      <OrderLinesCard form={form} />
      <Card title="Totals">
        <div className="grid gap-5 lg:grid-cols-2">
          <div className="grid grid-cols-2 content-start gap-3">
            <Input
              label="Tax (%)"
              inputMode="decimal"
              placeholder="0"
              error={errors.taxRate?.message}
              {...register('taxRate')}
            />
            <Input
              label="Freight"
              inputMode="decimal"
              placeholder="0.00"
              error={errors.freight?.message}
              {...register('freight')}
            />
            <TextArea
              label="Note to the supplier"
              rows={3}
              className="col-span-2"
              error={errors.note?.message}
              {...register('note')}
            />
          </div>
          <div className="flex flex-col items-end gap-4">
            <RunningTotals control={control} />
            <Button onClick={review}>Review and issue</Button>
          </div>
        </div>
      </Card>

      {isDirty && <UnsavedChanges />}
      {reviewing && (
        <Dialog
          icon={IoCartOutline}
          title="Issue this PO?"
          message={describeSending(reviewing, suppliers)}
          confirmLabel="Issue PO"
          action={issuing}
          onConfirm={() => issuing.mutate(reviewing)}
          onClose={() => setReviewing(null)}
        >
          <RunningTotals control={control} />
        </Dialog>
      )}
    </>
  );
}
