import { library } from '@triplicate/domain/templates/library';
import { isNull } from 'drizzle-orm';
import { companies } from '../company/tables.ts';
import type { Database } from '../database/connect.ts';
import { templates } from './tables.ts';

/** Adds this release's library versions. It is a write to every company, so it takes every lock. */
export async function installLibrary(db: Database): Promise<void> {
  const installed = await db.select().from(templates).where(isNull(templates.companyId));
  const missing = library.filter(
    ({ id, version }) => !installed.some((row) => row.id === id && row.version === version),
  );
  if (missing.length === 0) return;

  await db.transaction(async (tx) => {
    const locked = await tx.select({ stamp: companies.stamp }).from(companies).for('update');
    const stamp = Math.max(0, ...locked.map((company) => company.stamp)) + 1;

    await tx.update(companies).set({ stamp });
    await tx.insert(templates).values(missing.map((template) => ({ ...template, stamp })));
  });
}
