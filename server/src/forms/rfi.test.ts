import { dateIn } from '@triplicate/domain/values/dates';
import { describe, expect, it } from 'vitest';
import { approvingCompany, rfiChange, sendForm } from '../../../dev/fixtures/approvals.ts';
import { deliveredTo } from '../../testing/mail.ts';
import { testServer } from '../../testing/server.ts';

const ANSWER = { text: 'Move the duct 300 mm east.', answeredBy: 'Lena Ortiz, architect' };

const server = await testServer();

const answerAs = (user, form, answer = ANSWER) =>
  user.request('PUT', `/api/rfis/${form.id}/answer`, answer);

async function askingCompany() {
  const setUp = await approvingCompany(server);
  const ask = (answers, routing) =>
    sendForm(setUp.foreman, rfiChange(setUp.project.id, answers), routing);

  return { ...setUp, ask };
}

describe('an RFI’s answer', () => {
  it('reaches the author’s phone', async () => {
    const { foreman, manager, ask } = await askingCompany();
    const rfi = await ask();
    const { next } = await foreman.pull();

    await answerAs(manager, rfi);

    expect((await foreman.pull(next)).recordsOf('form')).toMatchObject([{ rfiAnswer: ANSWER }]);
  });

  it('is emailed to the author once, however often it is saved', async () => {
    const { foreman, manager, ask } = await askingCompany();
    const rfi = await ask();

    await answerAs(manager, rfi);
    await answerAs(manager, rfi);

    expect(await deliveredTo(server, foreman.email, /was answered/)).toMatchObject([
      { text: expect.stringContaining(ANSWER.text) },
    ]);
  });

  it('stays in the history when it is corrected', async () => {
    const { manager, ask } = await askingCompany();
    const rfi = await ask();
    await answerAs(manager, rfi);

    await answerAs(manager, rfi, { ...ANSWER, text: 'Move it west.' });

    expect((await manager.get(`/api/history?recordId=${rfi.id}`)).rows).toMatchObject([
      { detail: expect.stringContaining('west') },
      { detail: expect.stringContaining('east') },
      { action: 'submitted' },
    ]);
  });

  it('must say who gave it', async () => {
    const { manager, ask } = await askingCompany();

    expect((await answerAs(manager, await ask(), { ...ANSWER, answeredBy: '' })).status).toBe(422);
  });

  it('waits for the RFI’s approval', async () => {
    const { manager, ask } = await askingCompany();

    expect((await answerAs(manager, await ask({}, { approverIds: [manager.id] }))).status).toBe(
      409,
    );
  });

  it('is refused for any other kind of form', async () => {
    const { manager, submit } = await askingCompany();

    expect((await answerAs(manager, await submit())).status).toBe(409);
  });
});

describe('the RFI log', () => {
  async function oneOfEach() {
    const setUp = await askingCompany();
    const { ask, submit, manager } = setUp;

    await submit();
    await answerAs(manager, await ask({ subject: 'Settled', neededBy: '2020-01-01' }));
    await ask({ subject: 'Late', neededBy: '2020-01-01' });
    await ask({ subject: 'No hurry' });
    return setUp;
  }

  it('tells open, overdue and answered apart', async () => {
    const { manager } = await oneOfEach();

    expect((await manager.get('/api/rfis')).rows).toMatchObject([
      { summary: 'No hurry', state: 'open' },
      { summary: 'Late', state: 'overdue', neededBy: '2020-01-01' },
      { summary: 'Settled', state: 'answered' },
    ]);
  });

  it('filters by state', async () => {
    const { manager } = await oneOfEach();

    expect((await manager.get('/api/rfis?state=overdue')).rows).toMatchObject([
      { summary: 'Late' },
    ]);
  });

  it('leaves a voided RFI out of its counts', async () => {
    const { manager, ask } = await oneOfEach();
    await manager.post(`/api/forms/${(await ask()).id}/void`, { reason: 'Asked twice' });

    expect(await manager.get('/api/rfis/counts')).toEqual([
      { state: 'open', total: 1 },
      { state: 'overdue', total: 1 },
      { state: 'answered', total: 1 },
    ]);
  });

  it('goes by the company’s calendar', async () => {
    const { company, manager, ask } = await askingCompany();
    await ask({ neededBy: dateIn('Pacific/Pago_Pago', new Date()) });

    async function stateIn(timeZone) {
      await company.change({ timeZone });
      return (await manager.get('/api/rfis')).rows[0].state;
    }

    expect(await stateIn('Pacific/Pago_Pago')).toBe('open');
    expect(await stateIn('Pacific/Kiritimati')).toBe('overdue');
  });
});
