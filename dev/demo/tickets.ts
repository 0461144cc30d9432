import type { Material } from '@triplicate/domain/lists/entries';
import { entryInForce } from '@triplicate/domain/lists/prices';
import { labourLine, materialLine, unlistedLine } from '@triplicate/domain/tickets/lines';
import type { Ticket, TicketContent } from '@triplicate/domain/tickets/ticket';
import { changeOrderAt, draftChangeOrder, setDefaultMarkups } from '../fixtures/change-orders.ts';
import { linkClient, openLinkOf } from '../fixtures/signing.ts';
import { sendTicket, signedOnSite, ticketContent } from '../fixtures/tickets.ts';
import type { Demo } from './company.ts';
import { workingDaysAgo } from './days.ts';
import { EXTRA_WORK, type ExtraWork } from './extra-work.ts';

function contentOf(demo: Demo, work: ExtraWork): TicketContent {
  const { employees, trades, schoolTrades, materials } = demo;
  const siteTrades = [...Object.values(trades), ...(work.site === 'school' ? schoolTrades : [])];
  const crew = employees.filter((_, index) => index % 4 === work.daysAgo % 4);
  const listed: Record<string, Material> = materials;

  return ticketContent({
    workDate: workingDaysAgo(work.daysAgo).date,
    orderedBy: work.site === 'clinic' ? 'Ana Petrova' : 'Curtis Bell',
    description: work.description,
    labour: crew.map((employee) =>
      labourLine(employee, entryInForce(siteTrades, employee.tradeId), ...work.hours),
    ),
    materials: [
      ...Object.entries(work.used).flatMap(([name, quantity]) =>
        listed[name] ? materialLine(listed[name], quantity) : [],
      ),
      ...(work.unlisted ? [unlistedLine(...work.unlisted)] : []),
    ],
    requestSignature: work.state === 'unsigned',
  });
}

async function seedTicket(demo: Demo, work: ExtraWork): Promise<Ticket> {
  const author = work.site === 'clinic' ? demo.foreman : demo.superintendent;
  const createdAt = demo.clock.turnTo(workingDaysAgo(work.daysAgo).endOfShift);
  const variants = work.photographed ? [work.daysAgo, work.daysAgo + 1] : [];
  const photos = await Promise.all(
    variants.map((variant) => demo.clock.takePhoto(author, variant)),
  );
  const content = { ...contentOf(demo, work), createdAt, photos };

  const ticket = await sendTicket(
    author,
    demo[work.site].id,
    work.state ? content : await signedOnSite(author, content),
    {
      intent: work.state === 'open' ? 'save' : 'submit',
      updatedAt: content.createdAt,
    },
  );

  // A link's days count from its email, so the older of these has expired.
  if (content.requestSignature) await openLinkOf(demo.server, ticket.id);
  return ticket;
}

async function seedChangeOrders(demo: Demo, tickets: Ticket[]) {
  const { server, clock, manager, clinic, school } = demo;
  const atClinic = tickets.filter(({ projectId }) => projectId === clinic.id);
  const atSchool = tickets.filter(({ projectId }) => projectId === school.id);
  const clientOf = async ({ id }: { id: string }) =>
    linkClient(server, await openLinkOf(server, id));

  const turnTo = (daysAgo: number) => clock.turnTo(workingDaysAgo(daysAgo).morning);

  for (const { id } of [clinic, school]) {
    await setDefaultMarkups(manager, id, [
      { name: 'Small tools', percent: '3', base: 'labour' },
      { name: 'Overhead', percent: '10', base: 'subtotal' },
      { name: 'Profit', percent: '5', base: 'subtotal' },
    ]);
  }

  turnTo(21);
  const accepted = await draftChangeOrder(manager, atClinic.slice(0, 2));
  turnTo(20);
  await accepted.send();
  turnTo(17);
  await (await clientOf(accepted)).sign('Walter Nakamura');

  turnTo(10);
  const declined = await draftChangeOrder(manager, atSchool.slice(0, 1));
  turnTo(9);
  await declined.send();
  turnTo(6);
  await (
    await clientOf(declined)
  ).decline('Curtis Bell', 'We didn’t approve overtime. Please credit the premium.');
  turnTo(2);
  await changeOrderAt(manager, await declined.revise()).edit({
    lines: [
      {
        description: 'Overtime premium',
        type: 'labour',
        quantity: '4',
        unit: 'h',
        unitPrice: '40.5',
        credit: true,
      },
    ],
  });

  turnTo(5);
  const sent = await draftChangeOrder(manager, atClinic.slice(2, 4));
  await sent.edit({
    subject: 'Power for the added imaging room',
    notes: 'As directed in ASI 14. No extension of time is requested.',
    lines: [
      {
        description: 'Permit revision',
        type: 'other',
        quantity: '1',
        unit: 'ea',
        unitPrice: '185',
        credit: false,
      },
    ],
  });
  turnTo(4);
  await sent.send();
}

export async function seedTickets(demo: Demo) {
  const tickets = [];
  for (const work of EXTRA_WORK) tickets.push(await seedTicket(demo, work));

  await seedChangeOrders(demo, tickets);
}
