import { beforeAll, describe, expect, it } from 'vitest';
import {
  changeOrderAt,
  draftChangeOrder,
  OVERHEAD_AND_PROFIT,
  setDefaultMarkups,
} from '../../../../dev/fixtures/change-orders.ts';
import { linkClient, openLinkOf } from '../../../../dev/fixtures/signing.ts';
import { ticketingCompany } from '../../../../dev/fixtures/tickets.ts';
import { testServer } from '../../../testing/server.ts';

const OF_THE_REQUEST = /change order|overhead|profit|markup|704\.83|Nakamura|Too high/i;

const server = await testServer();

/** A marked-up request that was declined, revised and then accepted. */
async function acceptedRequest() {
  const firm = await ticketingCompany(server);
  const clientOf = async ({ id }) => linkClient(server, await openLinkOf(server, id));
  await setDefaultMarkups(firm.manager, firm.project.id, OVERHEAD_AND_PROFIT);

  const ticket = await firm.submit();
  const first = await draftChangeOrder(firm.manager, [ticket]);
  await first.send();
  await (await clientOf(first)).decline('Walter Nakamura', 'Too high');

  const order = changeOrderAt(firm.manager, await first.revise());
  await order.send();
  await (await clientOf(order)).sign('Walter Nakamura');
  await server.deliverMail();

  return { ...firm, ticket, order };
}

let firm;
beforeAll(async () => {
  firm = await acceptedRequest();
});

describe('a field user on the project', () => {
  it('pulls nothing of it', async () => {
    const pulled = JSON.stringify((await firm.foreman.pull()).rows);

    expect(pulled).toContain(firm.ticket.id);
    expect(pulled).not.toContain(firm.order.id);
    expect(pulled).not.toMatch(OF_THE_REQUEST);
  });

  it('reads in the history only that the ticket was priced', async () => {
    expect((await firm.foreman.get('/api/history')).rows).toMatchObject([
      { action: 'priced', title: 'T&M ticket #1', detail: null },
      { action: 'submitted', title: 'T&M ticket #1', detail: null },
    ]);
  });

  it('learns nothing of who signed it', async () => {
    expect(await firm.foreman.get(`/api/signatures/changeOrder/${firm.order.id}`)).toMatchObject({
      signatures: [],
      request: null,
    });
  });

  it('gets no email about it', () => {
    expect(server.inbox.sentTo(firm.foreman.email)).toEqual([]);
  });
});
