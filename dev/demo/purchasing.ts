import { randomUUID } from 'node:crypto';
import { entryInForce } from '@triplicate/domain/lists/prices';
import type { Goods } from '@triplicate/domain/purchasing/lines';
import { blankOrder, orderForRequest } from '@triplicate/domain/purchasing/new-order';
import type { PurchaseOrder } from '@triplicate/domain/purchasing/order';
import { signedContentOf } from '@triplicate/domain/purchasing/receipt';
import type { MaterialRequest } from '@triplicate/domain/purchasing/request';
import type { Supplier } from '@triplicate/domain/purchasing/supplier';
import { uploadSignature } from '../fixtures/pictures.ts';
import {
  addSupplier,
  issueOrder,
  listedGoods,
  receiptChange,
  receiptContent,
  sendRequest,
  unlistedGoods,
} from '../fixtures/purchasing.ts';
import type { Demo } from './company.ts';
import { workingDaysAgo } from './days.ts';

const LEAD_DAYS = 4;

function turnTo({ clock }: Demo, daysAgo: number) {
  return clock.turnTo(workingDaysAgo(daysAgo).morning);
}

function request(demo: Demo, daysAgo: number, projectId: string, lines: Goods[], note = '') {
  const neededBy = workingDaysAgo(daysAgo - LEAD_DAYS).date;
  const updatedAt = turnTo(demo, daysAgo);

  return sendRequest(demo.foreman, projectId, { lines, neededBy, note }, { updatedAt });
}

/** Orders those of the request's lines that have a list price. */
function order(demo: Demo, daysAgo: number, wanted: MaterialRequest, supplier: Supplier) {
  const project = wanted.projectId === demo.clinic.id ? demo.clinic : demo.school;
  const draft = orderForRequest(blankOrder(randomUUID(), project), wanted, (id) =>
    entryInForce(Object.values(demo.materials), id),
  );
  const lines = draft.lines.filter((line) => line.unitPrice !== '');
  const terms = {
    supplierId: supplier.id,
    lines,
    taxRate: '10.3',
    freight: '45',
    note: 'Deliveries 6:30 to 14:00. Call Dana from the gate.',
  };

  turnTo(demo, daysAgo);
  return issueOrder(demo.manager, { ...draft, ...terms });
}

async function receive(
  demo: Demo,
  daysAgo: number,
  delivered: PurchaseOrder,
  quantities: (string | null)[],
  note = '',
) {
  const { foreman } = demo;
  const signed = signedContentOf(receiptContent(delivered, quantities, { note }));

  const at = turnTo(demo, daysAgo);
  const signature = await uploadSignature(
    foreman,
    { signerName: foreman.name, signerRole: 'user', signedAt: at },
    signed,
  );
  const photos = [await demo.clock.takePhoto(foreman, daysAgo)];
  await foreman.send(
    receiptChange(delivered, quantities, { note, photos, signature }, { updatedAt: at }),
  );
}

export async function seedPurchasing(demo: Demo) {
  const { manager, clinic, school } = demo;
  const { conduit, coupling, wire, cable, box, receptacle, breaker, light } = demo.materials;

  const narrows = await addSupplier(manager, {
    contact: 'Bea Santos, 253-555-0142',
    email: 'orders@narrows.test',
  });
  const cascade = await addSupplier(manager, {
    name: 'Cascade Wire & Cable',
    contact: 'Hal Jensen, 206-555-0177',
    email: 'sales@cascade-wire.test',
  });
  const lumen = await addSupplier(manager, {
    name: 'Foss Lighting Sales',
    contact: 'Will-call desk, 253-555-0119',
    email: '',
  });

  const roughIn = await request(demo, 16, clinic.id, [
    listedGoods(conduit, '2000'),
    listedGoods(coupling, '200'),
    listedGoods(box, '150'),
  ]);
  const roughInOrder = await order(demo, 15, roughIn, narrows);
  await receive(demo, 13, roughInOrder, ['1200', '200', '150']);
  await receive(demo, 12, roughInOrder, ['800']);

  const feeders = await request(demo, 11, school.id, [listedGoods(wire, '4500')]);
  await receive(
    demo,
    8,
    await order(demo, 10, feeders, cascade),
    ['5000'],
    'They sent two full 2,500 ft reels.',
  );

  const lights = await request(
    demo,
    9,
    clinic.id,
    [listedGoods(light, '48')],
    'For the level 2 corridor.',
  );
  const mistake = await order(demo, 8, lights, narrows);
  turnTo(demo, 7);
  await manager.post(`/api/purchase-orders/${mistake.id}/void`, {
    reason: 'Narrows quoted six weeks. Foss has them in stock.',
  });
  await receive(
    demo,
    4,
    await order(demo, 6, lights, lumen),
    ['30'],
    'Two more had cracked lenses, and went back on the truck.',
  );

  const trimOut = await request(
    demo,
    3,
    clinic.id,
    [
      listedGoods(receptacle, '120'),
      listedGoods(cable, '1500'),
      listedGoods(breaker, '8'),
      unlistedGoods('Firestop putty pads', '40'),
    ],
    'Exam rooms 201 to 208.',
  );
  await order(demo, 2, trimOut, narrows);

  const spare = await request(demo, 5, school.id, [unlistedGoods('Stepladder, 8 ft', '2')]);
  turnTo(demo, 4);
  await manager.post(`/api/material-requests/${spare.id}/cancel`, {
    reason: 'We have two in the yard. Luis will bring them over.',
  });

  await request(
    demo,
    1,
    school.id,
    [
      listedGoods(conduit, '600'),
      listedGoods(box, '40'),
      unlistedGoods('Pull string', '2', 'bucket'),
    ],
    'For the lab benches. Set-screw fittings are fine.',
  );
}
