import { MAX_IMPORT_BYTES } from '@triplicate/domain/lists/import/sheet';
import { describe, expect, it, onTestFinished } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { importFile, previewFile, priceListCsv, uploadOf } from '../../../dev/fixtures/imports.ts';
import { testServer } from '../../testing/server.ts';
import { ROWS_PER_BATCH } from './import.ts';

const server = await testServer();

const PRICES = 'Code,Name,Unit,Price,Per\n0071,Conduit,ft,88.40,C\n0072,Box,ea,2.45,E';

const onPhone = async (user, kind) => (await user.pull()).recordsOf(kind);

async function refusalOf(user, content, options = {}) {
  const response = await user.request('POST', '/api/imports/materials', uploadOf(content, options));
  return { status: response.status, ...(await response.json()) };
}

describe('a preview', () => {
  it('sorts the rows by what they would do', async () => {
    const { manager } = await staffedCompany(server);
    await importFile(manager, 'materials', PRICES);
    const file = 'Code,Name,Price\n0071,Conduit,91\n0072,Box,2.45\n0073,Tape,1\n0074,Gear,call';

    expect(await previewFile(manager, 'materials', file)).toMatchObject({
      updated: { first: [{ row: 2, before: { unitPrice: '88.4' }, values: { unitPrice: '91' } }] },
      unchanged: 1,
      added: { first: [{ row: 4 }] },
      problems: { first: [{ row: 5 }] },
    });
  });

  it('writes nothing', async () => {
    const { manager } = await staffedCompany(server);
    const { next } = await manager.pull();

    await previewFile(manager, 'employees', 'Name,Trade\nAna Cruz,Welder');

    expect((await manager.pull(next)).rows).toEqual([]);
  });
});

describe('an import', () => {
  it('reaches phones', async () => {
    const { manager, foreman } = await staffedCompany(server);

    await importFile(manager, 'materials', PRICES);

    expect(await onPhone(foreman, 'material')).toContainEqual(
      expect.objectContaining({ code: '0071', unit: 'ft', unitPrice: '88.4', per: 100 }),
    );
  });

  it('adds nothing the second time', async () => {
    const { manager } = await staffedCompany(server);
    await importFile(manager, 'materials', PRICES);

    const outcome = await importFile(manager, 'materials', PRICES);

    expect(outcome).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  });

  it('adds each row once when it runs twice at the same time', async () => {
    const { manager, admin } = await staffedCompany(server);

    await Promise.all([manager, admin].map((user) => importFile(user, 'materials', PRICES)));

    expect(await onPhone(manager, 'material')).toHaveLength(2);
  });

  it('sends phones only the rows that it changed', async () => {
    const { manager, foreman } = await staffedCompany(server);
    await importFile(manager, 'materials', PRICES);
    const { next } = await foreman.pull();

    await importFile(manager, 'materials', PRICES.replace('2.45', '2.60'));

    expect((await foreman.pull(next)).recordsOf('material')).toMatchObject([{ unitPrice: '2.6' }]);
  });

  it('reports its progress', async () => {
    const { manager } = await staffedCompany(server);
    const total = ROWS_PER_BATCH + 1;

    const { progress } = await importFile(manager, 'materials', priceListCsv(total));

    expect(progress).toMatchObject([{ saved: ROWS_PER_BATCH, total }, { saved: total }]);
  });

  it('leaves nothing behind when its last row can’t be stored', async () => {
    const { manager } = await staffedCompany(server);
    const alter = (change) => server.services.pool.query(`alter table materials ${change}`);
    await alter(`add constraint fault check (code <> 'LAST')`);
    onTestFinished(() => alter('drop constraint fault'));
    const file = `${priceListCsv(ROWS_PER_BATCH)}\nLAST,Tape,ea,1,E`;

    await expect(importFile(manager, 'materials', file)).rejects.toThrow('Nothing was imported');

    expect(await onPhone(manager, 'material')).toEqual([]);
  });

  it('leaves out problem rows when told to', async () => {
    const { manager } = await staffedCompany(server);
    const file = `${PRICES}\n0073,Gear,ea,call,E`;

    const outcome = await importFile(manager, 'materials', file, { leaveOutProblems: true });

    expect(outcome).toMatchObject({ added: 2, leftOut: 1 });
  });

  it('into a project overrides the company’s prices there', async () => {
    const { manager, project } = await staffedCompany(server);
    await importFile(manager, 'materials', PRICES);

    await importFile(manager, 'materials', 'Name,Price\nConduit,80', { projectId: project.id });

    expect((await manager.get(`/api/lists/materials?projectId=${project.id}`)).rows).toMatchObject([
      { code: '0071', unit: 'ft', unitPrice: '80', per: 100, overridden: { unitPrice: '88.4' } },
    ]);
  });
});

describe('an import of employees', () => {
  it('adds an unknown trade once, with no rates', async () => {
    const { manager } = await staffedCompany(server);

    await importFile(manager, 'employees', 'Name,Trade\nAna Cruz,Welder\nSam Lee,welder');

    expect(await onPhone(manager, 'trade')).toMatchObject([
      { name: 'Welder', regularRate: null, overtimeRate: null },
    ]);
  });

  it('uses a known trade, however it is capitalised', async () => {
    const { manager } = await staffedCompany(server);
    await importFile(manager, 'trades', 'Trade,Regular,Overtime\nWelder,60,90');
    const [welder] = await onPhone(manager, 'trade');

    await importFile(manager, 'employees', 'Name,Trade\nAna Cruz,WELDER');

    expect(await onPhone(manager, 'employee')).toMatchObject([{ tradeId: welder.id }]);
  });

  it('does not copy a company employee into a project', async () => {
    const { manager, project } = await staffedCompany(server);
    const file = 'Employee number,Name\n009,Ana Cruz';
    await importFile(manager, 'employees', file);

    const preview = await previewFile(manager, 'employees', file, { projectId: project.id });

    expect(preview).toMatchObject({ added: { count: 0 }, problems: { count: 1 } });
  });
});

describe('an import is refused', () => {
  it.each([
    ['with a problem row', 'Name,Price\nTape,1\nGear,call', 'because of row 3'],
    ['with numbers that read two ways', 'Name,Price\nPanel,1.284', 'Say how “1.284”'],
    ['with no column of names', 'Goods,Price\nTape,1', 'Choose the column'],
    ['for a PDF', '%PDF-1.7', 'not a spreadsheet'],
  ])('%s', async (_, file, message) => {
    const { manager } = await staffedCompany(server);

    expect(await refusalOf(manager, file)).toEqual({
      status: 422,
      message: expect.stringContaining(message),
    });
  });

  it('past 20 MB', async () => {
    const { manager } = await staffedCompany(server);

    expect(await refusalOf(manager, Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'))).toEqual({
      status: 413,
      message: expect.stringContaining('20 MB'),
    });
  });
});
