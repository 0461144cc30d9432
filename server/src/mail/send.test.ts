import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

it('sends mail that was queued while SMTP was down', async () => {
  const { foreman, manager, project } = await staffedCompany(server);
  server.inbox.switches.down = true;
  await foreman.send(dailyReportChange(project.id));
  await server.deliverMail();
  expect(server.inbox.sentTo(manager.email)).toHaveLength(0);

  server.inbox.switches.down = false;
  await server.deliverMail();

  expect(server.inbox.sentTo(manager.email)).toHaveLength(1);
});
