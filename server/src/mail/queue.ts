import { randomUUID } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { insertRows } from '../database/insert-rows.ts';
import { mails } from './tables.ts';
import type { Topic } from './topics.ts';

export const SEND_MAIL = 'send_mail';

export interface NewMail {
  topic: Topic;
  recipient: string;
  projectId?: string;
  recordId?: string;
}

interface Transaction {
  tx: Database;
  companyId: string | null;
  now: Date;
}

/** Someone is waiting for a sign-in code, and it is of no use hours later. */
const URGENT = { priority: -1, tries: 6 };
const PATIENT = { priority: 0, tries: 25 };

function sendJob(mailIds: string[], { priority, tries } = PATIENT): SQL {
  return sql`
    select 1 from graphile_worker.add_job(
      ${SEND_MAIL}, ${JSON.stringify({ mailIds })}::json,
      priority => ${priority}, max_attempts => ${tries}
    )`;
}

export async function addSendJob(tx: Database, mailIds: string[]): Promise<void> {
  await tx.execute(sendJob(mailIds));
}

/** Queues mail in the transaction that causes it, so that both happen or neither does. */
export async function queueMail(
  { tx, companyId, now }: Transaction,
  queued: NewMail[],
): Promise<void> {
  if (queued.length === 0) return;

  const rows = queued.map((mail) => ({ ...mail, id: randomUUID(), companyId, queuedAt: now }));
  const urgent = queued.some((mail) => mail.topic === 'signInCode');
  const job = sendJob(
    rows.map((row) => row.id),
    urgent ? URGENT : PATIENT,
  );

  await tx.execute(sql`with queued as (${insertRows(mails, rows)}) ${job}`);
}
