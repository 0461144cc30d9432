import type { Company } from '@triplicate/domain/company/company';
import { isLocated } from '@triplicate/domain/company/settings';
import { and, eq, exists, isNotNull, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connect.ts';
import { found } from '../http/refusals.ts';
import { employees, materials, trades } from '../lists/tables.ts';
import { projects } from '../projects/tables.ts';
import type { Services } from '../services.ts';
import { companies, users } from './tables.ts';
import { writeToCompany } from './write.ts';

/** Which steps of setting up are done. They are read from the data, so nobody has to tick them. */
export async function getChecklist(db: Database, company: Company) {
  const hasAny = (table: PgTable & { companyId: PgColumn }, which?: SQL) =>
    exists(
      db
        .select()
        .from(table)
        .where(and(eq(table.companyId, company.id), which)),
    ).mapWith(Boolean);

  const [row] = await db
    .select({
      hidden: companies.checklistHidden,
      project: hasAny(projects),
      // Importing employees adds their trades, but with no rates.
      trades: hasAny(trades, isNotNull(trades.regularRate)),
      employees: hasAny(employees),
      materials: hasAny(materials),
      userCount: db.$count(users, eq(users.companyId, company.id)),
    })
    .from(companies)
    .where(eq(companies.id, company.id));

  const { hidden, userCount, ...done } = found(row, 'company');
  return { hidden, done: { ...done, company: isLocated(company), people: userCount > 1 } };
}

export async function hideChecklist(services: Services, companyId: string): Promise<void> {
  await writeToCompany(services, companyId, ({ tx }) =>
    tx.update(companies).set({ checklistHidden: true }).where(eq(companies.id, companyId)),
  );
}
