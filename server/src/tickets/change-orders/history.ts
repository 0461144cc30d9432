import type { Viewer } from '@triplicate/domain/auth/access';
import { changeOrderTitle } from '@triplicate/domain/tickets/change-orders/change-order';
import type { Write } from '../../company/write.ts';
import { addHistory } from '../../history/record.ts';
import type { ChangeOrderRow } from './tables.ts';

export function noteStep(
  write: Write,
  viewer: Viewer,
  order: ChangeOrderRow,
  action: string,
  detail?: string,
) {
  return addHistory(write, [
    {
      kind: 'changeOrder',
      recordId: order.id,
      projectId: order.projectId,
      actorName: viewer.user.name,
      action,
      title: changeOrderTitle(order),
      detail,
    },
  ]);
}
