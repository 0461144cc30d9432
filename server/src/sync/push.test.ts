import { describe, expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { testServer } from '../../testing/server.ts';

const MINUTE = 60_000;
const YEAR = 365 * 24 * 60 * MINUTE;

const server = await testServer();
const fromNow = (milliseconds) => new Date(Date.now() + milliseconds);

describe('five identical pushes at once', () => {
  async function pushFiveTimes() {
    const { foreman, manager, project } = await staffedCompany(server);
    const change = dailyReportChange(project.id);
    const answers = await Promise.all(Array.from({ length: 5 }, () => foreman.push([change])));

    return { manager, results: answers.flat() };
  }

  it('are all accepted', async () => {
    const { results } = await pushFiveTimes();

    expect(results.map((result) => result.status)).toEqual([200, 200, 200, 200, 200]);
  });

  it('make one record', async () => {
    const { manager } = await pushFiveTimes();

    expect((await manager.get('/api/forms')).rows).toMatchObject([{ number: 1 }]);
  });

  it('send one email', async () => {
    const { manager } = await pushFiveTimes();

    await server.deliverMail();

    expect(server.inbox.sentTo(manager.email)).toHaveLength(1);
  });
});

it('accepts a replay from someone who has since left the project', async () => {
  const { company, foreman, project } = await staffedCompany(server);
  const change = dailyReportChange(project.id);
  await foreman.send(change);

  await company.leave(foreman.id, project.id);

  expect(await foreman.push([change])).toMatchObject([{ status: 200, record: null }]);
});

it('stores a batch in which pasted text holds a NUL or half an emoji', async () => {
  const { foreman, project } = await staffedCompany(server);
  const texts = ['Level\0 2', 'Done \uD83D', 'Plain'];

  const results = await foreman.push(texts.map((work) => dailyReportChange(project.id, { work })));

  expect(results.map((result) => result.record.values.work)).toEqual(['Level 2', 'Done', 'Plain']);
});

it('refuses a malformed change without its neighbour', async () => {
  const { foreman, project } = await staffedCompany(server);
  const malformed = dailyReportChange(project.id, {}, { recordId: 'not-an-id' });

  const results = await foreman.push([malformed, dailyReportChange(project.id)]);

  expect(results.map((result) => result.status)).toEqual([422, 200]);
});

it('refuses a change to someone else’s draft', async () => {
  const { foreman, manager, project } = await staffedCompany(server);
  const draft = await foreman.send(dailyReportChange(project.id, {}, { intent: 'save' }));

  const results = await manager.push([dailyReportChange(project.id, {}, { recordId: draft.id })]);

  expect(results).toMatchObject([{ status: 403, record: null }]);
});

describe('a draft on two devices', () => {
  async function twoDevices() {
    const { company, foreman: phone, project } = await staffedCompany(server);
    const recordId = crypto.randomUUID();

    const edit = (work, at, intent = 'save') =>
      dailyReportChange(project.id, { work }, { recordId, intent, updatedAt: at.toISOString() });

    return { phone, tablet: await company.signIn(phone), edit };
  }

  it('keeps the later edit when the earlier one arrives last', async () => {
    const { phone, tablet, edit } = await twoDevices();
    await tablet.send(edit('Later', fromNow(-MINUTE)));

    const [result] = await phone.push([edit('Earlier', fromNow(-5 * MINUTE))]);

    expect(result).toMatchObject({ status: 409, record: { values: { work: 'Later' } } });
  });

  it('gives no advantage to a clock that runs a year ahead', async () => {
    const { phone, tablet, edit } = await twoDevices();
    await tablet.send(edit('Later', fromNow(-MINUTE)));

    const [result] = await phone.push([edit('Earlier', fromNow(YEAR - 5 * MINUTE))], fromNow(YEAR));

    expect(result.record.values.work).toBe('Later');
  });

  it('keeps a device’s later edit over its own delayed one', async () => {
    const { phone, edit } = await twoDevices();
    const delayed = edit('First', fromNow(0));
    await phone.send(edit('Second', fromNow(-YEAR)));

    const [result] = await phone.push([delayed]);

    expect(result.record.values.work).toBe('Second');
  });

  it.each(['save', 'delete'])('lets an earlier submit beat a later %s', async (intent) => {
    const { phone, tablet, edit } = await twoDevices();
    await tablet.send(edit('Draft', fromNow(0), intent));

    const form = await phone.send(edit('Final', fromNow(-5 * MINUTE), 'submit'));

    expect(form).toMatchObject({ status: 'submitted', values: { work: 'Final' } });
  });

  it('stays deleted when the other device edits it afterwards', async () => {
    const { phone, tablet, edit } = await twoDevices();
    await tablet.send(edit('', fromNow(-MINUTE), 'delete'));

    expect(await phone.push([edit('Edited', fromNow(0))])).toMatchObject([
      { status: 409, record: null },
    ]);
  });
});

it.each(['save', 'submit'])('answers a %s with the copy that a pull would give', async (intent) => {
  const { foreman, project } = await staffedCompany(server);

  const copy = await foreman.send(dailyReportChange(project.id, {}, { intent }));

  expect((await foreman.pull()).recordsOf('form')).toEqual([copy]);
});
