import { AxeBuilder } from '@axe-core/playwright';
import { seedDemo } from '../dev/demo/seed.ts';
import { formInApproval } from '../dev/fixtures/approvals.ts';
import { openLinkOf } from '../dev/fixtures/signing.ts';
import { loaded, officePages } from './support/office-pages.ts';
import { expect, test } from './support/test.ts';

const MOST_TABS = 40;

/** In place of axe's own source, which is slow to load and stays until the next address is opened. */
const ALREADY_LOADED = ';';

function loadAxe(page) {
  return new AxeBuilder({ page }).setLegacyMode().withRules('document-title').analyze();
}

/** Only colours differ in the dark, so only contrast is checked there. */
async function findingsOn(page) {
  const axe = () =>
    new AxeBuilder({ page, axeSource: ALREADY_LOADED })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] });

  await page.emulateMedia({ colorScheme: 'light' });
  const light = await axe().analyze();
  await page.emulateMedia({ colorScheme: 'dark' });
  const dark = await axe().withRules('color-contrast').analyze();

  return [...light.violations, ...dark.violations]
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function tabTo(page, target) {
  await target.waitFor();

  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await target.evaluate((element) => element.matches(':focus'))) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${target}`);
}

test('no page of the demo company has a serious axe finding', async ({ server, openOffice }) => {
  test.slow();
  const { admin } = await seedDemo(server);
  const office = await openOffice(admin.email, { reducedMotion: 'reduce' });

  await office.mouse.move(0, 0);
  await loadAxe(office);
  for await (const name of officePages(office)) {
    expect.soft(await findingsOn(office), name).toEqual([]);
  }

  const { rows: sent } = await admin.get('/api/change-orders?status=sent');
  await office.goto(await openLinkOf(server, sent[0].id));
  await loaded(office);
  await loadAxe(office);
  expect(await findingsOn(office), 'the signing page').toEqual([]);
});

test('an approver rejects a form by keyboard alone', async ({ server, openOffice }) => {
  const { manager } = await formInApproval(server);
  const office = await openOffice(manager.email);

  async function choose(role, name, within = office) {
    await tabTo(office, within.getByRole(role, { name, exact: true }));
    await office.keyboard.press('Enter');
  }

  await choose('link', 'Forms to approve 1');
  await choose('link', 'Daily report #1');
  await expect(office.getByRole('main')).toBeFocused();

  await choose('button', 'Reject');
  await expect(office.getByRole('textbox', { name: 'Reason' })).toBeFocused();
  await office.keyboard.type('Which level?');
  await choose('button', 'Reject', office.getByRole('dialog'));

  await expect(office.getByRole('alert')).toContainText('Which level?');
});
