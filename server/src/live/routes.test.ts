import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();
const { live } = server.services;

it('tells a listener only that something changed in their own company', async () => {
  const [theirs, ours] = [await staffedCompany(server), await staffedCompany(server)];
  const stream = await ours.manager.request('GET', '/api/events');
  const text = stream.text();
  const heard = new Promise((changed) => live.subscribe(ours.company.id, { changed, ended() {} }));

  for (const { foreman, project } of [theirs, ours]) {
    await foreman.send(dailyReportChange(project.id));
  }
  await heard;
  await live.close();

  expect((await text).match(/^data:.*/gm)).toEqual(['data: listening', 'data: changed']);
});
