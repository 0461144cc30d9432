import { numbered } from '@triplicate/domain/purchasing/lines';
import {
  requestContentSchema,
  requestTitle,
  type MaterialRequest,
  type RequestContent,
  type RequestStatus,
} from '@triplicate/domain/purchasing/request';
import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { recordChange } from '@/lib/sync/outbox';
import { readViewer } from '@/lib/sync/state';
import { outbox } from '@/lib/sync/tables';
import { syncStateColumn } from '@/lib/sync/unsent';
import { upsert } from '@/lib/sync/upsert';
import type { Editor } from '@/lib/unfinished/tables';
import { clearUnfinished } from '@/lib/unfinished/work';
import { checkCorrectable } from './corrections';
import { materialRequests } from './tables';

export interface RequestFilter {
  projectId: string;
  status?: RequestStatus;
}

export function listRequests(
  db: LocalDatabase,
  { projectId, status }: RequestFilter,
  limit: number,
) {
  return db
    .select({ ...getTableColumns(materialRequests), syncState: syncStateColumn })
    .from(materialRequests)
    .leftJoin(outbox, eq(outbox.recordId, materialRequests.id))
    .where(
      and(eq(materialRequests.projectId, projectId), status && eq(materialRequests.status, status)),
    )
    .orderBy(desc(materialRequests.submittedAt))
    .limit(limit)
    .all();
}

export function findRequest(db: LocalDatabase, id: string): MaterialRequest | null {
  return db.select().from(materialRequests).where(eq(materialRequests.id, id)).get() ?? null;
}

export function submitRequest(
  account: Account,
  editor: Editor & { kind: 'materialRequest' },
  typed: RequestContent,
): MaterialRequest {
  const { db, device } = account;
  const { kind, projectId, requestId: recordId = device.newId() } = editor;
  const content = requestContentSchema.parse(typed);
  checkCorrectable(db, findRequest(db, recordId));

  const request: MaterialRequest = {
    ...content,
    id: recordId,
    projectId,
    number: null,
    lines: numbered(content.lines).map((line) => ({ ...line, orderId: null })),
    status: 'submitted',
    flags: [],
    cancelReason: null,
    authorName: readViewer(db).user.name,
    submittedAt: device.now().toISOString(),
  };

  const change = {
    kind,
    recordId,
    projectId,
    title: requestTitle(request),
    content,
    mediaKeys: [],
  };
  recordChange(account, { ...change, intent: 'submit' }, (tx) => {
    upsert(tx, materialRequests, [request]);
    clearUnfinished(tx, editor);
  });
  return request;
}
