import type { Employee, Material, Trade } from '@triplicate/domain/lists/entries';
import { entryInForce } from '@triplicate/domain/lists/prices';
import { searchWords } from '@triplicate/domain/values/search';
import { and, desc, eq, inArray, isNotNull, notInArray, sql } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { employees, materials, trades } from './tables';

const PICKABLE = { employee: employees, material: materials };
type Pickable = (typeof PICKABLE)[keyof typeof PICKABLE];

function usableOn(projectId: string, table: Pickable | typeof trades) {
  return sql`coalesce(${table.projectId}, ${projectId}) = ${projectId}`;
}

function offered(table: Pickable, projectId: string, search: string) {
  const words = searchWords(search).map((word) => sql`instr(${table.search}, ${word})`);
  return and(...words, eq(table.active, true), usableOn(projectId, table));
}

/** Inactive and overridden ones too, since old records name them. */
export function tradesOf(db: LocalDatabase, projectId: string): Trade[] {
  return db.select().from(trades).where(usableOn(projectId, trades)).orderBy(trades.name).all();
}

export function findEmployees(db: LocalDatabase, ids: string[]): Employee[] {
  return db.select().from(employees).where(inArray(employees.id, ids)).all();
}

/** Recently picked ones first. */
export function searchEmployees(
  db: LocalDatabase,
  projectId: string,
  search: string,
  limit: number,
): Employee[] {
  return db
    .select()
    .from(employees)
    .where(offered(employees, projectId, search))
    .orderBy(desc(employees.pickedAt), employees.search)
    .limit(limit)
    .all();
}

/** Recently picked ones first. The list is too long to read whole, so SQL leaves out the overridden. */
export function searchMaterials(
  db: LocalDatabase,
  projectId: string,
  search: string,
  limit: number,
): Material[] {
  const overridden = db
    .select({ id: materials.overridesId })
    .from(materials)
    .where(
      and(
        eq(materials.projectId, projectId),
        isNotNull(materials.overridesId),
        eq(materials.active, true),
      ),
    );

  return db
    .select()
    .from(materials)
    .where(and(offered(materials, projectId, search), notInArray(materials.id, overridden)))
    .orderBy(desc(materials.pickedAt), materials.search)
    .limit(limit)
    .all();
}

/** The material whose price holds on the project today, for one that a line names. */
export function materialInForce(db: LocalDatabase, projectId: string, id: string): Material | null {
  const named = db.select().from(materials).where(eq(materials.id, id)).get();
  if (!named) return null;

  const companyId = named.overridesId ?? id;
  const company = db.select().from(materials).where(eq(materials.id, companyId)).all();
  const overrides = db
    .select()
    .from(materials)
    .where(and(eq(materials.projectId, projectId), eq(materials.overridesId, companyId)))
    .all();

  return entryInForce([named, ...company, ...overrides], id);
}

export function rememberPicked(
  { db, device }: Account,
  kind: keyof typeof PICKABLE,
  ids: string[],
): void {
  const table = PICKABLE[kind];
  db.update(table)
    .set({ pickedAt: device.now().toISOString() })
    .where(inArray(table.id, ids))
    .run();
}
