import * as z from 'zod';
import { companySchema, modulesSchema, type Modules } from '../company/company.ts';
import { personSchema } from '../company/person.ts';
import { kinds, type Kind } from '../sync/kinds.ts';

const userSchema = personSchema.omit({ active: true }).extend({
  companyId: z.uuid(),
  /** The projects that they may open: for an admin, all of the company's. */
  projectIds: z.array(z.uuid()),
});

/** A signed-in member of a company. Every access rule takes one. */
export const viewerSchema = z.object({ user: userSchema, company: companySchema });
export type Viewer = z.infer<typeof viewerSchema>;

/** The answer to `GET /me`: all null for an address that no company has invited. */
export const meSchema = z.object({
  user: userSchema.nullable(),
  company: companySchema.nullable(),
  modules: modulesSchema.nullable(),
});
export type Me = z.infer<typeof meSchema>;

export function meOf(viewer: Viewer | null): Me {
  if (!viewer) return { user: null, company: null, modules: null };
  return { user: viewer.user, company: viewer.company, modules: viewer.company.modules };
}

export function viewerOf({ user, company }: Me): Viewer | null {
  return user && company ? { user, company } : null;
}

export const ASK_FOR_INVITE = 'Ask your admin for an invite';
export const NOT_ON_PROJECT = 'You are not on this project. Ask your admin to add you.';
export const NOT_AVAILABLE =
  'Your role or your company’s modules don’t allow this. Ask your admin.';

export function worksInOffice({ user }: Viewer): boolean {
  return user.role !== 'field';
}

export function isAdmin({ user }: Viewer): boolean {
  return user.role === 'admin';
}

export function canSeeProject({ user }: Viewer, projectId: string): boolean {
  return user.projectIds.includes(projectId);
}

const MODULE_OF: Partial<Record<Kind, keyof Modules>> = {
  ticket: 'pm',
  changeOrder: 'pm',
  supplier: 'procurement',
  materialRequest: 'procurement',
  purchaseOrder: 'procurement',
  receipt: 'procurement',
};

const OFFICE_ONLY: Kind[] = ['changeOrder', 'supplier'];

export function canSeeKind(viewer: Viewer, kind: Kind): boolean {
  if (OFFICE_ONLY.includes(kind) && !worksInOffice(viewer)) return false;

  const module = MODULE_OF[kind];
  return module === undefined || viewer.company.modules[module];
}

export function visibleKinds(viewer: Viewer): Kind[] {
  return kinds.filter((kind) => canSeeKind(viewer, kind));
}

/** Why the viewer can't work with this kind of record on this project, or null if they can. */
export function accessProblem(viewer: Viewer, kind: Kind, projectId: string): string | null {
  if (!canSeeProject(viewer, projectId)) return NOT_ON_PROJECT;
  if (!canSeeKind(viewer, kind)) return NOT_AVAILABLE;
  return null;
}
