import { and, eq, inArray, ne, or } from 'drizzle-orm';
import { users } from '../../company/tables.ts';
import type { Write } from '../../company/write.ts';
import type { Database } from '../../database/connect.ts';
import { queueMail } from '../../mail/queue.ts';
import { projectMembers } from '../../projects/tables.ts';
import { getChangeOrderRow } from './queries.ts';
import { changeOrders, type ChangeOrderRow } from './tables.ts';

type Answer =
  | { status: 'accepted'; answeredBy: string }
  | { status: 'declined'; answeredBy: string; declineReason: string };

/** The project's office staff, and an admin who wrote the request without being on its team. */
function officeStaffOf(db: Database, { projectId, createdBy }: ChangeOrderRow) {
  const team = db
    .select({ id: projectMembers.userId })
    .from(projectMembers)
    .where(eq(projectMembers.projectId, projectId));
  const onTeam = and(inArray(users.id, team), ne(users.role, 'field'));
  const author = and(eq(users.id, createdBy), eq(users.role, 'admin'));

  return db
    .select({ email: users.email })
    .from(users)
    .where(and(eq(users.active, true), or(onTeam, author)));
}

export async function recordAnswer(write: Write, id: string, answer: Answer): Promise<void> {
  const { tx, stamp, now } = write;
  const order = await getChangeOrderRow(tx, id);
  const staff = await officeStaffOf(tx, order);

  await tx
    .update(changeOrders)
    .set({ ...answer, closedAt: now, stamp })
    .where(eq(changeOrders.id, id));
  await queueMail(
    write,
    staff.map(({ email }) => ({
      topic: 'changeOrderAnswered',
      recipient: email,
      projectId: order.projectId,
      recordId: id,
    })),
  );
}
