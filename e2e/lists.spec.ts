import { readFile } from 'node:fs/promises';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { priceListCsv } from '../dev/fixtures/imports.ts';
import { newEmployee, newMaterial, newTrade } from '../dev/fixtures/lists.ts';
import { chooseFile, csvUpload } from './support/lists.ts';
import { tap } from './support/phone.ts';
import { expect, test } from './support/test.ts';

const rowOf = (office, text) => office.getByRole('row').filter({ hasText: text });

test('a supplier’s untidy price list becomes the material list', async ({ server, openOffice }) => {
  const { manager } = await staffedCompany(server);
  const office = await openOffice(manager.email);
  const file = csvUpload('quote.csv', [
    'Harbor Supply;;',
    'SKU;Goods;Cost',
    '0071;Transformer;2.150',
    '0072;Ground rod;18',
    '0073;Switchgear;call us',
  ]);

  await test.step('the manager names the column that was not recognised', async () => {
    await office.getByRole('link', { name: 'Lists' }).click();
    await office.getByRole('link', { name: 'Materials', exact: true }).click();
    await office.getByText('No materials yet').waitFor();
    await office.getByRole('link', { name: 'Import a spreadsheet' }).click();
    await chooseFile(office, file);
    await office.getByLabel('Name').selectOption('B: Goods');
  });

  await test.step('says how its numbers are meant', async () => {
    await office.getByRole('radio', { name: /\$2,150\.00/ }).check();

    await expect(rowOf(office, 'Transformer')).toContainText('$2,150.00');
  });

  await test.step('leaves out the row with a problem', async () => {
    await expect(rowOf(office, '“call us” is not a number')).toContainText('5');
    await expect(office.getByRole('button', { name: 'Import 2 rows' })).toBeDisabled();
    await office.getByLabel('Leave out 1 row').check();
    await tap(office, 'Import 2 rows');

    await expect(office.getByText('2 added, 1 left out')).toBeVisible();
  });

  await test.step('the list’s export imports unchanged', async () => {
    const download = office.waitForEvent('download');
    await tap(office, 'Export Excel');
    const buffer = await readFile(await (await download).path());
    await office.getByRole('link', { name: 'Import' }).click();
    await chooseFile(office, { name: 'Materials.xlsx', mimeType: 'application/zip', buffer });

    await expect(office.getByText('This file has nothing to add or update.')).toBeVisible();
  });
});

test('a long price list shows its progress', async ({ server, openOffice }) => {
  const { manager } = await staffedCompany(server);
  const office = await openOffice(manager.email);
  await office.goto('/lists/materials/import');
  await chooseFile(office, csvUpload('catalogue.csv', [priceListCsv(20_000)]));

  // Checked on every frame, since a locator's pauses between tries can outlast the saving.
  const progressShown = office.waitForFunction(() => document.querySelector('[aria-valuenow]'));
  await tap(office, 'Import 20,000 rows');
  await progressShown;

  await expect(office.getByText('20,000 materials')).toBeVisible();
});

test('a project gets its own price for a material', async ({ server, openOffice }) => {
  const { company, manager, project } = await staffedCompany(server);
  await company.addLists({ materials: [newMaterial('Wire, black'), newMaterial('Wire, red')] });
  const office = await openOffice(manager.email);
  await office.goto('/lists/materials');

  await office.getByLabel('Whose list').selectOption('Harbor View Clinic');
  await tap(office, 'Add material');
  await office.getByLabel('Company material to override').press('ArrowDown');
  await office.getByRole('option', { name: /Wire, red/ }).waitFor();
  await office.keyboard.press('ArrowDown');
  await office.keyboard.press('Enter');
  await office.getByLabel('Price', { exact: true }).fill('2,90');
  await tap(office, 'Save');
  await office.getByText('Company: $3.25 / ea').waitFor();
  await office.goto(`/projects/${project.id}`);

  await expect(
    office.getByRole('table', { name: 'Overridden prices' }).getByRole('cell'),
  ).toHaveText(['Wire, red', '$3.25 / ea', '$2.90 / ea']);
});

test('the office keeps its employees up to date', async ({ server, openOffice }) => {
  const { company, manager } = await staffedCompany(server);
  await company.addLists({ trades: [newTrade('Welder')], employees: [newEmployee('Ana Cruz')] });
  const office = await openOffice(manager.email);
  await office.goto('/lists');

  await test.step('adds one', async () => {
    await tap(office, 'Add employee');
    await office.getByLabel('Name').fill('Zoë Martín');
    await office.getByLabel('Employee number').fill('009');
    await tap(office, 'Save');

    await expect(rowOf(office, 'Zoë Martín')).toContainText('009');
  });

  await test.step('gives them a trade', async () => {
    await tap(office, 'Edit Zoë Martín');
    await office.getByLabel('Trade').selectOption('Welder');
    await tap(office, 'Save');

    await expect(rowOf(office, 'Zoë Martín')).toContainText('Welder');
  });

  await test.step('deactivates another', async () => {
    await tap(office, 'Deactivate Ana Cruz');

    await expect(rowOf(office, 'Ana Cruz')).toContainText('inactive', { ignoreCase: true });
  });

  await test.step('sorts the list', async () => {
    await tap(office, 'Name');

    await expect(office.getByRole('row').nth(1)).toContainText('Zoë Martín');
  });

  await test.step('searches it', async () => {
    await office.getByLabel('Search employees').fill('zoe');

    await expect(office.getByText('1 employee', { exact: true })).toBeVisible();
  });
});
