import * as limits from '@triplicate/domain/limits';
import { fitsInRecord, RECORD_TOO_LARGE } from '@triplicate/domain/sync/protocol';
import { labourLine, unlistedLine } from '@triplicate/domain/tickets/lines';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { clientOf } from '../../dev/fixtures/client.ts';
import { staffedCompany } from '../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../dev/fixtures/forms.ts';
import { previewFile } from '../../dev/fixtures/imports.ts';
import { newEmployee } from '../../dev/fixtures/lists.ts';
import { uploadSignature } from '../../dev/fixtures/pictures.ts';
import * as purchasing from '../../dev/fixtures/purchasing.ts';
import { newInvitation, newProject } from '../../dev/fixtures/setup.ts';
import { ticketChange, ticketContent } from '../../dev/fixtures/tickets.ts';
import { timecardChange, working } from '../../dev/fixtures/timecards.ts';
import { testServer } from '../testing/server.ts';
import { HOURLY_LIMITS } from './auth/rate-limits.ts';
import { countRequest, REQUESTS_A_MINUTE } from './auth/request-rates.ts';
import { rateLimits } from './auth/tables.ts';

const { MAX_LINES } = limits;

const server = await testServer();
const { company, project, admin, manager, foreman } = await staffedCompany(server);

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const report = (answers) => dailyReportChange(project.id, answers, { intent: 'save' });
const ticketOf = (lineCount, labour = []) =>
  ticketChange(
    project.id,
    ticketContent({ labour, materials: times(lineCount, () => unlistedLine('Anchor', '1')) }),
  );

describe('a request is refused, with the reason, for', () => {
  it('its bytes', async () => {
    const change = report({ work: 'x'.repeat(limits.MAX_REQUEST_BYTES) });

    await expect(foreman.push([change])).rejects.toThrow(/413.*The limit is 4 MB/);
  });

  it('its bytes, when it doesn’t state its length', async () => {
    const answer = await fetch(`${server.url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: new Blob([Buffer.alloc(limits.MAX_REQUEST_BYTES + 1)]).stream(),
      duplex: 'half',
    });

    expect(await answer.json()).toEqual({ message: 'This is too large. The limit is 4 MB.' });
  });

  it('a million wrong values', async () => {
    const body = newProject({ teamIds: times(1_000_000, () => 0) });

    await expect(admin.post('/api/projects', body)).rejects.toThrow(/422.*too much to send/);
  });

  it('the number of its changes', async () => {
    const changes = times(limits.MAX_CHANGES_PER_PUSH + 1, () => report());

    await expect(foreman.push(changes)).rejects.toThrow(/422.*at most 50 changes/);
  });

  it('the pixels of a small picture file', async () => {
    const create = { width: 5001, height: 5000, channels: 3, background: 'white' };
    const picture = await sharp({ create }).jpeg().toBuffer();

    await expect(foreman.upload(picture)).rejects.toThrow(/422.*more than 25 megapixels/);
  });

  it('a file of nothing but line breaks', async () => {
    const lineBreaks = '\n'.repeat(19_000_000);

    await expect(previewFile(admin, 'trades', lineBreaks)).rejects.toThrow(/413.*100,000 rows/);
  });
});

it.for([
  ['bytes', RECORD_TOO_LARGE, () => report({ work: 'x'.repeat(limits.MAX_RECORD_BYTES) })],
  ['values', RECORD_TOO_LARGE, () => report({ work: times(500_000, () => 0) })],
  [
    'nesting',
    RECORD_TOO_LARGE,
    () => report({ work: JSON.parse('['.repeat(99) + ']'.repeat(99)) }),
  ],
  ['text', 'Use at most 10000 characters', () => report({ work: 'x'.repeat(10_001) })],
  ['lines', 'Use at most 500 lines', () => ticketOf(MAX_LINES + 1)],
])('refuses only the record that is past the limit on %s', async ([, message, tooLarge]) => {
  expect(await foreman.push([tooLarge(), report()])).toMatchObject([
    { status: 422, message },
    { status: 200 },
  ]);
});

describe('the server stores the largest that a phone lets through:', async () => {
  const employees = times(MAX_LINES, (index) => newEmployee(`Employee ${index}`));
  await company.addLists({ employees });

  async function expectStored(...changes) {
    const results = await foreman.push(changes);

    expect(changes.every(({ content }) => fitsInRecord(content))).toBe(true);
    expect(results.map(({ message }) => message)).toEqual(changes.map(() => null));
  }

  it('a form of nothing but signatures', async () => {
    const signature = await uploadSignature(foreman, { signerName: 'A', signerRole: 'user' }, {});
    const crew = employees.slice(1).map(({ id, name }) => ({ employee: { id, name }, signature }));

    await expectStored(report(Object.fromEntries(times(5, (index) => [`crew${index}`, crew]))));
  });

  it('a timecard', async () => {
    const crew = employees.map((employee) => working(employee));

    await expectStored(timecardChange({ projectId: project.id, crew }));
  });

  it('a ticket', async () => {
    const labour = employees.map((employee) => labourLine(employee, null, '8'));

    await expectStored(ticketOf(MAX_LINES, labour));
  });

  it('a push with more lines than one statement has parameters for', async () => {
    await expectStored(...times(14, () => ticketOf(MAX_LINES)));
  });

  it('a material request', async () => {
    const lines = times(MAX_LINES, () => purchasing.unlistedGoods('Anchor'));

    await expectStored(purchasing.requestChange(project.id, { lines }));
  });

  it('a receipt', async () => {
    const supplier = await purchasing.addSupplier(manager);
    const lines = times(MAX_LINES, () => purchasing.orderLine());
    const draft = purchasing.newOrder(project.id, supplier.id, { lines });
    const order = await purchasing.issueOrder(manager, draft);

    await expectStored(purchasing.receiptChange(order, Array(MAX_LINES).fill('1')));
  });
});

describe('rates', () => {
  const useUp = (rate, key) =>
    Promise.all(times(REQUESTS_A_MINUTE[rate], () => countRequest(rate, key)));

  it('stop one user’s requests, and nobody else’s', async () => {
    const runaway = await company.addUser('Sam Whitaker', 'field');
    await useUp('perUser', runaway.email);

    const answers = [await runaway.request('GET', '/me'), await foreman.request('GET', '/me')];

    expect(answers.map(({ status }) => status)).toEqual([429, 200]);
  });

  it('stop a caller who tries signing link after signing link', async () => {
    await useUp('perLinkCaller', '127.0.0.1');

    await expect(clientOf(server.url).get(`/signing/${randomUUID()}`)).rejects.toThrow(
      /429.*Try again in a minute/,
    );
  });

  it('stop an admin’s invitations', async () => {
    await admin.post('/api/people', newInvitation());
    await server.services.db.update(rateLimits).set({ points: HOURLY_LIMITS.emailsPerUser });

    await expect(admin.post('/api/people', newInvitation())).rejects.toThrow(/429.*60 minutes/);
  });
});
