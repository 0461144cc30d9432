import type { Person } from '@triplicate/domain/company/person';
import { rosterOf } from '../approvals/roster.ts';
import type { Write } from '../company/write.ts';
import { queueMail } from './queue.ts';
import type { Topic } from './topics.ts';

interface MailedRecord {
  id: string;
  projectId: string;
  createdBy?: string;
}

function mailEach(write: Write, { id, projectId }: MailedRecord, topic: Topic, people: Person[]) {
  return queueMail(
    write,
    people.map(({ email }) => ({ topic, recipient: email, projectId, recordId: id })),
  );
}

/** An author who can no longer open the project is told nothing more of it. */
export async function mailAuthor(write: Write, record: Required<MailedRecord>, topic: Topic) {
  const { everyone } = await rosterOf(write.tx, write.companyId, record.projectId);
  const author = everyone.filter(({ id }) => id === record.createdBy);

  await mailEach(write, record, topic, author);
}

/** Tells the office staff who are on the team or wrote the record or, if there are none, the admins. */
export async function mailOffice(write: Write, record: MailedRecord, topic: Topic) {
  const { team, everyone } = await rosterOf(write.tx, write.companyId, record.projectId);
  const staff = everyone.filter(({ role }) => role !== 'field');
  const involved = staff.filter(
    (person) => team.includes(person) || person.id === record.createdBy,
  );

  await mailEach(write, record, topic, involved.length > 0 ? involved : staff);
}
