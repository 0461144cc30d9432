import { labourLine, materialLine } from '@triplicate/domain/tickets/lines';
import { emptyCompany } from '../../dev/fixtures/company.ts';
import { newEmployee, newMaterial, newTrade } from '../../dev/fixtures/lists.ts';
import {
  addSupplier,
  issueOrder,
  listedGoods,
  newOrder,
  orderLine,
  sendRequest,
} from '../../dev/fixtures/purchasing.ts';
import { sendTicket, ticketContent } from '../../dev/fixtures/tickets.ts';
import { shown, tap } from '../support/phone.ts';
import { openTab } from '../support/purchasing.ts';
import { shoot } from '../support/shoot.ts';
import { test as base } from '../support/test.ts';
import { signInTurn } from '../support/timecards.ts';

const LONG_NAME = 'María de los Ángeles Fernández-Wojciechowski';

async function longWindedCompany(server) {
  const company = await emptyCompany(server, {
    name: 'Northwest Consolidated Electrical & Mechanical Contractors, Inc.',
  });
  const project = await company.addProject({
    name: 'Saint Bartholomew Regional Medical Center East Tower Seismic Retrofit, Phase 2B',
    number: '2026-WA-PIERCE-000114-ELECTRICAL-REVISED',
    clientName: 'Vandenberghe, Okonkwo & Featherstonehaugh Joint Venture',
    address: '18400 Northeast Martin Luther King Junior Way, Building C, University Place',
  });
  const user = await company.addUser(LONG_NAME, 'admin', [project.id]);

  const trade = newTrade('Medium-voltage cable splicer, general foreman');
  const employee = newEmployee('Oluwadamilare Featherstonehaugh-Okonkwo', { tradeId: trade.id });
  const material = newMaterial(
    'Liquid-tight flexible metal conduit, 2-1/2", grey, computer-room grade',
    { unit: 'linear ft', unitPrice: '118.4575' },
  );
  await company.addLists({ trades: [trade], employees: [employee], materials: [material] });

  return { project, user, trade, employee, material };
}

const test = base.extend({
  async long({ server }, provide) {
    await provide(await longWindedCompany(server));
  },
});

test('long names on a project and its timecard', async ({ long, openPhone }) => {
  const phone = await openPhone(long.user.email);

  await shown(phone, 'Up to date').waitFor();
  await shoot(phone, 'phone/long-projects');
  await tap(phone, 'Settings');
  await shoot(phone, 'phone/long-settings');
  await tap(phone, 'Back', /Saint Bartholomew/);
  await shoot(phone, 'phone/long-project-home');

  await tap(phone, /^Timecards/, 'New', 'Add employees', 'Select all 1');
  await shoot(phone, 'phone/long-employee-picker');
  await tap(phone, 'Add 1 employee', /Set hours for everyone/, 'Apply');
  await phone.getByRole('button', { name: 'Sign now' }).scrollIntoViewIfNeeded();
  await shoot(phone, 'phone/long-timecard-editor');
  await tap(phone, 'Sign now');
  await shoot(phone, 'phone/long-timecard-signing');
  await signInTurn(phone, 1);
  await tap(phone, 'Submit', /1 person/);
  await shoot(phone, 'phone/long-timecard');
});

test('long names and large sums on a ticket', async ({ long, openPhone }) => {
  const { project, user, trade, employee, material } = long;
  const work = {
    orderedBy: 'Bartholomew Vandenberghe-Christodoulopoulos',
    labour: [labourLine(employee, trade, '10.25', '12.75')],
    materials: [materialLine(material, '12500.5')],
  };
  await sendTicket(user, project.id, ticketContent(work));
  const phone = await openPhone(user.email);

  await tap(phone, /Saint Bartholomew/, /^T&M tickets/, /T&M ticket #1/);
  await shoot(phone, 'phone/long-ticket');
  await tap(phone, 'Show costs');
  await shoot(phone, 'phone/long-ticket-costs');
});

test('long names and large sums on an order', async ({ long, openPhone }) => {
  const { project, user, material } = long;
  const goods = listedGoods(material, '125000');
  const supplier = await addSupplier(user, {
    name: 'Consolidated Pacific Northwest Electrical Distributors, Tacoma Branch',
  });
  await sendRequest(user, project.id, { lines: [goods] });
  await issueOrder(user, newOrder(project.id, supplier.id, { lines: [orderLine(goods)] }));
  const phone = await openPhone(user.email);

  await tap(phone, /Saint Bartholomew/, /^Materials/, /^PO-0001/, 'Receive all that is left');
  await shoot(phone, 'phone/long-receive');
  await tap(phone, 'View PO');
  await shoot(phone, 'phone/long-order');
  await tap(phone, 'Back', 'Back');
  await openTab(phone, 'Requests');
  await tap(phone, /Material request #1/);
  await shoot(phone, 'phone/long-material-request');
});
