import { approvalSchema, type Decision } from '@triplicate/domain/approvals/approval';
import { and, count, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { forms } from '@/lib/forms/tables';
import { outbox } from '@/lib/sync/tables';
import { syncStateColumn } from '@/lib/sync/unsent';
import { approvals } from './tables';

export interface ApprovalFilter {
  projectId: string;
  approverId: string;
  decisions: Decision[];
}

function matching({ projectId, approverId, decisions }: ApprovalFilter) {
  return and(
    eq(approvals.projectId, projectId),
    eq(approvals.approverId, approverId),
    inArray(approvals.decision, decisions),
  );
}

export function listApprovals(db: LocalDatabase, filter: ApprovalFilter, limit: number) {
  const { id, formId, round, decision } = approvals;
  const { name, number, summary, authorName } = forms;
  const at = sql<string>`coalesce(${approvals.decidedAt}, ${approvals.requestedAt})`;

  return db
    .select({
      id,
      formId,
      round,
      decision,
      at,
      syncState: syncStateColumn,
      form: { name, number, summary, authorName },
    })
    .from(approvals)
    .innerJoin(forms, eq(forms.id, formId))
    .leftJoin(outbox, eq(outbox.recordId, id))
    .where(matching(filter))
    .orderBy(desc(at))
    .limit(limit)
    .all();
}

export function countApprovals(db: LocalDatabase, filter: ApprovalFilter): number {
  return db.select({ total: count() }).from(approvals).where(matching(filter)).get()?.total ?? 0;
}

/** Those of every round. Where the server refused a decision, its own copy is the one that stands. */
export function approvalsOf(db: LocalDatabase, formId: string) {
  const { refused, serverCopy } = outbox;

  const rows = db
    .select({ own: getTableColumns(approvals), syncState: syncStateColumn, refused, serverCopy })
    .from(approvals)
    .leftJoin(outbox, eq(outbox.recordId, approvals.id))
    .where(eq(approvals.formId, formId))
    .orderBy(approvals.requestedAt, approvals.approverName)
    .all();

  return rows.map((row) => ({
    ...(row.refused && row.serverCopy ? approvalSchema.parse(row.serverCopy) : row.own),
    syncState: row.syncState,
  }));
}

/** This user's decisions on a project that the server refused, each with its reason. */
export function listRefusedDecisions(db: LocalDatabase, projectId: string) {
  const { recordId: approvalId, dependsOn: formId, title, problem } = outbox;

  return db
    .select({ approvalId, formId, title, problem })
    .from(outbox)
    .where(
      and(eq(outbox.kind, 'approval'), eq(outbox.projectId, projectId), eq(outbox.refused, true)),
    )
    .all();
}
