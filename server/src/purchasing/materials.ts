import type { Material } from '@triplicate/domain/lists/entries';
import type { Goods } from '@triplicate/domain/purchasing/lines';
import { and, inArray, or } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { refusal } from '../http/refusals.ts';
import { selectMaterials } from '../lists/queries.ts';
import { usableIn } from '../lists/scope.ts';
import { materials } from '../lists/tables.ts';

interface WithLines {
  projectId: string;
  lines: Pick<Goods, 'materialId'>[];
}

function idsNamedBy(lines: WithLines['lines']): string[] {
  return [...new Set(lines.flatMap((line) => line.materialId ?? []))];
}

export async function checkMaterials(
  db: Database,
  companyId: string,
  { projectId, lines }: WithLines,
): Promise<void> {
  const ids = idsNamedBy(lines);
  if (ids.length === 0) return;

  const usable = and(inArray(materials.id, ids), usableIn(materials, { companyId, projectId }));
  if ((await db.$count(materials, usable)) < ids.length) {
    throw refusal(422, 'One of these materials is not on this project’s list.');
  }
}

/** The materials that these lines name, with all that `entryInForce` needs to price them. */
export async function materialsBehind(
  db: Database,
  companyId: string,
  { projectId, lines }: WithLines,
): Promise<Material[]> {
  const named = await selectMaterials(db, inArray(materials.id, idsNamedBy(lines)));
  const ids = named.map((material) => material.overridesId ?? material.id);
  const related = or(inArray(materials.id, ids), inArray(materials.overridesId, ids));

  return selectMaterials(db, and(related, usableIn(materials, { companyId, projectId })));
}
