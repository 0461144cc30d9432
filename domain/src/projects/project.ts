import * as z from 'zod';
import type { Badge } from '../look/tokens.ts';

export const projectStatuses = ['active', 'closed'] as const;

export const projectSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  number: z.string(),
  address: z.string(),
  clientName: z.string(),
  /** Empty when the project has none. */
  clientEmail: z.string(),
  status: z.enum(projectStatuses),
  teamIds: z.array(z.uuid()),
});
export type Project = z.infer<typeof projectSchema>;

export const projectBadges: Record<Project['status'], Badge> = {
  active: { label: 'Active', tone: 'violet' },
  closed: { label: 'Closed', tone: 'grey' },
};

/** Such as "Harbor View Clinic (27-014)". */
export function projectTitle({ name, number }: Pick<Project, 'name' | 'number'>): string {
  return `${name} (${number})`;
}

/** The projects whose team this person is on. */
export function projectsOf(personId: string, projects: Project[]): Project[] {
  return projects.filter((project) => project.teamIds.includes(personId));
}
