import { companies } from '@triplicate/server/company/tables';
import { mails } from '@triplicate/server/mail/tables';
import type { LocalServer } from '../local-server.ts';
import { seedApprovals } from './approvals.ts';
import { borrowClock } from './clock.ts';
import { seedCompany, type Demo } from './company.ts';
import { seedForms } from './forms.ts';
import { seedLogo } from './logo.ts';
import { seedFailingMail } from './mail.ts';
import { seedPurchasing } from './purchasing.ts';
import { seedTemplates } from './templates.ts';
import { seedTickets } from './tickets.ts';
import { seedTimecards } from './timecards.ts';

/** The demo company and its work, entered through the server's own routes. */
export async function seedDemo(server: LocalServer): Promise<Demo> {
  const clock = borrowClock(server.services);
  const demo = await seedCompany(server, clock);
  await seedForms(demo);
  await seedTemplates(demo);
  await seedApprovals(demo);
  await seedTimecards(demo);
  await seedTickets(demo);
  await seedPurchasing(demo);
  clock.release();

  // Weeks of notifications would bury the sign-in codes in the inbox.
  await server.services.db.delete(mails);
  return demo;
}

/** The same for `npm run dev`, with what the screenshots and tests add for themselves. */
export async function seedDemoOnce(server: LocalServer): Promise<void> {
  if ((await server.services.db.$count(companies)) > 0) return;

  const demo = await seedDemo(server);
  await seedLogo(demo);
  await seedFailingMail(demo);
}
