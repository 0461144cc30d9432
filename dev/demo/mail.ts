import { randomUUID } from 'node:crypto';
import { mails } from '@triplicate/server/mail/tables';
import type { Demo } from './company.ts';
import { workingDaysAgo } from './days.ts';

const MISTYPED = 'nadia@ridgelnie.test';

/** An invite to a mistyped address, which the mail server keeps refusing. */
export async function seedFailingMail({ server, company, clinic, school }: Demo) {
  const clerk = await company.addUser('Nadia Rahman', 'office', [clinic.id, school.id], MISTYPED);

  await server.services.db.insert(mails).values({
    id: randomUUID(),
    companyId: company.id,
    topic: 'invitation',
    recordId: clerk.id,
    recipient: clerk.email,
    queuedAt: new Date(workingDaysAgo(1).morning),
    failures: 11,
    lastFailure: `450 4.1.2 <${MISTYPED}>: Recipient address rejected: Domain not found`,
  });
}
