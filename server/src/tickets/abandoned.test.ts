import { describe, expect, it } from 'vitest';
import { draftChangeOrder } from '../../../dev/fixtures/change-orders.ts';
import { ticketingCompany, ticketNow } from '../../../dev/fixtures/tickets.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

const submitInOffice = (user, { id }) => user.post(`/api/tickets/${id}/submit`);

describe('an open ticket whose author has left the project', () => {
  async function abandonedTicket(details = {}) {
    const { company, project, foreman, manager, submit } = await ticketingCompany(server);
    const ticket = await submit(details, { intent: 'save' });
    await company.leave(foreman.id, project.id);

    return { manager, ticket };
  }

  it('can be billed once the office submits it', async () => {
    const { manager, ticket } = await abandonedTicket();

    await submitInOffice(manager, ticket);
    await draftChangeOrder(manager, [ticket]);

    expect(await ticketNow(manager, ticket)).toMatchObject({
      status: 'priced',
      costTotal: '582.50',
    });
  });

  it('says in its history who submitted it', async () => {
    const { manager, ticket } = await abandonedTicket();

    await submitInOffice(manager, ticket);

    expect((await manager.pull()).recordsOf('history')).toMatchObject([
      {
        action: 'submitted',
        actorName: manager.name,
        detail: `${ticket.authorName} had left it open`,
      },
    ]);
  });

  it('is flagged if the list’s rates have changed since', async () => {
    const { manager, ticket } = await abandonedTicket();
    await server.services.pool.query('update trades set regular_rate = 60 where id = $1', [
      ticket.labour[0].tradeId,
    ]);

    await submitInOffice(manager, ticket);

    expect((await ticketNow(manager, ticket)).flags).toEqual(['ratesDiffer']);
  });

  it('can’t be submitted while it is unfinished', async () => {
    const { manager, ticket } = await abandonedTicket({ description: '' });

    await expect(submitInOffice(manager, ticket)).rejects.toThrow('Describe the extra work');
  });

  it('can be voided', async () => {
    const { manager, ticket } = await abandonedTicket({ description: '' });

    await manager.post(`/api/tickets/${ticket.id}/void`, { reason: 'Never done' });

    expect((await ticketNow(manager, ticket)).status).toBe('void');
  });
});

it('leaves an open ticket to an author who is still on the project', async () => {
  const { manager, submit } = await ticketingCompany(server);
  const ticket = await submit({}, { intent: 'save' });

  await expect(submitInOffice(manager, ticket)).rejects.toThrow('whose author has left');
});
