import { busyProject } from '../dev/fixtures/busy-project.ts';
import { hostile, MARKUP } from '../dev/fixtures/hostile-text.ts';
import { expect, test } from './support/test.ts';

test('markup in every text stays text on the pages of the office and the client', async ({
  server,
  openOffice,
}) => {
  const { admin, project, make } = await busyProject(server, hostile);
  const textByPage = {
    [`/forms/${await make.formToSign()}`]: 'Pulled feeders',
    [`/timecards/${await make.timecard()}`]: '26-100',
    [`/tickets/${await make.ticket()}`]: 'Moved the feeders',
    [`/change-orders/${await make.sentChangeOrder()}`]: 'Permit',
    [`/material-requests/${await make.request()}`]: 'For level 2',
    [`/purchase-orders/${await make.order()}`]: 'Call first',
    [`/projects/${project.id}`]: 'Harbor View',
    '/people': 'Dana',
    '/templates': 'Site check',
    '/': 'Site check',
    [`/sign/${await make.link()}`]: 'As agreed',
  };
  const page = await openOffice(admin.email);

  for (const [address, text] of Object.entries(textByPage)) {
    await test.step(address, async () => {
      await page.goto(address);

      await expect(page.locator('body')).toContainText(`${MARKUP} ${text}`);
      await expect(page.locator('#planted')).toHaveCount(0);
    });
  }
});
