import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Services } from '../services.ts';
import { mayReceive } from './audience.ts';
import type { Composer } from './letter.ts';
import { renderLetter } from './render.ts';
import { mails, type Mail } from './tables.ts';
import { composers } from './topics.ts';

const composerByTopic: Partial<Record<string, Composer>> = composers;

async function deliver(services: Services, mail: Mail): Promise<void> {
  const compose = composerByTopic[mail.topic];
  if (!compose) throw new Error('Unknown mail topic');

  if (!(await mayReceive(services.db, mail))) return;

  const letter = await compose(services, mail);
  if (!letter) return;

  // Each try has its own id: it may carry a new code or link, and inboxes drop repeated ids.
  const host = new URL(services.settings.PUBLIC_URL).hostname;
  const messageId = `<${mail.id}.${mail.failures}@${host}>`;
  await services.mailer.send({ ...(await renderLetter(letter)), to: mail.recipient, messageId });
}

/** Only the mail server's own words are shown. Other errors may quote a record. */
function causeOf(error: unknown): string {
  const fromSmtp = error instanceof Error && 'command' in error;
  return fromSmtp ? error.message : 'The email could not be prepared.';
}

async function trySending(services: Services, mail: Mail): Promise<boolean> {
  const note = (outcome: Partial<Mail>) =>
    services.db.update(mails).set(outcome).where(eq(mails.id, mail.id));

  try {
    await deliver(services, mail);
  } catch (error) {
    services.log.warn({ error, mailId: mail.id }, 'An email was not sent');
    await note({ failures: mail.failures + 1, lastFailure: causeOf(error) });
    return false;
  }

  await note({ sentAt: services.now() });
  return true;
}

/** Sends those not yet sent. It throws if any failed, and the queue then runs it again later. */
export async function sendMails(services: Services, mailIds: string[]): Promise<void> {
  const unsent = await services.db
    .select()
    .from(mails)
    .where(and(inArray(mails.id, mailIds), isNull(mails.sentAt)));

  let failed = 0;
  for (const mail of unsent) {
    if (!(await trySending(services, mail))) failed += 1;
  }

  if (failed > 0) throw new Error(`${failed} of ${unsent.length} emails were not sent`);
}
