import { zodResolver } from '@hookform/resolvers/zod';
import type { OrderLine } from '@triplicate/domain/purchasing/order';
import { surplusesAfter, type OrderProgress } from '@triplicate/domain/purchasing/progress';
import {
  NOTHING_RECEIVED,
  receiptTitle,
  typedReceiptOf,
  typedReceiptSchema,
  type ReceiptContent,
} from '@triplicate/domain/purchasing/receipt';
import { formatQuantity } from '@triplicate/domain/values/decimal';
import { showToast } from '@/components/Toasts';
import { useAccount } from '@/context/AccountContext';
import { submitReceipt } from '@/lib/purchasing/receipts';
import { unfinishedIdOf } from '@/lib/unfinished/work';
import { confirm } from '@/store/dialogStore';
import { confirmChangingSigned } from '@/store/questions';
import { useKeptForm } from './useKeptForm';
import { useReceipt } from './usePurchasing';

function confirmOverReceipt(surpluses: OrderLine[]): Promise<boolean> {
  const lines = surpluses.map(
    ({ name, qty, unit }) => `${name}: ${formatQuantity(qty, unit)} over`,
  );

  return confirm({
    icon: 'warning-outline',
    title: 'Receive more than was ordered?',
    message: `${lines.join('\n')}\n\nThe office will see this PO as over-received.`,
    confirmLabel: 'Receive anyway',
  });
}

function confirmReplacing(): Promise<boolean> {
  return confirm({
    icon: 'checkmark-done-outline',
    title: 'Replace your quantities?',
    message: 'Each line will be set to what is still to come.',
    confirmLabel: 'Replace',
  });
}

/** `receiptId` is given to correct a receipt that the server refused. `order` doesn't count that one. */
export function useReceiptEditor(order: OrderProgress, receiptId: string | undefined) {
  const account = useAccount();
  const refused = useReceipt(receiptId);
  const editor = {
    kind: 'receipt',
    projectId: order.projectId,
    orderId: order.id,
    receiptId,
  } as const;

  const { form, send, ...kept } = useKeptForm({
    editor,
    title: receiptTitle({ number: null, orderNumber: order.number }),
    resolver: zodResolver(typedReceiptSchema),
    start: () => typedReceiptOf(order, refused),
  });

  /** Makes a change to what a signature covers, which costs the signature if there is one. */
  async function amend(change: () => void) {
    const signature = form.getValues('signature');

    if (signature) {
      if (!(await confirmChangingSigned('receipt', [signature.signerName]))) return;
      form.setValue('signature', null);
    }
    change();
  }

  async function receiveAllLeft() {
    const left = order.lines.map((line) => line.toCome ?? '');
    const differs = form
      .getValues('quantities')
      .some((typed, index) => typed !== '' && typed !== left[index]);
    if (differs && !(await confirmReplacing())) return;

    await amend(() => form.setValue('quantities', left, { shouldValidate: true }));
  }

  /** An action that runs only on a receipt that the server would take. */
  function onceComplete(action: (content: ReceiptContent) => unknown) {
    return form.handleSubmit((content) => {
      if (content.lines.length === 0) showToast('error', 'Nothing to receive', NOTHING_RECEIVED);
      else action(content);
    });
  }

  const submit = onceComplete(async (content) => {
    const surpluses = surplusesAfter(order, content.lines);
    if (surpluses.length > 0 && !(await confirmOverReceipt(surpluses))) return;

    send('Delivery received', () => submitReceipt(account, editor, order, content));
  });

  return {
    ...kept,
    control: form.control,
    photoPlace: unfinishedIdOf(editor),
    amend,
    receiveAllLeft,
    onceComplete,
    submit,
  };
}

export type ReceiptEditor = ReturnType<typeof useReceiptEditor>;
