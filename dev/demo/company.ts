import { emptyCompany } from '../fixtures/company.ts';
import type { LocalServer } from '../local-server.ts';
import type { Clock } from './clock.ts';
import { DEMO_TIME_ZONE } from './days.ts';
import { seedLists } from './lists.ts';

const LOGINS = {
  foreman: { email: 'foreman@ridgeline.test', job: 'Foreman, for the phone' },
  manager: { email: 'manager@ridgeline.test', job: 'Project manager' },
  admin: { email: 'admin@ridgeline.test', job: 'Company admin' },
  newcomer: { email: 'newcomer@ridgeline.test', job: 'Foreman with no projects yet' },
};

export const demoLogins = Object.values(LOGINS);

export async function seedCompany(server: LocalServer, clock: Clock) {
  const company = await emptyCompany(server, { adminEmail: LOGINS.admin.email });
  await company.change({
    address: '2200 Port of Tacoma Road, Tacoma, WA',
    timeZone: DEMO_TIME_ZONE,
  });

  const clinic = await company.addProject({ number: '26-114', clientEmail: 'site@northgate.test' });
  const school = await company.addProject({
    name: 'Cedar Ridge Middle School Science Wing',
    number: '26-131',
    address: '88 Larch Avenue, Puyallup',
    clientName: 'Bell & Okafor Construction',
    clientEmail: 'projects@bell-okafor.test',
  });
  const warehouse = await company.addProject({
    name: 'Pier 9 Cold Storage',
    number: '25-087',
    address: '9 Marine View Drive, Tacoma',
    clientName: 'Sound Logistics',
    clientEmail: '',
    status: 'closed',
  });

  const projectIds = [clinic.id, school.id, warehouse.id];
  const addForeman = async (name: string, email: string) =>
    clock.lendTo(await company.addUser(name, 'field', projectIds, email));
  await company.addUser('Sam Whitaker', 'field', [], LOGINS.newcomer.email);

  return {
    server,
    clock,
    company,
    clinic,
    school,
    ...(await seedLists(company, school.id)),
    admin: company.admin,
    foreman: await addForeman('Dana Reyes', LOGINS.foreman.email),
    manager: await company.addUser('Omar Haddad', 'office', projectIds, LOGINS.manager.email),
    superintendent: await addForeman('Maria Kowalski', 'super@ridgeline.test'),
  };
}

export type Demo = Awaited<ReturnType<typeof seedCompany>>;
