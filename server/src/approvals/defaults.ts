import type { DefaultApprovers } from '@triplicate/domain/approvals/approvers';
import { eq } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import { found, refusal } from '../http/refusals.ts';
import { findTemplates } from '../templates/queries.ts';
import { rosterOf } from './roster.ts';
import { approvalRouting } from './tables.ts';

export const routeColumns = {
  id: approvalRouting.id,
  projectId: approvalRouting.projectId,
  templateId: approvalRouting.templateId,
  approverIds: approvalRouting.approverIds,
};

export function listDefaultApprovers(db: Database, projectId: string) {
  return db
    .select(routeColumns)
    .from(approvalRouting)
    .where(eq(approvalRouting.projectId, projectId));
}

/** Holds for forms that arrive from now on. Those already in approval keep their approvers. */
export async function setDefaultApprovers(
  { tx, companyId, stamp }: Write,
  { projectId, templateId, approverIds }: DefaultApprovers,
): Promise<void> {
  const [template] = await findTemplates(tx, companyId, [templateId]);
  found(template, 'template');

  const roster = await rosterOf(tx, companyId, projectId);
  if (!approverIds.every(roster.includes)) {
    throw refusal(422, 'An approver must be on the project’s team, or an admin.');
  }

  await tx
    .insert(approvalRouting)
    .values({ companyId, projectId, templateId, approverIds, stamp })
    .onConflictDoUpdate({
      target: [approvalRouting.projectId, approvalRouting.templateId],
      set: { approverIds, stamp },
    });
}
