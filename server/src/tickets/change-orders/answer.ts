import { eq } from 'drizzle-orm';
import type { Write } from '../../company/write.ts';
import { mailOffice } from '../../mail/recipients.ts';
import { getChangeOrderRow } from './queries.ts';
import { changeOrders } from './tables.ts';

type Answer =
  | { status: 'accepted'; answeredBy: string }
  | { status: 'declined'; answeredBy: string; declineReason: string };

export async function recordAnswer(write: Write, id: string, answer: Answer): Promise<void> {
  const { tx, stamp, now } = write;
  const order = await getChangeOrderRow(tx, id);

  await tx
    .update(changeOrders)
    .set({ ...answer, closedAt: now, stamp })
    .where(eq(changeOrders.id, id));
  await mailOffice(write, order, 'changeOrderAnswered');
}
