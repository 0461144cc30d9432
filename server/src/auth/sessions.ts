import { createHash, randomUUID } from 'node:crypto';
import type { Viewer } from '@triplicate/domain/auth/access';
import { builtOnce } from '@triplicate/domain/values/built-once';
import { addDays } from 'date-fns/addDays';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import { and, eq, sql } from 'drizzle-orm';
import { toCompany } from '../company/queries.ts';
import { companies, users } from '../company/tables.ts';
import type { Database } from '../database/connect.ts';
import type { Services } from '../services.ts';
import { sessions } from './tables.ts';
import { claimsOf, signClaims } from './tokens.ts';

export const SESSION_DAYS = 30;
const RENEW_AFTER_DAYS = 1;

export interface Session {
  id: string;
  email: string;
  issuedAt: Date;
  /** Null while the address is not an active member of a company. */
  viewer: Viewer | null;
  /** The company's stamp, read together with the viewer's access. */
  stamp: number;
}

const openableProjectIds = sql<string[]>`
  case when users.role = 'admin'
    then array(select id::text from projects where company_id = users.company_id order by id)
    else array(select project_id::text from project_members where user_id = users.id order by project_id)
  end`;

const sessionQuery = builtOnce((db: Database) =>
  db
    .select({
      email: sessions.email,
      user: users,
      company: companies,
      projectIds: openableProjectIds,
    })
    .from(sessions)
    .leftJoin(users, and(eq(users.email, sessions.email), eq(users.active, true)))
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(eq(sessions.id, sql.placeholder('id')))
    .prepare('session'),
);

async function loadSession({ db }: Services, id: string, issuedAt: Date): Promise<Session | null> {
  const [row] = await sessionQuery(db).execute({ id });
  if (!row) return null;

  const session = { id, email: row.email, issuedAt };
  if (!row.user || !row.company) return { ...session, viewer: null, stamp: 0 };

  const { active, stamp, ...user } = row.user;
  const viewer = { user: { ...user, projectIds: row.projectIds }, company: toCompany(row.company) };
  return { ...session, viewer, stamp: row.company.stamp };
}

const tokenExpiry = (issuedAt: Date) => addDays(issuedAt, SESSION_DAYS);

function signToken({ now, settings }: Services, { id, email, viewer }: Session): Promise<string> {
  const claims = {
    sub: id,
    email,
    account: createHash('sha256').update(email).digest('hex').slice(0, 32),
    role: viewer?.user.role ?? null,
    companyId: viewer?.company.id ?? null,
    iat: getUnixTime(now()),
    exp: getUnixTime(tokenExpiry(now())),
  };

  return signClaims(settings, claims);
}

/** Starts a sign-in for an address that has proved itself, and gives its token. */
export async function startSession(services: Services, email: string): Promise<string> {
  const id = randomUUID();
  const createdAt = services.now();
  await services.db
    .insert(sessions)
    .values({ id, email, createdAt, expiresAt: tokenExpiry(createdAt) });

  const session = await loadSession(services, id, createdAt);
  if (!session) throw new Error('The new session was not stored');
  return signToken(services, session);
}

/** Null for a token that is forged, expired or signed out. */
export async function sessionOf(services: Services, token: string): Promise<Session | null> {
  const claims = await claimsOf(services.settings, token);
  if (!claims || fromUnixTime(claims.exp) <= services.now()) return null;

  return loadSession(services, claims.sub, fromUnixTime(claims.iat));
}

/** A fresh token once a day, so that a device in use never has to sign in again. */
export async function renewedToken(services: Services, session: Session): Promise<string | null> {
  const { db, now } = services;
  if (now() < addDays(session.issuedAt, RENEW_AFTER_DAYS)) return null;

  await db
    .update(sessions)
    .set({ expiresAt: tokenExpiry(now()) })
    .where(eq(sessions.id, session.id));
  return signToken(services, session);
}

export async function endSession({ db }: Services, session: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, session.id));
}
