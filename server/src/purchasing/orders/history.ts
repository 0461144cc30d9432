import type { Viewer } from '@triplicate/domain/auth/access';
import type { PurchaseOrder } from '@triplicate/domain/purchasing/order';
import type { Write } from '../../company/write.ts';
import { addHistory } from '../../history/record.ts';

interface Step {
  action: string;
  detail: string;
  /** The order's number, unless given. */
  title?: string;
}

/** An order's history holds its receipts' too. */
export function addOrderHistory(
  write: Write,
  { user }: Viewer,
  order: PurchaseOrder,
  step: Step,
): Promise<void> {
  return addHistory(write, [
    {
      kind: 'purchaseOrder',
      recordId: order.id,
      projectId: order.projectId,
      actorName: user.name,
      title: order.number,
      ...step,
    },
  ]);
}
