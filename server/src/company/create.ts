import { randomUUID } from 'node:crypto';
import { emailSchema, shortText } from '@triplicate/domain/values/text';
import * as z from 'zod';
import type { Database } from '../database/connect.ts';
import { StartupError } from '../settings.ts';
import { companies, users } from './tables.ts';
import { microsecondsNow } from './write.ts';

export const newCompanySchema = z.object({
  name: shortText.min(1),
  adminEmail: emailSchema,
  adminName: shortText.min(1).optional(),
});

export function createCompany(db: Database, company: z.infer<typeof newCompanySchema>) {
  const { name, adminEmail, adminName = adminEmail } = company;
  const companyId = randomUUID();

  return db.transaction(async (tx) => {
    await tx.insert(companies).values({ id: companyId, name, stamp: microsecondsNow });

    const [admin] = await tx
      .insert(users)
      .values({ companyId, email: adminEmail, name: adminName, role: 'admin', stamp: 1 })
      .onConflictDoNothing()
      .returning();
    if (!admin) throw new StartupError(`${adminEmail} already belongs to a company.`);

    return { companyId, admin };
  });
}
