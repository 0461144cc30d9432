import { describe, expect, it } from 'vitest';
import { buyingCompany } from '../../../../dev/fixtures/buying-company.ts';
import { pagesOfPdf } from '../../../../dev/fixtures/documents.ts';
import { addSupplier, issueOrder, orderLine } from '../../../../dev/fixtures/purchasing.ts';
import { testServer } from '../../../testing/server.ts';

const server = await testServer();

async function mailTo({ email }) {
  await server.deliverMail();
  return server.inbox.sentTo(email);
}

it('numbers orders issued at once with no repeats', async () => {
  const { issue } = await buyingCompany(server);

  const orders = await Promise.all([issue(), issue(), issue()]);

  expect(orders.map((order) => order.number).sort()).toEqual(['PO-0001', 'PO-0002', 'PO-0003']);
});

it('numbers across a company’s projects', async () => {
  const { company, admin, draft, issue } = await buyingCompany(server);
  const other = await company.addProject();
  await issue();

  expect((await issueOrder(admin, draft({ projectId: other.id }))).number).toBe('PO-0002');
});

describe('an order that is sent three times', () => {
  async function sendThreeTimes() {
    const buying = await buyingCompany(server);
    const sent = buying.draft({ freight: '45.00', lines: [orderLine({ unitPrice: '7,50' })] });
    const answers = await Promise.all(
      [sent, sent, sent].map((order) => issueOrder(buying.manager, order)),
    );

    return { ...buying, sent, answers };
  }

  it('is issued once', async () => {
    const { answers } = await sendThreeTimes();

    expect(answers.map((order) => order.number)).toEqual(['PO-0001', 'PO-0001', 'PO-0001']);
  });

  it('is emailed once', async () => {
    const { supplier } = await sendThreeTimes();

    expect(await mailTo(supplier)).toHaveLength(1);
  });

  it('says so when it is sent again with changes', async () => {
    const { tryToIssue, sent } = await sendThreeTimes();

    const response = await tryToIssue({ ...sent, freight: '60' });

    expect((await response.json()).message).toMatch(
      /already issued as PO-0001, without your latest changes/,
    );
  });
});

it.each([
  [{ lines: [] }, 'Add at least one material'],
  [{ lines: [orderLine({ unitPrice: '' })] }, 'Enter a price'],
  [{ taxRate: '103' }, 'Enter 100 or less'],
  [{ freight: '-5' }, 'Enter 0 or more'],
  [{ supplierId: '' }, 'Pick a supplier'],
])('refuses %j', async (details, message) => {
  const { tryToIssue } = await buyingCompany(server);

  expect(await (await tryToIssue(details)).json()).toEqual({ message });
});

it('refuses another company’s supplier', async () => {
  const { tryToIssue } = await buyingCompany(server);
  const { supplier } = await buyingCompany(server);

  expect((await tryToIssue({ supplierId: supplier.id })).status).toBe(404);
});

it('refuses a supplier who is no longer in use', async () => {
  const { manager, supplier, tryToIssue } = await buyingCompany(server);
  await addSupplier(manager, { ...supplier, active: false });

  expect((await tryToIssue()).status).toBe(409);
});

it('refuses a closed project', async () => {
  const { company, manager, tryToIssue } = await buyingCompany(server);
  const closed = await company.addProject({ status: 'closed' });
  await company.join(manager.id, closed.id);

  expect((await tryToIssue({ projectId: closed.id })).status).toBe(409);
});

describe('the supplier', () => {
  it('gets a PDF whose lines add up to its total', async () => {
    const { issue, supplier } = await buyingCompany(server);
    await issue({ taxRate: '10.3', freight: '45' });

    const [{ attachments }] = await mailTo(supplier);
    const [text] = await pagesOfPdf(attachments[0].content);

    expect(text).toMatch(/Wedge anchor.*\$325\.00.*\$33\.48.*\$45\.00.*\$403\.48/s);
  });

  it('gets nothing unless the buyer asks', async () => {
    const { issue, supplier } = await buyingCompany(server);

    await issue({ emailSupplier: false });

    expect(await mailTo(supplier)).toEqual([]);
  });

  it('can be sent the order later', async () => {
    const { issue, manager, supplier } = await buyingCompany(server);
    const order = await issue({ emailSupplier: false });

    await manager.post(`/api/purchase-orders/${order.id}/email`);

    expect(await mailTo(supplier)).toMatchObject([
      { subject: 'Purchase order PO-0001 from Ridgeline Electric' },
    ]);
  });

  it('is told of a void order without its reason', async () => {
    const { issue, manager, supplier } = await buyingCompany(server);
    const order = await issue();
    await server.deliverMail();

    await manager.post(`/api/purchase-orders/${order.id}/void`, { reason: 'They overcharge' });

    expect((await mailTo(supplier))[1]).toMatchObject({
      subject: expect.stringContaining('is cancelled'),
      text: expect.not.stringContaining('overcharge'),
    });
  });
});
