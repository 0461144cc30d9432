import { format } from 'node:util';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { busyProject } from '../../dev/fixtures/busy-project.ts';
import { importFile } from '../../dev/fixtures/imports.ts';
import { testServer } from '../testing/server.ts';

const MARKER = 'zebrawood';

const server = await testServer();
const { pool, mailer } = server.services;
const firm = await busyProject(server, (plain) => `${plain} ${MARKER}`);
const { foreman, manager, changes, make } = firm;

/** Libraries print past our logger, so the console and both streams are heard too. */
beforeEach(() => {
  const hear = (...parts) => server.logged.push(format(...parts));

  for (const level of ['log', 'info', 'warn', 'error']) {
    vi.spyOn(console, level).mockImplementation(hear);
  }
  vi.spyOn(process.stdout, 'write').mockImplementation(hear);
  vi.spyOn(process.stderr, 'write').mockImplementation(hear);
});
afterEach(() => vi.restoreAllMocks());

/** PostgreSQL's error then quotes the row, and Drizzle's quotes every parameter. */
async function refuseWritesTo(table) {
  await pool.query(`alter table ${table} add constraint broken check (false) not valid`);
  onTestFinished(() => pool.query(`alter table ${table} drop constraint broken`));
}

async function refuseReadsOfForms() {
  await pool.query('alter table forms rename to broken');
  onTestFinished(() => pool.query('alter table broken rename to forms'));
}

function expectLoggedWithoutMarker(failure) {
  expect(server.logged.join()).toContain(failure);
  expect(server.logged.join()).not.toContain(MARKER);
}

it('logs no text of a form that could not be stored', async () => {
  await refuseWritesTo('forms');

  await foreman.push([await changes.form()]);

  expectLoggedWithoutMarker('A change could not be stored');
});

it('logs no text of a request that failed', async () => {
  const id = await make.form();
  await refuseWritesTo('forms');

  await manager.request('POST', `/api/forms/${id}/void`, { reason: MARKER });

  expectLoggedWithoutMarker('A request failed');
});

it('logs no words of a search that failed', async () => {
  await refuseReadsOfForms();

  await manager.request('GET', `/api/forms?search=${MARKER}`);

  expectLoggedWithoutMarker('A request failed');
});

it('logs no words of an export that failed after its download began', async () => {
  await refuseReadsOfForms();

  const download = manager.get(`/api/forms/export?templateId=${firm.template.id}&search=${MARKER}`);
  await Promise.allSettled([download]);

  expectLoggedWithoutMarker('An export failed');
});

it('logs no rows of an import that failed', async () => {
  await refuseWritesTo('trades');

  await Promise.allSettled([importFile(manager, 'trades', `Name,Rate\n${MARKER},50`)]);

  expectLoggedWithoutMarker('An import failed');
});

it('logs no text of an email that the mail server refused and quoted', async () => {
  vi.spyOn(mailer, 'send').mockImplementation(({ text }) => Promise.reject(new Error(text)));
  await make.form();

  await server.deliverMail();

  expectLoggedWithoutMarker('An email was not sent');
});

it('logs nothing of a body that is not JSON', async () => {
  const headers = { authorization: `Bearer ${foreman.token}`, 'content-type': 'application/json' };

  await fetch(`${server.url}/sync/push`, { method: 'POST', headers, body: MARKER });

  expect(server.logged).toEqual([]);
});
