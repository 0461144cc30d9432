import { expect, it } from 'vitest';
import { busyProject } from '../../../dev/fixtures/busy-project.ts';
import { rejectTimecard } from '../../../dev/fixtures/timecards.ts';
import { deliveredTo } from '../../testing/mail.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

it('tells nobody who has left the project why their timecard was rejected', async () => {
  const { company, project, foreman, manager, make } = await busyProject(server);
  const card = { id: await make.timecard(), round: 1 };
  await company.leave(foreman.id, project.id);

  await rejectTimecard(manager, card);

  expect(await deliveredTo(server, foreman.email)).toEqual([]);
});

it.for(['form', 'approval', 'request'])(
  'drops the waiting mail about a %s when its recipient is deactivated',
  async (record) => {
    const { company, manager, make } = await busyProject(server);
    await make[record]();

    await company.changeUser(manager.id, { active: false });

    expect(await deliveredTo(server, manager.email)).toEqual([]);
  },
);
