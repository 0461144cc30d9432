import { fieldKindLabels, fieldKinds } from '@triplicate/domain/templates/template';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { newEmployee, newMaterial } from '../dev/fixtures/lists.ts';
import { nextVersion, publish } from '../dev/fixtures/templates.ts';
import { fillIn, openSection } from './support/company.ts';
import { shown, sign, takePhoto, tap } from './support/phone.ts';
import { expect, test } from './support/test.ts';

const LABELS = {
  shortText: 'Location',
  text: 'Work to be done',
  number: 'Distance to fuel',
  currency: 'Permit fee',
  date: 'Valid on',
  time: 'Starts at',
  checkbox: 'Sprinklers working',
  choice: 'Method',
  multipleChoice: 'Precautions',
  employee: 'Fire watch',
  material: 'Consumable',
  photo: 'Work area',
  signature: 'Issued by',
  crewSignOn: 'Crew',
  rows: 'Gas readings',
  heading: 'Hot work',
};

const fieldsIn = (office) => office.getByRole('region', { name: 'Fields' });
const previewIn = (office) => office.getByRole('region', { name: 'Preview' });
const fieldCard = (office, name) => fieldsIn(office).getByRole('listitem', { name, exact: true });

async function hold(handle) {
  await handle.hover();
  await handle.page().mouse.down();
}

async function dropOn(target) {
  const { mouse } = target.page();
  const { x, y, width, height } = await target.boundingBox();

  await mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await mouse.up();
}

/** On the phone a row has to be held until it lifts, which it shows by growing. */
async function lift(row) {
  const widthNow = async () => (await row.boundingBox()).width;
  const atRest = await widthNow();

  // The list ignores a press that comes before it has measured its rows.
  await expect(async () => {
    await row.page().mouse.up();
    await hold(row);
    await expect.poll(widthNow, { timeout: 3000 }).toBeGreaterThan(atRest);
  }).toPass({ timeout: 20_000 });
}

async function openInBuilder({ server, openOffice }) {
  const { admin, manager } = await staffedCompany(server);
  const template = await publish(manager);
  const office = await openOffice(manager.email);
  await openSection(office, 'Templates');
  await office.getByRole('link', { name: template.name, exact: true }).click();
  await previewIn(office).waitFor();

  async function save() {
    await office.getByRole('button', { name: 'Save template' }).press('Enter');
    await expect(office).toHaveURL('/templates');
    return (await manager.get(`/api/templates/${template.id}`)).newest;
  }

  return { admin, template, office, save };
}

test('a template with every kind is built in the office, filled in on a phone and read back', async ({
  server,
  openOffice,
  openPhone,
}) => {
  const { company, foreman, manager } = await staffedCompany(server);
  await company.addLists({
    employees: [newEmployee('José Peña'), newEmployee('Mei Lin')],
    materials: [newMaterial('Welding rod')],
  });
  const office = await openOffice(manager.email);

  await test.step('the office builds it', async () => {
    await openSection(office, 'Templates');
    await office.getByRole('link', { name: 'New template' }).click();
    await fillIn(office, { Name: 'Hot work permit' });

    for (const kind of new Set(['heading', ...fieldKinds])) {
      await tap(office, fieldKindLabels[kind]);
      await fieldCard(office, fieldKindLabels[kind]).getByLabel('Label').first().fill(LABELS[kind]);
    }
    await fieldCard(office, 'Gas readings').getByLabel('Label').last().fill('Spot');
    await fieldCard(office, 'Location').getByLabel('Required').check();

    await expect(previewIn(office).getByText('Location *')).toBeVisible();
  });

  await test.step('a choice with no options is refused beside the field', async () => {
    await tap(office, 'Save template');
    await expect(fieldCard(office, 'Method').getByRole('alert')).toHaveText(
      'Add at least one option',
    );
    await expect(fieldCard(office, 'Method').getByLabel('Options')).toBeFocused();

    await fieldCard(office, 'Method').getByLabel('Options').fill('Welding\nGrinding');
    await fieldCard(office, 'Precautions').getByLabel('Options').fill('Blanket\nScreen\nHose');
    await tap(office, 'Save template');
    await expect(office).toHaveURL('/templates');
  });

  const phone = await openPhone(foreman.email);

  await test.step('the foreman fills in every kind', async () => {
    await tap(phone, /Harbor View Clinic/, /^Forms/, 'New', /Hot work permit/);
    await tap(phone, 'Add a row to Gas readings');
    await fillIn(phone, {
      Location: 'Roof, grid C',
      'Work to be done': 'Weld pipe supports',
      'Distance to fuel': '7,5',
      'Permit fee': '40',
      Spot: 'Vent stack',
    });
    await tap(phone, 'Valid on: Pick a date');
    await fillIn(phone, { 'Type the date': '2027-03-02' });
    await tap(phone, 'Done', 'Starts at: Pick a time');
    await fillIn(phone, { 'Type the time': '13:30' });
    await tap(phone, 'Done');
    await phone.getByRole('radio', { name: 'Grinding' }).click();
    for (const name of ['Sprinklers working', 'Blanket', 'Hose']) {
      await phone.getByRole('checkbox', { name }).click();
    }
    await tap(phone, 'Fire watch: Pick an employee', /Mei Lin/);
    await tap(phone, 'Consumable: Pick a material', /Welding rod/);
    await takePhoto(phone);

    await tap(phone, 'Add employees to Crew');
    await phone.getByRole('checkbox', { name: /José Peña/ }).click();
    await tap(phone, 'Add 1 employee', 'Sign as José Peña');
    await sign(phone);
    await tap(phone, 'Sign: Issued by');
    await sign(phone);
    await tap(phone, 'Submit');

    await expect(shown(phone, 'synced')).toBeVisible();
  });

  await test.step('the office reads it back', async () => {
    await openSection(office, 'Forms');
    await office.getByRole('link', { name: 'Hot work permit #1' }).click();
    const answers = office.getByRole('region', { name: 'Hot work', exact: true });

    await expect(answers.getByRole('definition')).toHaveText([
      'Roof, grid C',
      'Weld pipe supports',
      '7.5',
      '$40.00',
      'Tue, Mar 2, 2027',
      '1:30 PM',
      'Yes',
      'Grinding',
      'Blanket, Hose',
      'Mei Lin',
      'Welding rod',
      /.*/,
      /Dana Reyes/,
      /José Peña/,
      /Vent stack/,
    ]);
    await expect(answers.getByAltText('Photo 1')).toBeVisible();
  });
});

test('a field is dragged to another place', async ({ server, openOffice }) => {
  const { office, save } = await openInBuilder({ server, openOffice });

  await hold(office.getByRole('button', { name: 'Move Hour meter', exact: true }));
  await dropOn(fieldCard(office, 'Date'));
  await expect(previewIn(office)).toContainText(/Hour meter.*Date/);
  // dnd-kit swallows clicks until its own 50 ms timer, which fires before this one.
  await office.evaluate(() => new Promise((resolve) => setTimeout(resolve, 50)));

  expect((await save()).fields[0].key).toBe('hourMeter');
});

test('a field is moved by keyboard', async ({ server, openOffice }) => {
  const { office, save } = await openInBuilder({ server, openOffice });

  await office.getByRole('button', { name: 'Move Date', exact: true }).press('ArrowDown');
  await office.keyboard.press('ArrowDown');

  expect((await save()).fields[2].key).toBe('date');
});

test('a removed field is put back by Undo', async ({ server, openOffice }) => {
  const { office, template, save } = await openInBuilder({ server, openOffice });

  await tap(office, 'Remove Defects');
  await expect(previewIn(office)).not.toContainText('Defects');
  await tap(office, 'Undo');

  expect(await save()).toEqual(template);
});

test('leaving the builder with changes asks first', async ({ server, openOffice }) => {
  const { office, save } = await openInBuilder({ server, openOffice });
  await fillIn(office, { Name: 'Boom lift inspection' });

  await office.getByRole('link', { name: 'Activity' }).click();
  await tap(office, 'Cancel');

  expect((await save()).name).toBe('Boom lift inspection');
});

test('an edit outlives a colleague’s save', async ({ server, openOffice }) => {
  const { admin, template, office, save } = await openInBuilder({ server, openOffice });
  await fillIn(office, { Name: 'Mine' });
  await publish(admin, nextVersion(template, { name: 'Theirs' }));

  await tap(office, 'Save template');
  await expect(office.getByRole('alert')).toContainText('Version 2 was saved');

  expect(await save()).toMatchObject({ name: 'Mine', version: 3 });
});

test('an older version is brought back as the newest', async ({ server, openOffice }) => {
  const { admin, template, office, save } = await openInBuilder({ server, openOffice });
  await publish(admin, nextVersion(template, { name: 'A mistake' }));
  await office.reload();

  await office.getByLabel('Version').selectOption('1');
  await expect(previewIn(office)).toContainText(template.name);

  expect(await save()).toEqual({ ...template, version: 3 });
});

test('an admin changes a template on the phone', async ({ server, openPhone }) => {
  const { admin } = await staffedCompany(server);
  const { id } = await publish(admin);
  const phone = await openPhone(admin.email);
  await tap(phone, /Harbor View Clinic/, /^Forms/, 'New', 'Build or edit templates');

  await tap(phone, /Lift inspection/, 'Expand Hour meter');
  await fillIn(phone, { Label: 'Engine hours' });
  await tap(phone, 'Reorder');
  await lift(shown(phone, 'Engine hours'));
  await dropOn(shown(phone, 'Date'));
  await expect(phone.getByRole('button', { name: 'Move Date up' })).toBeVisible();
  await tap(phone, 'Done', 'Save');
  await expect(shown(phone, 'Start blank')).toBeVisible();

  const { newest } = await admin.get(`/api/templates/${id}`);
  expect(newest.fields[0]).toMatchObject({ key: 'hourMeter', label: 'Engine hours' });
});
