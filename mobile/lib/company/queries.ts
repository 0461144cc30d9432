import type { Person } from '@triplicate/domain/company/person';
import { eq } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { people } from './tables';

export function listActivePeople(db: LocalDatabase): Person[] {
  return db.select().from(people).where(eq(people.active, true)).orderBy(people.name).all();
}
