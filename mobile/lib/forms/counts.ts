import { and, count, eq } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { forms } from './tables';

export function countRejectedForms(db: LocalDatabase, projectId: string, authorId: string): number {
  const rejected = and(
    eq(forms.projectId, projectId),
    eq(forms.status, 'rejected'),
    eq(forms.createdBy, authorId),
  );

  return db.select({ total: count() }).from(forms).where(rejected).get()?.total ?? 0;
}
