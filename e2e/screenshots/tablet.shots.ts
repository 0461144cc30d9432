import { seedDemo } from '../../dev/demo/seed.ts';
import { shown, tap } from '../support/phone.ts';
import { shoot } from '../support/shoot.ts';
import { test } from '../support/test.ts';

const UPRIGHT = { width: 744, height: 1133 };
const SIDEWAYS = { width: 1133, height: 744 };

test('lists beside their records', async ({ server, openPhone }) => {
  const { foreman } = await seedDemo(server);
  const tablet = await openPhone(foreman.email, { viewport: UPRIGHT });

  async function shootBothWaysUp(name) {
    await tablet.setViewportSize(SIDEWAYS);
    await shoot(tablet, `tablet/${name}-sideways`);
    await tablet.setViewportSize(UPRIGHT);
    await shoot(tablet, `tablet/${name}-upright`);
  }

  async function shootList(name, tile, row) {
    await tap(tablet, tile);
    await tablet.getByRole('button', { name: row }).first().click();
    await shootBothWaysUp(name);
    await tablet.getByRole('button', { name: 'Back', exact: true }).first().click();
  }

  await shown(tablet, 'Up to date').waitFor();
  await shootBothWaysUp('projects');
  await tap(tablet, /Harbor View Clinic/);
  await shootBothWaysUp('project-home');

  await shootList('forms', /^Forms/, /Daily report #/);
  await shootList('timecards', /^Timecards/, /people/);
  await shootList('tickets', /^T&M tickets/, /T&M ticket #5/);
  await shootList('orders', /^Materials/, /^PO-/);
  await shootList('new-form', /^Forms/, /^New$/);
  await shootList('ticket-editor', /^T&M tickets/, /T&M ticket #7/);

  await tap(tablet, 'Back', /Cedar Ridge/);
  await shootList('approvals', /^Approvals/, / #\d/);
});
