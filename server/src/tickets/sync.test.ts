import { expect, it } from 'vitest';
import { ticketingCompany } from '../../../dev/fixtures/tickets.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

it('brings a phone the earlier tickets when their module is switched back on', async () => {
  const { company, foreman, submit } = await ticketingCompany(server);
  const ticket = await submit();
  await company.change({ pm: false });
  const { next } = await foreman.pull();

  await company.change({ pm: true });

  expect((await foreman.pull(next)).recordsOf('ticket')).toEqual([ticket]);
});
