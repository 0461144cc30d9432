import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { Project } from '@triplicate/domain/projects/project';
import {
  blankOrder,
  describeSending,
  newOrderSchema,
  orderForRequest,
  type NewOrder,
} from '@triplicate/domain/purchasing/new-order';
import type { PurchaseOrder } from '@triplicate/domain/purchasing/order';
import { requestTitle, type MaterialRequest } from '@triplicate/domain/purchasing/request';
import { printedTotals } from '@triplicate/domain/purchasing/totals';
import { showToast } from '@/components/Toasts';
import { useAccount } from '@/context/AccountContext';
import { useViewer } from '@/context/ViewerContext';
import { materialInForce } from '@/lib/lists/queries';
import { issueOrder } from '@/lib/purchasing/buying';
import { confirm } from '@/store/dialogStore';
import { useKeptForm } from './useKeptForm';
import { useSuppliers } from './usePurchasing';
import { useExplain } from './useShowFailure';

export function useOrderEditor(project: Project, request: MaterialRequest | null) {
  const account = useAccount();
  const { currency } = useViewer().company;
  const suppliers = useSuppliers();
  const explain = useExplain();
  const editor = { kind: 'purchaseOrder', projectId: project.id, requestId: request?.id } as const;
  const issuing = useMutation({
    mutationFn: (order: NewOrder) => issueOrder(account, editor, order),
  });

  const { form, finish, saveNow, ...kept } = useKeptForm({
    editor,
    title: request ? `PO for ${requestTitle(request)}` : 'Purchase order',
    resolver: zodResolver(newOrderSchema),
    start() {
      const blank = blankOrder(account.device.newId(), project);
      return request
        ? orderForRequest(blank, request, (id) => materialInForce(account.db, project.id, id))
        : blank;
    },
  });

  function review(order: NewOrder): Promise<boolean> {
    const totals = printedTotals(order, currency).map(({ label, text }) => `${label}: ${text}`);

    return confirm({
      icon: 'cart-outline',
      title: 'Issue this PO?',
      message: `${totals.join('\n')}\n\n${describeSending(order, suppliers)}`,
      confirmLabel: 'Issue PO',
    });
  }

  function onSuccess({ number, supplierName }: PurchaseOrder) {
    // `issueOrder` has made the last write already, and makes it even if this screen was left meanwhile.
    if (!finish()) return;

    account.device.haptics.success();
    showToast('success', `${number} issued`, supplierName);
  }

  function onError(error: unknown) {
    void confirm({
      icon: 'alert-circle-outline',
      title: 'Couldn’t issue the PO',
      message: `${explain(error)}\n\nWhat you entered is kept on this device.`,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }

  const submit = form.handleSubmit(async (order) => {
    // Saving keeps the order's id, so a try after the app was killed is still the same order.
    if (saveNow() && (await review(order))) issuing.mutate(order, { onSuccess, onError });
  });

  return { ...kept, control: form.control, submit, busy: issuing.isPending };
}

export type OrderControl = ReturnType<typeof useOrderEditor>['control'];
