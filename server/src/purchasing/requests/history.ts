import type { Viewer } from '@triplicate/domain/auth/access';
import { requestTitle, type MaterialRequest } from '@triplicate/domain/purchasing/request';
import type { Write } from '../../company/write.ts';
import { addHistory } from '../../history/record.ts';

export function addRequestHistory(
  write: Write,
  { user }: Viewer,
  request: Pick<MaterialRequest, 'id' | 'projectId' | 'number'>,
  step: { action: string; detail: string },
): Promise<void> {
  return addHistory(write, [
    {
      kind: 'materialRequest',
      recordId: request.id,
      projectId: request.projectId,
      actorName: user.name,
      title: requestTitle(request),
      ...step,
    },
  ]);
}
