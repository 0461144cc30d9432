import type { Viewer } from '@triplicate/domain/auth/access';
import type { MaterialRequest } from '@triplicate/domain/purchasing/request';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../database/connect.ts';
import { found } from '../../http/refusals.ts';
import { getProject } from '../../projects/queries.ts';
import { materialsBehind } from '../materials.ts';
import { materialRequests, purchaseOrders, requestLines } from '../tables.ts';

/** Each row with its lines. */
export async function toRequests(
  db: Database,
  rows: (typeof materialRequests.$inferSelect)[],
): Promise<MaterialRequest[]> {
  if (rows.length === 0) return [];

  const ids = rows.map((row) => row.id);
  const lines = await db
    .select()
    .from(requestLines)
    .where(inArray(requestLines.requestId, ids))
    .orderBy(requestLines.number);
  const linesByRequest = Map.groupBy(lines, (line) => line.requestId);

  return rows.map(({ companyId, createdBy, stamp, ...request }) => ({
    ...request,
    submittedAt: request.submittedAt.toISOString(),
    lines: (linesByRequest.get(request.id) ?? []).map(({ requestId, ...line }) => line),
  }));
}

/** Those of the requests that are on one of these projects, or on any if none are given. */
export async function findRequests(db: Database, ids: string[], projectIds?: string[]) {
  const wanted = and(
    inArray(materialRequests.id, ids),
    projectIds && inArray(materialRequests.projectId, projectIds),
  );
  return toRequests(db, await db.select().from(materialRequests).where(wanted));
}

export async function getRequest(
  db: Database,
  id: string,
  projectIds?: string[],
): Promise<MaterialRequest> {
  const [request] = await findRequests(db, [id], projectIds);
  return found(request, 'material request');
}

/** A request with all that is needed to show it, and to start an order from it. */
export async function getRequestDetail(db: Database, { user, company }: Viewer, requestId: string) {
  const request = await getRequest(db, requestId, user.projectIds);
  const { id, number, supplierName, status } = purchaseOrders;

  const [project, materials, orders] = await Promise.all([
    getProject(db, request.projectId),
    materialsBehind(db, company.id, request),
    db
      .select({ id, number, supplierName, status })
      .from(purchaseOrders)
      .where(eq(purchaseOrders.requestId, requestId)),
  ]);
  return { request, project, materials, orders };
}
