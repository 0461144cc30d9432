import {
  ASK_FOR_INVITE,
  canSeeKind,
  canSeeProject,
  isAdmin,
  NOT_AVAILABLE,
  NOT_ON_PROJECT,
  worksInOffice,
  type Viewer,
} from '@triplicate/domain/auth/access';
import type { Kind } from '@triplicate/domain/sync/kinds';
import { getCookie } from 'hono/cookie';
import { createMiddleware } from 'hono/factory';
import type { MemberEnv, SignedInEnv } from '../http/env.ts';
import { refusal } from '../http/refusals.ts';
import { SESSION_COOKIE } from './cookie.ts';
import { countRequest } from './request-rates.ts';
import { sessionOf } from './sessions.ts';

/** Phones send a bearer token, and the office sends its cookie. */
export const signedIn = createMiddleware<SignedInEnv>(async (c, next) => {
  const bearer = c.req.header('authorization')?.replace(/^Bearer /i, '');
  const token = bearer ?? getCookie(c, SESSION_COOKIE);

  const session = token ? await sessionOf(c.var.services, token) : null;
  if (!session) throw refusal(401, 'Your sign-in has ended. Sign in again.');
  await countRequest('perUser', session.email);

  c.set('session', session);
  await next();
});

export const inCompany = createMiddleware<MemberEnv>(async (c, next) => {
  const { viewer } = c.var.session;
  if (!viewer) throw refusal(403, ASK_FOR_INVITE);

  c.set('viewer', viewer);
  await next();
});

function only(allowed: (viewer: Viewer) => boolean, message: string) {
  return createMiddleware<MemberEnv>(async (c, next) => {
    if (!allowed(c.var.viewer)) throw refusal(403, message);
    await next();
  });
}

export const officeOnly = only(worksInOffice, 'Only the office can do this.');
export const adminOnly = only(isAdmin, 'Only an admin can do this.');

/** Refuses a viewer whose role or modules hide this kind of record. */
export function mayUse(kind: Kind) {
  return only((viewer) => canSeeKind(viewer, kind), NOT_AVAILABLE);
}

export function checkOnProject(viewer: Viewer, projectId: string): void {
  if (!canSeeProject(viewer, projectId)) throw refusal(403, NOT_ON_PROJECT);
}

/** The projects that a list covers: the one asked for, or all of the viewer's. */
export function projectsInScope(viewer: Viewer, projectId: string | undefined): string[] {
  if (projectId === undefined) return viewer.user.projectIds;

  checkOnProject(viewer, projectId);
  return [projectId];
}
