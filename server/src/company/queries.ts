import type { Company } from '@triplicate/domain/company/company';
import type { Person } from '@triplicate/domain/company/person';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { found } from '../http/refusals.ts';
import { companies, type users } from './tables.ts';

export function toCompany(row: typeof companies.$inferSelect): Company {
  const { pm, procurement, checklistHidden, stamp, ...company } = row;
  return { ...company, modules: { pm, procurement } };
}

export function toPerson({ id, name, email, role, active }: typeof users.$inferSelect): Person {
  return { id, name, email, role, active };
}

export async function getCompany(db: Database, id: string): Promise<Company> {
  const [row] = await db.select().from(companies).where(eq(companies.id, id));
  return toCompany(found(row, 'company'));
}
