import { column, field } from '@triplicate/domain/templates/fields';
import { dailyReport } from '@triplicate/domain/templates/library';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange, newRows } from '../../../dev/fixtures/forms.ts';
import { storeSubmittedForms, storeTemplate } from '../../../dev/fixtures/stored-forms.ts';
import { testServer } from '../../testing/server.ts';
import { EXPORT_BATCH_SIZE } from './export.ts';

const server = await testServer();

function download(user, template, query = {}) {
  return user.request(
    'GET',
    `/api/forms/export?${new URLSearchParams({ templateId: template.id, ...query })}`,
  );
}

async function exportedRows(user, template, query) {
  const response = await download(user, template, query);
  return Papa.parse(await response.text(), { header: true, skipEmptyLines: true }).data;
}

async function formsOf(fields, answers) {
  const staffed = await staffedCompany(server);
  const template = await storeTemplate(staffed.company, fields);
  await storeSubmittedForms(staffed, template, answers);
  return { ...staffed, template };
}

it('says whose form each row is, in the company’s time', async () => {
  const { company, foreman, manager, project } = await staffedCompany(server);
  await company.change({ timeZone: 'America/Los_Angeles' });
  await foreman.send(dailyReportChange(project.id, {}, { updatedAt: '2026-01-06T07:30:00Z' }));

  expect(await exportedRows(manager, dailyReport)).toMatchObject([
    {
      'Project number': project.number,
      Project: 'Harbor View Clinic',
      'Form number': '1',
      Status: 'Submitted',
      'Submitted by': 'Dana Reyes',
      Submitted: '2026-01-05 23:30',
    },
  ]);
});

it.each([
  ['text', '=SUM(A1)', "'=SUM(A1)"],
  ['number', '-4', '-4'],
  ['date', '2027-01-07', '2027-01-07'],
  ['checkbox', true, 'Yes'],
  ['multipleChoice', ['Gloves', 'Boots'], 'Gloves; Boots'],
  ['employee', { id: crypto.randomUUID(), name: 'José Peña' }, 'José Peña'],
  ['photo', [{ takenAt: '', caption: 'Panel 2A' }, { takenAt: '' }], '2 photos\nPanel 2A'],
  [
    'signature',
    { signerName: 'Dana', signedAt: '2027-01-07T12:00:00Z' },
    expect.stringMatching(/^Dana, Jan 7, 2027/),
  ],
  [
    'rows',
    newRows({ step: 'Drill', hazard: 'Dust' }, { step: 'Pull' }),
    'Step: Drill; Hazard: Dust\nStep: Pull',
  ],
])('writes a %s in one cell', async (kind, answer, cell) => {
  const columns = [column('shortText', 'step', 'Step'), column('shortText', 'hazard', 'Hazard')];
  const { manager, template } = await formsOf(
    [field(kind, 'answer', 'Answer', { columns })],
    [{ answer }],
  );

  expect(await exportedRows(manager, template)).toMatchObject([{ Answer: cell }]);
});

it('lines up the answers of every version', async () => {
  const staffed = await formsOf(
    [field('text', 'work', 'Work'), field('text', 'crane', 'Crane')],
    [{ work: 'Old', crane: 'Idle' }],
  );
  const renamed = [field('text', 'work', 'Work done'), field('checkbox', 'swept', 'Swept')];
  const second = await storeTemplate(staffed.company, renamed, {
    id: staffed.template.id,
    version: 2,
  });
  await storeSubmittedForms(staffed, second, [{ work: 'New' }]);

  expect(await exportedRows(staffed.manager, second)).toMatchObject([
    { 'Work done': 'New', Swept: 'No', Crane: '' },
    { 'Work done': 'Old', Swept: '', Crane: 'Idle' },
  ]);
});

it('has each form once when a batch ends among forms of the same instant', async () => {
  const count = EXPORT_BATCH_SIZE + 5;
  const { manager, template } = await formsOf(
    [field('text', 'work', 'Work')],
    Array(count).fill({}),
  );

  const numbers = (await exportedRows(manager, template)).map((row) => Number(row['Form number']));

  expect(numbers.sort((one, other) => one - other)).toEqual(
    Array.from({ length: count }, (_, index) => index + 1),
  );
});

it('follows the list’s search', async () => {
  const { manager, template } = await formsOf(
    [field('text', 'work', 'Work')],
    [{ work: 'Tray' }, { work: 'Wire' }],
  );

  expect(await exportedRows(manager, template, { search: 'tray' })).toMatchObject([
    { Work: 'Tray' },
  ]);
});

it('writes an amount as a number in Excel', async () => {
  const { manager, template } = await formsOf(
    [field('currency', 'cost', 'Cost')],
    [{ cost: '12.5' }],
  );

  const response = await download(manager, template, { format: 'xlsx' });

  expect((await readSheet(Buffer.from(await response.arrayBuffer())))[1].at(-1)).toBe(12.5);
});
