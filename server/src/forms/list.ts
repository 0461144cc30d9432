import type { Viewer } from '@triplicate/domain/auth/access';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import * as z from 'zod';
import { projectsInScope } from '../auth/guards.ts';
import type { Database } from '../database/connect.ts';
import { beforeSchema, newestFirst, olderThan, PAGE_SIZE, pageOf } from '../database/paging.ts';
import { forms } from './tables.ts';

export const formFilterSchema = z.object({ projectId: z.uuid().optional(), before: beforeSchema });
type FormFilter = z.infer<typeof formFilterSchema>;

/** Submitted forms, newest first. */
export async function listForms(db: Database, viewer: Viewer, filter: FormFilter) {
  const { id, projectId, number, name, summary, status, flags, authorName, submittedAt } = forms;

  const rows = await db
    .select({ id, projectId, number, name, summary, status, flags, authorName, submittedAt })
    .from(forms)
    .where(
      and(
        eq(forms.companyId, viewer.company.id),
        inArray(projectId, projectsInScope(viewer, filter.projectId)),
        isNotNull(submittedAt),
        olderThan(filter.before, submittedAt, id),
      ),
    )
    .orderBy(...newestFirst(submittedAt, id))
    .limit(PAGE_SIZE);

  return pageOf(rows, (row) => row.submittedAt);
}
