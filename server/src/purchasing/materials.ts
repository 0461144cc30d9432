import type { Material } from '@triplicate/domain/lists/entries';
import type { Goods } from '@triplicate/domain/purchasing/lines';
import type { Database } from '../database/connect.ts';
import { refusal } from '../http/refusals.ts';
import { areAllUsable, relatedTo } from '../lists/named-entries.ts';
import { selectMaterials } from '../lists/queries.ts';
import { materials } from '../lists/tables.ts';

interface WithLines {
  projectId: string;
  lines: Pick<Goods, 'materialId'>[];
}

export async function checkMaterials(
  db: Database,
  companyId: string,
  { projectId, lines }: WithLines,
): Promise<void> {
  const ids = lines.map((line) => line.materialId);

  if (!(await areAllUsable(db, materials, { companyId, projectId }, ids))) {
    throw refusal(422, 'One of these materials is not on this project’s list.');
  }
}

/** The materials that these lines name, with all that `entryInForce` needs to price them. */
export async function materialsBehind(
  db: Database,
  companyId: string,
  { projectId, lines }: WithLines,
): Promise<Material[]> {
  const ids = lines.map((line) => line.materialId);

  return selectMaterials(db, await relatedTo(db, materials, { companyId, projectId }, ids));
}
