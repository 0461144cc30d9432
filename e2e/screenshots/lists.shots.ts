import { seedDemo } from '../../dev/demo/seed.ts';
import { importFile, priceListCsv } from '../../dev/fixtures/imports.ts';
import { chooseFile, csvUpload } from '../support/lists.ts';
import { shoot } from '../support/shoot.ts';
import { test } from '../support/test.ts';

const QUOTE = csvUpload('Harbor Supply, January.csv', [
  'Harbor Supply;;;;',
  'Part #;Description;UOM;Net price;Per',
  ';Conduit;;;',
  '00418;"EMT conduit, 1""";ft;149;C',
  '00450;"Rigid conduit, 2""";ft;1.120;C',
  ';Gear;;;',
  '04500;Transformer, 45 kVA;ea;2.150;E',
  '04510;Switchboard;ea;call us;E',
]);

test('lists', async ({ server, openOffice }) => {
  const { manager, clinic } = await seedDemo(server);
  await importFile(
    manager,
    'trades',
    'Trade,Regular,OT\nForeman,121,168\nLow-voltage technician,77,',
    {
      projectId: clinic.id,
    },
  );
  const office = await openOffice(manager.email);

  async function open(path: string, text: string) {
    await office.goto(path);
    await office.getByText(text).first().waitFor();
  }

  for (const kind of ['employees', 'trades', 'materials']) {
    await office.goto(`/lists/${kind}`);
    await office.getByRole('table').waitFor();
    await shoot(office, `office/lists-${kind}`);
    await office.getByRole('button', { name: /^Edit/ }).first().click();
    await shoot(office, `office/lists-${kind}-edit`);
  }

  await open(`/lists/trades?project=${clinic.id}`, 'Low-voltage');
  await shoot(office, 'office/lists-project');
  await open(`/lists/materials?project=${clinic.id}`, 'No materials of its own');
  await shoot(office, 'office/lists-empty');
  await office.getByRole('button', { name: 'Add material' }).click();
  await office.getByLabel('Company material to override').fill('emt');
  await office.getByRole('option', { name: /EMT coupling/ }).waitFor();
  await shoot(office, 'office/lists-override');

  await open('/lists/materials/import', 'Drop a spreadsheet here');
  await shoot(office, 'office/lists-import');
  await office.getByLabel('Choose a file').setInputFiles(csvUpload('quote.pdf', ['%PDF-1.7']));
  await office.getByRole('alert').waitFor();
  await shoot(office, 'office/lists-import-refused');
  await chooseFile(office, QUOTE);
  await shoot(office, 'office/lists-import-question');
  await office.getByRole('radio', { name: /follow a comma/ }).check();
  await office.getByText('Transformer').waitFor();
  await office.keyboard.press('End');
  await office.getByText('Transformer').scrollIntoViewIfNeeded();
  await shoot(office, 'office/lists-import-preview');

  await chooseFile(office, csvUpload('Catalogue.csv', [priceListCsv(60_000)]));
  await office.getByRole('button', { name: 'Import 60,000 rows' }).click();
  await office.getByText(/^Saving/).waitFor();
  await office.screenshot({ path: 'screenshots/office/lists-import-progress.light.png' });
});
