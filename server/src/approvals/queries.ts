import type { Approval } from '@triplicate/domain/approvals/approval';
import type { Viewer } from '@triplicate/domain/auth/access';
import { and, eq, inArray } from 'drizzle-orm';
import * as z from 'zod';
import { projectsInScope } from '../auth/guards.ts';
import type { Database } from '../database/connect.ts';
import { beforeSchema, newestFirst, olderThan, PAGE_SIZE, pageOf } from '../database/paging.ts';
import { forms } from '../forms/tables.ts';
import { found } from '../http/refusals.ts';
import { approvals, type ApprovalRow } from './tables.ts';

export function toApproval({ companyId, stamp, ...row }: ApprovalRow): Approval {
  return {
    ...row,
    requestedAt: row.requestedAt.toISOString(),
    decidedAt: row.decidedAt?.toISOString() ?? null,
  };
}

export function approvalsVisibleTo(viewer: Viewer) {
  return inArray(approvals.projectId, viewer.user.projectIds);
}

/** Those of every round, oldest first. Checks no access: the caller has. */
export async function approvalsOf(db: Database, formId: string): Promise<Approval[]> {
  const rows = await db
    .select()
    .from(approvals)
    .where(eq(approvals.formId, formId))
    .orderBy(approvals.round, approvals.requestedAt, approvals.approverName);

  return rows.map(toApproval);
}

export async function getApprovalWithForm(db: Database, viewer: Viewer, id: string) {
  const [row] = await db
    .select({ approval: approvals, form: forms })
    .from(approvals)
    .innerJoin(forms, eq(forms.id, approvals.formId))
    .where(and(eq(approvals.id, id), approvalsVisibleTo(viewer)));

  return found(row, 'approval');
}

export const waitingFilterSchema = z.object({
  waitingOn: z.enum(['me', 'anyone']).default('me'),
  projectId: z.uuid().optional(),
  before: beforeSchema,
});

export async function listWaiting(
  db: Database,
  viewer: Viewer,
  filter: z.infer<typeof waitingFilterSchema>,
) {
  const { id, formId, projectId, round, approverId, approverName, requestedAt } = approvals;
  const { name, number, summary, authorName } = forms;

  const rows = await db
    .select({
      id,
      formId,
      projectId,
      round,
      approverId,
      approverName,
      requestedAt,
      form: { name, number, summary, authorName },
    })
    .from(approvals)
    .innerJoin(forms, eq(forms.id, formId))
    .where(
      and(
        eq(approvals.companyId, viewer.company.id),
        eq(approvals.decision, 'pending'),
        inArray(projectId, projectsInScope(viewer, filter.projectId)),
        filter.waitingOn === 'me' ? eq(approverId, viewer.user.id) : undefined,
        olderThan(filter.before, requestedAt, id),
      ),
    )
    .orderBy(...newestFirst(requestedAt, id))
    .limit(PAGE_SIZE);

  return pageOf(rows, (row) => row.requestedAt);
}
