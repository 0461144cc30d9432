import { matcherOf } from '@triplicate/domain/lists/matching';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { refusal } from '../http/refusals.ts';
import { keyColumnsOf, namesakesOf } from './namesakes.ts';
import { companyScope, inScope, type Scope } from './scope.ts';
import type { PricedTable } from './tables.ts';

export async function checkOverridable(
  { tx }: Write,
  table: PricedTable,
  scope: Scope,
  id: string,
) {
  const ofCompany = and(inScope(table, companyScope(scope)), eq(table.id, id));
  if (!scope.projectId || (await tx.$count(table, ofCompany)) === 0) {
    throw refusal(422, 'Only a project’s entry can override, and only one on the company’s list.');
  }

  if ((await tx.$count(table, and(inScope(table, scope), eq(table.overridesId, id)))) > 0) {
    throw refusal(409, 'This project already overrides that entry. Edit its override instead.');
  }
}

async function findLinks(write: Write, table: PricedTable) {
  const ofProjects = await write.tx
    .select({ ...keyColumnsOf(table), projectId: table.projectId, overridesId: table.overridesId })
    .from(table)
    .where(and(eq(table.companyId, write.companyId), isNotNull(table.projectId)));

  const isUnlinked = (entry: (typeof ofProjects)[number]) => entry.overridesId === null;
  const unlinked = ofProjects.filter(isUnlinked);
  if (unlinked.length === 0) return [];

  const ofCompany = await namesakesOf(write.tx, table, companyScope(write), unlinked);
  const projectLists = Map.groupBy(ofProjects, (entry) => entry.projectId).values();

  return [...projectLists].flatMap((entries) => {
    const overridden = new Set(entries.map((entry) => entry.overridesId));
    const free = ofCompany.filter(({ id }) => !overridden.has(id));
    const matchesOf = matcherOf(free, entries.filter(isUnlinked));

    return entries.filter(isUnlinked).flatMap((entry) => {
      const [match, another] = matchesOf(entry);
      return match && !another ? { entry: entry.id, overridden: match.id } : [];
    });
  });
}

/**
 * A project's entry overrides the company's entry that it matches, whichever was added first.
 * Otherwise the project's phones would offer both, at two prices.
 */
export async function linkOverrides(write: Write, table: PricedTable): Promise<void> {
  const links = await findLinks(write, table);
  if (links.length === 0) return;

  await write.tx
    .update(table)
    .set({ overridesId: sql`link.overridden`, stamp: write.stamp })
    .from(sql`json_to_recordset(${JSON.stringify(links)}) as link(entry uuid, overridden uuid)`)
    .where(eq(table.id, sql`link.entry`));
}
