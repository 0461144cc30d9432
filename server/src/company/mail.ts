import { roleLabels } from '@triplicate/domain/company/person';
import { eq } from 'drizzle-orm';
import { recordIdOf, type Composer } from '../mail/letter.ts';
import { getCompany } from './queries.ts';
import { users } from './tables.ts';

const invitation: Composer = async ({ db, settings }, mail) => {
  const [person] = await db
    .select()
    .from(users)
    .where(eq(users.id, recordIdOf(mail)));
  if (!person?.active) return null;

  const company = await getCompany(db, person.companyId);

  return {
    subject: `${company.name} invited you to Triplicate`,
    sender: company.name,
    heading: `Welcome, ${person.name}`,
    paragraphs: [
      `${company.name} uses Triplicate for the paperwork on its jobs.`,
      'Sign in with this email address, in the Triplicate app on your phone or on the web. There is no password: you get a code by email.',
    ],
    facts: [
      { label: 'Sign in as', value: person.email },
      { label: 'Role', value: roleLabels[person.role] },
    ],
    button: { label: 'Sign in on the web', url: settings.PUBLIC_URL },
  };
};

export const companyMail = { invitation };
