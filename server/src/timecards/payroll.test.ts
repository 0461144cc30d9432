import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import {
  absent,
  approveTimecards,
  crewedCompany,
  exportPayroll,
  rejectTimecard,
  sendTimecard,
  voidTimecard,
  WORK_DAY,
  working,
} from '../../../dev/fixtures/timecards.ts';
import { testServer } from '../../testing/server.ts';

const PREVIEW = `/api/payroll/preview?from=${WORK_DAY}&to=${WORK_DAY}`;

const server = await testServer();

/** José's day is approved. */
async function setUp() {
  const crewed = await crewedCompany(server);
  const { foreman, manager, project, jose, marcus } = crewed;
  const send = (crew, date) => sendTimecard(foreman, { projectId: project.id, crew, date });

  async function approve(crew, date) {
    const card = await send(crew, date);
    await approveTimecards(manager, [card]);
    return card;
  }

  const card = await approve([working(jose, { otHours: '1.5' }), absent(marcus)]);
  return { ...crewed, send, approve, card };
}

const linesOf = async (response) => (await response.text()).trim().split('\r\n');
const namesIn = async (response) =>
  (await linesOf(response)).slice(1).map((line) => line.split(',')[1]);

async function lastExportPath(user) {
  const { exports } = await user.get(PREVIEW);
  return `/api/payroll/exports/${exports[0].id}`;
}

it('exports approved hours as CSV', async () => {
  const { manager, project } = await setUp();

  expect(await linesOf(await exportPayroll(manager))).toEqual([
    'Employee number,Name,Date,Project number,Cost code,Trade,Regular,Overtime',
    `007,José Peña,2027-01-07,${project.number},26-100,Electrician,8,1.5`,
  ]);
});

it('exports hours as numbers and codes as text in an xlsx', async () => {
  const { manager, project } = await setUp();

  const response = await exportPayroll(manager, { format: 'xlsx' });
  const [, row] = await readSheet(Buffer.from(await response.arrayBuffer()));

  expect(row).toEqual([
    '007',
    'José Peña',
    WORK_DAY,
    project.number,
    '26-100',
    'Electrician',
    8,
    1.5,
  ]);
});

it('keeps a cost code from running as a formula', async () => {
  const { manager, approve, irina } = await setUp();
  await approve([working(irina, { costCode: '=1+1' })]);

  expect(await (await exportPayroll(manager)).text()).toContain(",'=1+1,");
});

it('leaves out hours that are not approved', async () => {
  const { manager, send, irina } = await setUp();
  await send([working(irina)]);

  expect(await namesIn(await exportPayroll(manager))).toEqual(['José Peña']);
});

it('takes the first and last day of the period, and none beyond', async () => {
  const { manager, approve, irina, marcus } = await setUp();
  await approve([working(irina)], '2027-01-08');
  await approve([working(marcus)], '2027-01-09');

  const file = await exportPayroll(manager, { to: '2027-01-08' });

  expect(await namesIn(file)).toEqual(['José Peña', 'Irina Volkova']);
});

it('counts submitted and rejected hours as not yet approved', async () => {
  const { manager, send, irina, marcus } = await setUp();
  await send([working(irina, { otHours: '2' })]);
  await rejectTimecard(manager, await send([working(marcus)]));

  expect((await manager.get(PREVIEW)).notApproved).toEqual({
    cards: 2,
    regHours: '16',
    otHours: '2',
  });
});

it('says which hours were exported before', async () => {
  const { manager, approve, irina } = await setUp();
  await exportPayroll(manager);
  await approve([working(irina)]);

  expect(await manager.get(PREVIEW)).toMatchObject({
    ready: { cards: 1, regHours: '8', otHours: '0' },
    exported: { cards: 1, regHours: '8', otHours: '1.5' },
    exports: [{ exporterName: 'Omar Haddad', from: WORK_DAY, to: WORK_DAY, otHours: '1.5' }],
  });
});

it.each([
  [undefined, ['Irina Volkova']],
  [true, ['Irina Volkova', 'José Peña']],
])('with includeExported %s, a second export holds %j', async (includeExported, names) => {
  const { manager, approve, irina } = await setUp();
  await exportPayroll(manager);
  await approve([working(irina)]);

  expect(await namesIn(await exportPayroll(manager, { includeExported }))).toEqual(names);
});

it('gives the hours to only one of two people who export in the same instant', async () => {
  const { manager, admin } = await setUp();

  const outcomes = await Promise.allSettled([exportPayroll(manager), exportPayroll(admin)]);

  expect(outcomes.map((outcome) => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
});

it('gives the same file when an export is downloaded again', async () => {
  const { manager, approve, irina } = await setUp();
  const first = await linesOf(await exportPayroll(manager));
  await approve([working(irina)]);

  const again = await manager.request('GET', await lastExportPath(manager));

  expect(await linesOf(again)).toEqual(first);
});

it('points out a card that was voided after its export', async () => {
  const { manager, card } = await setUp();
  await exportPayroll(manager);

  await voidTimecard(manager, card);

  expect((await manager.get(PREVIEW)).voidedSinceExport).toMatchObject([{ id: card.id }]);
});

it('gives an office user only their own projects of someone else’s export', async () => {
  const { company, admin, manager, irina } = await setUp();
  const other = await company.addProject();
  const card = await sendTimecard(admin, { projectId: other.id, crew: [working(irina)] });
  await approveTimecards(admin, [card]);
  await exportPayroll(admin);

  const file = await manager.request('GET', await lastExportPath(admin));

  expect(await namesIn(file)).toEqual(['José Peña']);
});

it('refuses a period that ends before it starts', async () => {
  const { manager } = await setUp();

  await expect(exportPayroll(manager, { to: '2027-01-01' })).rejects.toThrow(/422.*last day/);
});
