import type { Supplier } from '@triplicate/domain/purchasing/supplier';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import { found, refusal } from '../http/refusals.ts';
import { suppliers } from './tables.ts';

export const supplierColumns = {
  id: suppliers.id,
  name: suppliers.name,
  contact: suppliers.contact,
  email: suppliers.email,
  active: suppliers.active,
};

const lowerName = sql`lower(${suppliers.name})`;

export function listSuppliers(db: Database, companyId: string): Promise<Supplier[]> {
  return db
    .select(supplierColumns)
    .from(suppliers)
    .where(eq(suppliers.companyId, companyId))
    .orderBy(lowerName);
}

export async function getSupplier({ tx, companyId }: Write, id: string): Promise<Supplier> {
  const [supplier] = await tx
    .select(supplierColumns)
    .from(suppliers)
    .where(and(eq(suppliers.id, id), eq(suppliers.companyId, companyId)));
  return found(supplier, 'supplier');
}

/** Adds the supplier, or changes the one with its id. */
export async function saveSupplier(
  { tx, companyId, stamp }: Write,
  supplier: Supplier,
): Promise<Supplier> {
  const ofCompany = eq(suppliers.companyId, companyId);
  const namesake = and(
    ofCompany,
    eq(lowerName, sql`lower(${supplier.name})`),
    ne(suppliers.id, supplier.id),
  );
  if ((await tx.$count(suppliers, namesake)) > 0) {
    throw refusal(409, `${supplier.name} is already on the supplier list.`);
  }

  const [saved] = await tx
    .insert(suppliers)
    .values({ ...supplier, companyId, stamp })
    .onConflictDoUpdate({ target: suppliers.id, set: { ...supplier, stamp }, setWhere: ofCompany })
    .returning(supplierColumns);
  return found(saved, 'supplier');
}
