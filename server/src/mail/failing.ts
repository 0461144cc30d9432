import { isAdmin, type Viewer } from '@triplicate/domain/auth/access';
import { and, desc, eq, gte, inArray, isNull, or, sql } from 'drizzle-orm';
import { writeToCompany, type Write } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import { newestFirst, olderThan, PAGE_SIZE, pageOf, type Before } from '../database/paging.ts';
import { ofKindsVisibleTo } from '../history/queries.ts';
import { history } from '../history/tables.ts';
import { refusal } from '../http/refusals.ts';
import type { Services } from '../services.ts';
import { addSendJob } from './queue.ts';
import { mails, type Mail } from './tables.ts';

/** A mail server that is busy for a moment is not worth the office's attention. */
export const FAILURES_BEFORE_SHOWN = 3;

/** Mail about no project, such as an invitation, is for admins to follow up. */
function failingFor(viewer: Viewer) {
  return and(
    eq(mails.companyId, viewer.company.id),
    isNull(mails.sentAt),
    gte(mails.failures, FAILURES_BEFORE_SHOWN),
    or(
      inArray(mails.projectId, viewer.user.projectIds),
      isAdmin(viewer) ? isNull(mails.projectId) : undefined,
    ),
  );
}

export async function listFailingMail(db: Database, viewer: Viewer, before: Before) {
  const { id, topic, recipient, queuedAt, failures, lastFailure } = mails;

  // The history is the one place that knows the title of a record of any kind.
  const latestEvent = db
    .select({ kind: history.kind, recordId: history.recordId, title: history.title })
    .from(history)
    .where(and(eq(history.recordId, mails.recordId), ofKindsVisibleTo(viewer)))
    .orderBy(desc(history.stamp))
    .limit(1)
    .as('latest_event');
  const record = { kind: latestEvent.kind, id: latestEvent.recordId, title: latestEvent.title };

  const rows = await db
    .select({ id, topic, recipient, queuedAt, failures, lastFailure, record })
    .from(mails)
    .leftJoinLateral(latestEvent, sql`true`)
    .where(and(failingFor(viewer), olderThan(before, queuedAt, id)))
    .orderBy(...newestFirst(queuedAt, id))
    .limit(PAGE_SIZE);

  return pageOf(rows, (row) => row.queuedAt);
}

async function removeFailing({ tx }: Write, viewer: Viewer, id: string): Promise<Mail> {
  const [mail] = await tx
    .delete(mails)
    .where(and(eq(mails.id, id), failingFor(viewer)))
    .returning();
  if (!mail) throw refusal(404, 'This email is no longer waiting. It may have gone out by itself.');
  return mail;
}

export async function dismissMail(services: Services, viewer: Viewer, id: string): Promise<void> {
  await writeToCompany(services, viewer.company.id, (write) => removeFailing(write, viewer, id));
}

/** Queues it under a new id, so that the job that is still retrying the old one can't send it too. */
export function resendMail(services: Services, viewer: Viewer, id: string): Promise<void> {
  return writeToCompany(services, viewer.company.id, async (write) => {
    const failed = await removeFailing(write, viewer, id);
    const again = { ...failed, id: crypto.randomUUID(), failures: 0, lastFailure: null };

    await write.tx.insert(mails).values(again);
    await addSendJob(write.tx, [again.id]);
  });
}
