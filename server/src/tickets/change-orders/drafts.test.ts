import { unlistedLine } from '@triplicate/domain/tickets/lines';
import { describe, expect, it } from 'vitest';
import {
  draftChangeOrder,
  OVERHEAD_AND_PROFIT,
  setDefaultMarkups,
} from '../../../../dev/fixtures/change-orders.ts';
import {
  sendTicket,
  signedOnSite,
  ticketingCompany,
  ticketNow,
} from '../../../../dev/fixtures/tickets.ts';
import { testServer } from '../../../testing/server.ts';

const server = await testServer();

it('tells the phone that a gathered ticket is priced', async () => {
  const { foreman, manager, submit } = await ticketingCompany(server);
  const ticket = await submit();
  const { next } = await foreman.pull();

  await draftChangeOrder(manager, [ticket]);

  expect((await foreman.pull(next)).recordsOf('ticket')).toMatchObject([{ status: 'priced' }]);
});

it('makes a ticket submitted again when it leaves the request', async () => {
  const { manager, submit } = await ticketingCompany(server);
  const [stays, leaves] = [await submit(), await submit()];
  const order = await draftChangeOrder(manager, [stays, leaves]);

  await order.edit({ tickets: [{ ticketId: stays.id, prices: {} }] });

  expect((await ticketNow(manager, leaves)).status).toBe('submitted');
});

describe('a signed ticket with an unlisted line', () => {
  async function gathered() {
    const { foreman, manager, work, submit } = await ticketingCompany(server);
    const ticket = await submit(
      await signedOnSite(foreman, work({ materials: [unlistedLine('Putty pads', '4')] })),
    );
    const order = await draftChangeOrder(manager, [ticket]);
    const price = (prices) => order.edit({ tickets: [{ ticketId: ticket.id, prices }] });

    return { manager, ticket, order, price };
  }

  it('stays submitted until that line has a price', async () => {
    const { manager, ticket } = await gathered();

    expect((await ticketNow(manager, ticket)).status).toBe('submitted');
  });

  it('keeps its request from being sent', async () => {
    const { order } = await gathered();

    await expect(order.send()).rejects.toThrow('Price 1 more line');
  });

  it('adds the office’s price to the request', async () => {
    const { order, price } = await gathered();

    await price({ 'material-0': '6,25' });

    expect((await order.read()).order).toMatchObject({ total: '575.00', unpricedLines: 0 });
  });

  it('changes only in status when it is priced', async () => {
    const { manager, ticket, price } = await gathered();

    await price({ 'material-0': '0' });

    expect(await ticketNow(manager, ticket)).toEqual({ ...ticket, status: 'priced' });
  });

  it('is submitted again when the price is cleared', async () => {
    const { manager, ticket, price } = await gathered();
    await price({ 'material-0': '6.25' });

    await price({ 'material-0': '' });

    expect((await ticketNow(manager, ticket)).status).toBe('submitted');
  });

  it('takes no new price for a frozen rate', async () => {
    const { price } = await gathered();

    await expect(price({ 'regular-0': '99' })).rejects.toThrow('are frozen');
  });
});

it('adds lines, and takes credits off', async () => {
  const { manager, submit } = await ticketingCompany(server);
  const order = await draftChangeOrder(manager, [await submit()]);
  const permit = {
    description: 'Permit',
    type: 'other',
    quantity: '1',
    unit: '',
    unitPrice: '120',
    credit: false,
  };

  await order.edit({ lines: [permit, { ...permit, unitPrice: '2.50', credit: true }] });

  expect((await order.read()).order.total).toBe('700.00');
});

it('starts with the project’s default markups', async () => {
  const { manager, project, submit } = await ticketingCompany(server);
  await setDefaultMarkups(manager, project.id, OVERHEAD_AND_PROFIT);

  const order = await draftChangeOrder(manager, [await submit()]);

  expect(await order.read()).toMatchObject({
    order: { total: '704.83' },
    content: { markups: OVERHEAD_AND_PROFIT },
  });
});

it('keeps its markups when the defaults change', async () => {
  const { manager, project, submit } = await ticketingCompany(server);
  await setDefaultMarkups(manager, project.id, OVERHEAD_AND_PROFIT);
  const order = await draftChangeOrder(manager, [await submit()]);

  await setDefaultMarkups(manager, project.id, []);

  expect((await order.read()).content.markups).toEqual(OVERHEAD_AND_PROFIT);
});

it('puts a ticket in one request when five ask for it at once', async () => {
  const { manager, submit } = await ticketingCompany(server);
  const ticket = await submit();

  await Promise.allSettled(Array.from({ length: 5 }, () => draftChangeOrder(manager, [ticket])));

  expect((await manager.get('/api/change-orders')).rows).toMatchObject([
    { number: 1, total: '582.50' },
  ]);
});

it('names the request that already holds a ticket', async () => {
  const { manager, submit } = await ticketingCompany(server);
  const ticket = await submit();
  await draftChangeOrder(manager, [ticket]);

  await expect(draftChangeOrder(manager, [ticket])).rejects.toThrow(
    'Change order request #1 already holds T&M ticket #1',
  );
});

it('refuses the same ticket twice', async () => {
  const { manager, submit } = await ticketingCompany(server);
  const ticket = await submit();

  await expect(draftChangeOrder(manager, [ticket, ticket])).rejects.toThrow('twice');
});

it('refuses an open ticket', async () => {
  const { manager, submit } = await ticketingCompany(server);

  await expect(draftChangeOrder(manager, [await submit({}, { intent: 'save' })])).rejects.toThrow(
    'is open',
  );
});

it('refuses tickets of two projects', async () => {
  const { company, admin, work, submit } = await ticketingCompany(server);
  const elsewhere = await sendTicket(admin, (await company.addProject()).id, work());

  await expect(draftChangeOrder(admin, [await submit(), elsewhere])).rejects.toThrow(
    'its own project',
  );
});

it('refuses a save over someone else’s newer one', async () => {
  const { admin, manager, submit } = await ticketingCompany(server);
  const order = await draftChangeOrder(manager, [await submit()]);
  const seen = await order.read();
  await order.edit({ notes: 'As directed in ASI 14' });

  await expect(
    admin.put(order.path, { ...seen.content, version: seen.order.version }),
  ).rejects.toThrow('Someone else has changed');
});
