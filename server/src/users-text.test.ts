import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { busyProject } from '../../dev/fixtures/busy-project.ts';
import { pagesOfPdf } from '../../dev/fixtures/documents.ts';
import { hostile, MARKUP } from '../../dev/fixtures/hostile-text.ts';
import { receiptChange } from '../../dev/fixtures/purchasing.ts';
import { newInvitation } from '../../dev/fixtures/setup.ts';
import { withRecords } from '../testing/access-table.ts';
import { testServer } from '../testing/server.ts';
import { mails } from './mail/tables.ts';
import { composers } from './mail/topics.ts';

const PDFS = [
  '/api/forms/{form}/pdf',
  '/api/timecards/{timecard}/pdf',
  '/api/tickets/{ticket}/pdf',
  '/api/change-orders/{changeOrder}/pdf',
  '/api/purchase-orders/{order}/pdf',
];
const SPREADSHEETS = [
  '/api/forms/export?templateId={template}&',
  '/api/lists/employees/export?projectId={project}&',
  '/api/lists/trades/export?projectId={project}&',
  '/api/lists/materials/export?projectId={project}&',
  '/api/payroll/exports/{payrollExport}?',
  '/api/change-orders/export?',
  '/api/purchase-orders/export?',
];
const ONE_PLAIN_FILE_NAME = /^attachment; filename\*=UTF-8''[\w%.!~-]+$/;

const server = await testServer();
const { admin, manager, foreman, project, make } = await busyProject(server, hostile);

const download = async (address) => admin.request('GET', await withRecords(address, make));

async function causeEveryEmail() {
  const post = async (address, body) => manager.post(await withRecords(address, make), body);
  const reason = hostile('A mistake');

  await admin.post('/auth/code', { email: admin.email });
  await admin.post('/api/people', newInvitation({ name: hostile('Sam') }));

  await make.approval();
  await post('/api/approvals/{approval}/decision', { decision: 'rejected', reason });
  await post('/api/forms/{form}/void', { reason });
  await manager.put(`/api/rfis/${await make.rfi()}/answer`, { text: reason, answeredBy: reason });
  await post('/api/timecards/{timecard}/reject', { round: 1, reason });
  await post('/api/timecards/{timecard}/void', { round: 1, reason });
  await post('/api/tickets/{ticket}/void', { reason });

  await make.formToSign();
  await make.usedLink();
  await make.changeOrderSignature();

  const order = { id: await make.order(), projectId: project.id };
  await post('/api/material-requests/{request}/cancel', { reason });
  await post('/api/purchase-orders/{order}/email');
  await post(`/api/purchase-orders/${order.id}/email`);
  await post(`/api/purchase-orders/${order.id}/void`, { reason });
  await foreman.send(receiptChange(order, ['1']));
}

await causeEveryEmail();
await server.deliverMail();

describe('emails', () => {
  const { emails } = server.inbox;

  it('of every topic are among those tested', async () => {
    const rows = await server.services.db.select().from(mails);
    const sent = rows.filter(({ sentAt }) => sentAt).map(({ topic }) => topic);

    expect(new Set(sent)).toEqual(new Set(Object.keys(composers)));
  });

  it('show markup as text', () => {
    const html = emails.map((email) => email.html).join();

    expect(html).toContain('&lt;img src=x id=planted&gt;');
    expect(html).not.toContain('<img');
  });

  it('keep a line break in a subject from starting a header', () => {
    const [email] = server.inbox.sentTo(foreman.email).filter(({ text }) => /^Timecard/.test(text));

    expect(email.subject).toMatch(/Harbor View Bcc: eve@example\.test$/);
  });

  it('go to nobody whom a text names', () => {
    expect(server.inbox.sentTo('eve@example.test')).toEqual([]);
  });

  it('name their attachments in plain words', () => {
    const names = emails.flatMap(({ attachments }) => attachments.map((file) => file.filename));

    expect(names.join('/')).toMatch(/^([\w -]+\.pdf\/?)+$/);
  });
});

describe.for(PDFS)('the PDF at %s', async (address) => {
  const answer = await download(address);
  const pages = await pagesOfPdf(await answer.bytes());

  it('prints markup as text', () => {
    expect(pages.join(' ').replace(/\s+/g, ' ')).toContain(MARKUP);
  });

  it('has one plain file name', () => {
    expect(answer.headers.get('content-disposition')).toMatch(ONE_PLAIN_FILE_NAME);
  });
});

describe.for(SPREADSHEETS)('the spreadsheet at %s', async (address) => {
  const answer = await download(`${address}format=csv`);
  const cells = Papa.parse(await answer.text()).data.flat();

  it('keeps a text whole in one cell of a CSV', () => {
    expect(cells).toContainEqual(expect.stringMatching(/^'=1\+2",<img.*\r\nBcc: \S+$/));
  });

  it('starts no cell of a CSV as a formula', () => {
    expect(cells.filter((cell) => cell.startsWith('='))).toEqual([]);
  });

  it('has no formula in an xlsx', async () => {
    const parts = unzipSync(await (await download(`${address}format=xlsx`)).bytes());
    const xml = Object.values(parts).map((part) => strFromU8(part));

    expect(xml.join()).toContain('&lt;img src=x');
    expect(xml.join()).not.toMatch(/<f[ >]/);
  });

  it('has one plain file name', () => {
    expect(answer.headers.get('content-disposition')).toMatch(ONE_PLAIN_FILE_NAME);
  });
});
