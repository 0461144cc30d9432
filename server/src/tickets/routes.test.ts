import { dateIn } from '@triplicate/domain/values/dates';
import { describe, expect, it } from 'vitest';
import { draftChangeOrder } from '../../../dev/fixtures/change-orders.ts';
import {
  sendTicket,
  signedOnSite,
  ticketChange,
  ticketingCompany,
  ticketNow,
} from '../../../dev/fixtures/tickets.ts';
import { deliveredTo } from '../../testing/mail.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

const daysAgo = (days) => dateIn('UTC', new Date(Date.now() - days * 24 * 3_600_000));
const voidTicket = (user, { id }, reason = 'Entered twice') =>
  user.post(`/api/tickets/${id}/void`, { reason });
const numbersIn = ({ rows }) => rows.map((row) => row.number);

describe('costs', () => {
  it('are nothing before the first ticket', async () => {
    const { manager } = await ticketingCompany(server);

    expect(await manager.get('/api/tickets/costs')).toMatchObject({
      overall: { total: '0.00' },
      projects: [],
      toDate: [],
    });
  });

  it('add up per project by status', async () => {
    const { manager, project, submit } = await ticketingCompany(server);
    await submit({ labour: [] }, { intent: 'save' });
    await submit({ materials: [] });
    await draftChangeOrder(manager, [await submit(), await submit()]);

    expect((await manager.get('/api/tickets/costs')).projects).toMatchObject([
      {
        projectId: project.id,
        open: { count: 1, amount: '32.50' },
        submitted: { count: 1, amount: '550.00' },
        priced: { count: 2, amount: '1165.00' },
        labour: '1650.00',
        material: '97.50',
        total: '1747.50',
      },
    ]);
  });

  it('build up by work date', async () => {
    const { manager, submit } = await ticketingCompany(server);
    await submit({ workDate: '2027-01-06' });
    await submit({ workDate: '2027-01-04' });

    expect((await manager.get('/api/tickets/costs')).toDate).toMatchObject([
      { date: '2027-01-04', labour: '550.00', material: '32.50' },
      { date: '2027-01-06', labour: '1100.00', material: '65.00' },
    ]);
  });

  it('group waiting tickets by age', async () => {
    const { foreman, manager, work, submit } = await ticketingCompany(server);
    await submit(await signedOnSite(foreman, work({ workDate: daysAgo(2) })));
    await submit({ workDate: daysAgo(10) });
    await draftChangeOrder(manager, [await submit({ workDate: daysAgo(45) })]);

    const { waiting } = await manager.get('/api/tickets/costs');

    expect(
      waiting.map(({ age, unsigned, unpriced }) => [age, unsigned.count, unpriced.count]),
    ).toEqual([
      ['Up to 7 days', 0, 1],
      ['8 to 14 days', 1, 1],
      ['15 to 30 days', 0, 0],
      ['Over 30 days', 1, 0],
    ]);
  });

  it('leave out a void ticket', async () => {
    const { manager, submit } = await ticketingCompany(server);
    await submit();

    await voidTicket(manager, await submit());

    expect((await manager.get('/api/tickets/costs')).overall.total).toBe('582.50');
  });

  it('leave out projects that the viewer is not on', async () => {
    const { company, admin, manager, work } = await ticketingCompany(server);
    await sendTicket(admin, (await company.addProject()).id, work());

    expect((await manager.get('/api/tickets/costs')).projects).toEqual([]);
  });
});

describe('the list', () => {
  it('pages through one day’s tickets without skipping any', async () => {
    const { foreman, manager, project, work, submit } = await ticketingCompany(server);
    await foreman.push(Array.from({ length: 50 }, () => ticketChange(project.id, work())));
    await submit();

    const first = await manager.get('/api/tickets');
    const second = await manager.get(`/api/tickets?after=${first.next}`);

    expect(new Set([...numbersIn(first), ...numbersIn(second)]).size).toBe(51);
  });

  it('shows the oldest unsigned ticket first', async () => {
    const { manager, submit } = await ticketingCompany(server);
    for (const days of [5, 20, 1]) await submit({ workDate: daysAgo(days) });

    expect(numbersIn(await manager.get('/api/tickets?view=unsigned'))).toEqual([2, 1, 3]);
  });

  it('finds a ticket by its reference as the client noted it', async () => {
    const { manager, submit } = await ticketingCompany(server);
    await submit({ reference: 'AAA-AAA' });
    await submit({ reference: 'K7M-2QX' });

    expect(numbersIn(await manager.get('/api/tickets?search=k7m2qx'))).toEqual([2]);
  });

  it('searches without regard to accents', async () => {
    const { manager, submit } = await ticketingCompany(server);
    await submit({ orderedBy: 'Ana Petrova' });
    await submit({ orderedBy: 'Raúl Muñoz' });

    expect(numbersIn(await manager.get('/api/tickets?search=munoz'))).toEqual([2]);
  });
});

describe('voiding', () => {
  it('tells the author why', async () => {
    const { foreman, manager, submit } = await ticketingCompany(server);

    await voidTicket(manager, await submit(), 'Entered twice');

    expect(await deliveredTo(server, foreman.email, /#1 was voided/)).toMatchObject([
      { text: expect.stringContaining('Entered twice') },
    ]);
  });

  it('keeps the ticket with the reason', async () => {
    const { manager, submit } = await ticketingCompany(server);
    const ticket = await submit();

    await voidTicket(manager, ticket, 'Entered twice');

    expect(await ticketNow(manager, ticket)).toEqual({
      ...ticket,
      status: 'void',
      voidReason: 'Entered twice',
    });
  });

  it('needs a reason', async () => {
    const { manager, submit } = await ticketingCompany(server);

    await expect(voidTicket(manager, await submit(), ' ')).rejects.toThrow('Give a reason');
  });

  it('is refused for an open ticket', async () => {
    const { manager, submit } = await ticketingCompany(server);

    await expect(voidTicket(manager, await submit({}, { intent: 'save' }))).rejects.toThrow(
      'Only a submitted ticket',
    );
  });

  it('is refused while a request holds the ticket', async () => {
    const { manager, submit } = await ticketingCompany(server);
    const ticket = await submit();
    await draftChangeOrder(manager, [ticket]);

    await expect(voidTicket(manager, ticket)).rejects.toThrow(
      'Change order request #1 holds this ticket',
    );
  });
});
