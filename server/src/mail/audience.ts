import { rosterOf } from '../approvals/roster.ts';
import type { Database } from '../database/connect.ts';
import type { Mail } from './tables.ts';
import type { Topic } from './topics.ts';

/** A project's mail to clients, suppliers and whoever a form copies. */
const TO_OUTSIDERS: string[] = [
  'formCompleted',
  'signingLink',
  'signedCopy',
  'orderIssued',
  'orderVoided',
] satisfies Topic[];

/** It quotes what field users never see. */
const TO_OFFICE_ONLY: string[] = ['changeOrderAnswered'] satisfies Topic[];

/** Any other mail about a project goes only to those who can open it on the day that it is sent. */
export async function mayReceive(db: Database, mail: Mail): Promise<boolean> {
  const { companyId, projectId, topic, recipient } = mail;
  if (!companyId || !projectId || TO_OUTSIDERS.includes(topic)) return true;

  const roster = await rosterOf(db, companyId, projectId);
  const person = roster.everyone.find(({ email }) => email === recipient);
  if (!person) return false;

  return person.role !== 'field' || !TO_OFFICE_ONLY.includes(topic);
}
