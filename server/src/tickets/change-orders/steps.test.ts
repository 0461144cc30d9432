import { describe, expect, it } from 'vitest';
import {
  changeOrderAt,
  draftChangeOrder,
  OVERHEAD_AND_PROFIT,
} from '../../../../dev/fixtures/change-orders.ts';
import { pagesOfPdf } from '../../../../dev/fixtures/documents.ts';
import { uploadPhoto } from '../../../../dev/fixtures/pictures.ts';
import { linkClient, openLinkOf } from '../../../../dev/fixtures/signing.ts';
import { signedOnSite, ticketingCompany, ticketNow } from '../../../../dev/fixtures/tickets.ts';
import { deliveredTo } from '../../../testing/mail.ts';
import { testServer } from '../../../testing/server.ts';

const DAY = 24 * 3_600_000;

const server = await testServer();

async function sentRequest() {
  const firm = await ticketingCompany(server);
  const ticket = await firm.submit();
  const order = await draftChangeOrder(firm.manager, [ticket]);
  await order.send();

  return { ...firm, ticket, order, link: linkClient(server, await openLinkOf(server, order.id)) };
}

describe('sending', () => {
  it('emails a PDF with the cover, the breakdown, then the signed ticket and its photos', async () => {
    const { foreman, manager, project, work, submit } = await ticketingCompany(server);
    const photos = [{ ...(await uploadPhoto(foreman)), caption: 'Duct at D4' }];
    const order = await draftChangeOrder(manager, [
      await submit(await signedOnSite(foreman, work({ photos }))),
    ]);

    await order.send();
    await server.deliverMail();

    const [email] = server.inbox.sentTo(project.clientEmail);
    const [cover, breakdown, ...ticket] = await pagesOfPdf(email.attachments[0].content);
    expect(cover).toMatch(/Change order request #1[^]*Total \$582\.50/);
    expect(breakdown).toMatch(/\$400\.00[^]*\$150\.00[^]*\$32\.50[^]*Total \$582\.50/);
    expect(ticket.join()).toMatch(/^T&M ticket #1[^$]*confirmed by\s+Ana Petrova[^$]*Duct at D4/);
  });

  it('emails once when it is asked for three times at once', async () => {
    const { manager, project, submit } = await ticketingCompany(server);
    const order = await draftChangeOrder(manager, [await submit()]);

    await Promise.allSettled([order.send(), order.send(), order.send()]);
    await server.deliverMail();

    expect(server.inbox.sentTo(project.clientEmail)).toHaveLength(1);
  });

  it('notes the address that a new link went to', async () => {
    const { manager, order } = await sentRequest();

    await manager.post(`/api/signatures/changeOrder/${order.id}/links`, {
      recipient: 'walter@example.test',
    });

    expect((await order.read()).order.sentTo).toBe('walter@example.test');
  });

  it('ends editing', async () => {
    const { order } = await sentRequest();

    await expect(order.edit({ notes: 'One more thing' })).rejects.toThrow('no longer a draft');
  });
});

describe('the client', () => {
  it('accepts by signing', async () => {
    const { order, link } = await sentRequest();

    await link.sign('Walter Nakamura');

    expect((await order.read()).order).toMatchObject({
      status: 'accepted',
      answeredBy: 'Walter Nakamura',
    });
  });

  it('declines with a reason', async () => {
    const { order, link } = await sentRequest();

    await link.decline('Walter Nakamura', 'No overtime was approved');

    expect((await order.read()).order).toMatchObject({
      status: 'declined',
      declineReason: 'No overtime was approved',
    });
  });

  it('has their answer emailed to the office', async () => {
    const { manager, link } = await sentRequest();

    await link.decline('Walter Nakamura', 'No overtime was approved');
    await server.deliverMail();

    expect(server.inbox.sentTo(manager.email)).toMatchObject([
      {
        subject: expect.stringContaining('#1 was declined'),
        text: expect.stringContaining('No overtime'),
      },
    ]);
  });

  it('has their answer emailed to the admins when the project has no office user left', async () => {
    const { company, project, admin, manager, link } = await sentRequest();
    await company.leave(manager.id, project.id);

    await link.sign('Walter Nakamura');

    expect(await deliveredTo(server, admin.email, /was accepted/)).toHaveLength(1);
  });

  it('has their answer emailed to an admin who wrote the request from off the team', async () => {
    const { admin, submit } = await ticketingCompany(server);
    const order = await draftChangeOrder(admin, [await submit()]);
    await order.send();

    await linkClient(server, await openLinkOf(server, order.id)).decline('Walter', 'Too high');

    expect(await deliveredTo(server, admin.email, /was declined/)).toHaveLength(1);
  });

  it('has their answer kept from someone who became a field user while it waited', async () => {
    const { company, manager, link } = await sentRequest();
    await link.decline('Walter Nakamura', 'Too high');

    await company.changeUser(manager.id, { role: 'field' });

    expect(await deliveredTo(server, manager.email)).toEqual([]);
  });
});

describe('a revision', () => {
  it('leaves the earlier request as the client saw it', async () => {
    const { manager, order, link } = await sentRequest();
    await link.decline('Walter Nakamura', 'Add your markups');
    const { content } = await order.read();

    await changeOrderAt(manager, await order.revise()).edit({ markups: OVERHEAD_AND_PROFIT });

    expect(await order.read()).toMatchObject({
      content,
      revisions: [
        { number: 1, revision: 0, status: 'declined', total: '582.50' },
        { number: 1, revision: 1, status: 'draft', total: '704.83' },
      ],
    });
  });

  it('ends the earlier link', async () => {
    const { order, link } = await sentRequest();

    await order.revise();

    expect((await link.sign('Walter Nakamura')).status).toBe(410);
  });

  it('takes over the tickets', async () => {
    const { manager, order } = await sentRequest();

    const id = await order.revise();

    expect((await manager.get('/api/tickets')).rows).toMatchObject([
      { status: 'priced', changeOrder: { id } },
    ]);
  });

  it('is made once', async () => {
    const { order } = await sentRequest();
    await order.revise();

    await expect(order.revise()).rejects.toThrow('Only the latest revision');
  });

  it('is refused once the client has accepted', async () => {
    const { order, link } = await sentRequest();
    await link.sign('Walter Nakamura');

    await expect(order.revise()).rejects.toThrow('sent or declined');
  });
});

describe('voiding', () => {
  it('makes the tickets submitted again', async () => {
    const { manager, ticket, order } = await sentRequest();

    await order.void();

    expect((await ticketNow(manager, ticket)).status).toBe('submitted');
  });

  it('frees the tickets for another request', async () => {
    const { manager, ticket, order } = await sentRequest();
    await order.void();

    const next = await draftChangeOrder(manager, [ticket]);

    expect((await next.read()).order).toMatchObject({ number: 2, total: '582.50' });
  });

  it('ends the link', async () => {
    const { order, link } = await sentRequest();

    await order.void();

    expect((await link.sign('Walter Nakamura')).status).toBe(410);
  });
});

describe('the log', () => {
  const daysIn = async (user) => (await user.get('/api/change-orders')).rows[0].daysOutstanding;

  it('counts the days since a request was sent', async () => {
    const { manager } = await sentRequest();

    server.clock.aheadMs = 5 * DAY;

    expect(await daysIn(manager)).toBe(5);
  });

  it('stops counting at the answer', async () => {
    const { manager, link } = await sentRequest();
    server.clock.aheadMs = 2 * DAY;
    await link.sign('Walter Nakamura');

    server.clock.aheadMs = 20 * DAY;

    expect(await daysIn(manager)).toBe(2);
  });

  it('totals a revised request once', async () => {
    const { manager, order, link } = await sentRequest();
    await link.decline('Walter Nakamura', 'Too high');

    await order.revise();

    expect(await manager.get('/api/change-orders/totals')).toEqual([
      { status: 'draft', count: 1, amount: '582.50' },
    ]);
  });

  it('exports with the client’s words as text', async () => {
    const { manager, link } = await sentRequest();
    await link.decline('Walter Nakamura', '=1+1');

    const csv = await (await manager.request('GET', '/api/change-orders/export')).text();

    expect(csv.split('\r\n')[1]).toMatch(
      /,1,0,Moved the feeders around a new duct,Declined,No,582\.50,.*,0,Walter Nakamura,'=1\+1$/,
    );
  });
});
