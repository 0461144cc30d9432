import type { Project } from '@triplicate/domain/projects/project';
import { eq } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { projects } from './tables';

export function listProjects(db: LocalDatabase): Project[] {
  return db.select().from(projects).orderBy(projects.status, projects.name).all();
}

export function findProject(db: LocalDatabase, id: string): Project | null {
  return db.select().from(projects).where(eq(projects.id, id)).get() ?? null;
}
