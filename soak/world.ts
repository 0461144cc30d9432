import { buyingCompany } from '../dev/fixtures/buying-company.ts';
import type { Member } from '../dev/fixtures/company.ts';
import { newEmployee, newMaterial, newTrade } from '../dev/fixtures/lists.ts';
import type { LocalServer } from '../dev/local-server.ts';
import type { Dice } from './dice.ts';
import { createLedger } from './ledger.ts';
import { createNetwork } from './network.ts';
import { startPhone, type Phone } from './phone.ts';

/** A new company with two projects, four people on five phones, and an admin in the office. */
export async function createWorld(server: LocalServer) {
  const { company, project, foreman, manager, admin, supplier } = await buyingCompany(server);
  const otherProject = await company.addProject({ name: 'Maple Street Library' });
  const projectIds = [project.id, otherProject.id] as const;
  const superintendent = await company.addUser('Maria Kowalski', 'field', [...projectIds]);
  const crewLead = await company.addUser('Sam Whitaker', 'field', [otherProject.id]);

  const trade = newTrade('Electrician', { regularRate: '33.33' });
  const employee = newEmployee('José Peña', { tradeId: trade.id });
  const material = newMaterial('Square box');
  await company.addLists({ trades: [trade], employees: [employee], materials: [material] });

  const network = createNetwork();
  const phoneOf = (owner: Member) => startPhone(server.url, network, company, owner);

  return {
    services: server.services,
    company,
    projectIds,
    admin,
    people: [foreman, superintendent, manager, crewLead] as const,
    /** Those whose projects, role or standing the office has changed. */
    moved: new Set<Member>(),
    lists: { trade, employee, material, supplier },
    network,
    ledger: createLedger(),
    phones: {
      foreman: await phoneOf(foreman),
      foremansTablet: await phoneOf(foreman),
      superintendent: await phoneOf(superintendent),
      manager: await phoneOf(manager),
      crewLead: await phoneOf(crewLead),
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;

export interface Turn {
  world: World;
  phone: Phone;
  dice: Dice;
}

/** It does nothing when there is nothing to do it to, as when no order is there to receive. */
export type Action = (turn: Turn) => Promise<unknown>;
