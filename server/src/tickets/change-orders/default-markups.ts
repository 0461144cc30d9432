import type { Markup } from '@triplicate/domain/tickets/change-orders/markups';
import { eq } from 'drizzle-orm';
import type { Write } from '../../company/write.ts';
import type { Database } from '../../database/connect.ts';
import { defaultMarkups } from './tables.ts';

export async function getDefaultMarkups(db: Database, projectId: string): Promise<Markup[]> {
  const { name, percent, base, position } = defaultMarkups;

  return db
    .select({ name, percent, base })
    .from(defaultMarkups)
    .where(eq(defaultMarkups.projectId, projectId))
    .orderBy(position);
}

export async function setDefaultMarkups({ tx }: Write, projectId: string, markups: Markup[]) {
  await tx.delete(defaultMarkups).where(eq(defaultMarkups.projectId, projectId));
  if (markups.length === 0) return;

  await tx
    .insert(defaultMarkups)
    .values(markups.map((markup, position) => ({ ...markup, projectId, position })));
}
