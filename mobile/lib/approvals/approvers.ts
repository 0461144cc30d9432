import { possibleApprovers } from '@triplicate/domain/approvals/approvers';
import type { Form } from '@triplicate/domain/forms/form';
import { and, eq } from 'drizzle-orm';
import { listActivePeople } from '@/lib/company/queries';
import type { LocalDatabase } from '@/lib/device';
import { findProject } from '@/lib/projects/queries';
import { approvalRoutes } from './tables';

/** Who must approve a form and who could, as far as this phone knows. The server has the last word. */
export function approverChoices(
  db: LocalDatabase,
  { projectId, templateId }: Pick<Form, 'projectId' | 'templateId'>,
) {
  const project = findProject(db, projectId);
  const route = db
    .select()
    .from(approvalRoutes)
    .where(and(eq(approvalRoutes.projectId, projectId), eq(approvalRoutes.templateId, templateId)))
    .get();

  return {
    defaultIds: route?.approverIds ?? [],
    possible: project ? possibleApprovers(listActivePeople(db), project) : [],
  };
}
