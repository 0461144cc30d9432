import {
  accessProblem,
  visibleKinds,
  worksInOffice,
  type Viewer,
} from '@triplicate/domain/auth/access';
import { linkStateOf } from '@triplicate/domain/signatures/request';
import type { Kind } from '@triplicate/domain/sync/kinds';
import { and, eq, inArray, max, type SQL } from 'drizzle-orm';
import { projectsInScope } from '../auth/guards.ts';
import { writeToCompany } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import { newestFirst, olderThan, PAGE_SIZE, pageOf, type Before } from '../database/paging.ts';
import { refusal } from '../http/refusals.ts';
import { getProject } from '../projects/queries.ts';
import type { Services } from '../services.ts';
import { requestSignature } from './links.ts';
import { firstAttachedTo, witnessedSignatures } from './queries.ts';
import { signableOf } from './signables.ts';
import { signatureRequests as requests, signingLinks } from './tables.ts';

interface NamedRecord {
  kind: Kind;
  recordId: string;
}

/** A page of the requests that the viewer may see, newest first. */
async function listRequests({ db, now }: Services, viewer: Viewer, filter: SQL | undefined) {
  const { id, kind, recordId, projectId, title, recipient, status, requestedAt } = requests;
  const expiresAt = max(signingLinks.expiresAt);

  const rows = await db
    .select({ id, kind, recordId, projectId, title, recipient, status, requestedAt, expiresAt })
    .from(requests)
    .leftJoin(signingLinks, eq(signingLinks.requestId, id))
    .where(
      and(
        eq(requests.companyId, viewer.company.id),
        inArray(projectId, viewer.user.projectIds),
        inArray(kind, visibleKinds(viewer)),
        filter,
      ),
    )
    .groupBy(id)
    .orderBy(...newestFirst(requestedAt, id))
    .limit(PAGE_SIZE);

  return rows.map((row) => ({ ...row, state: linkStateOf(row.status, row.expiresAt, now()) }));
}

export async function listUnsigned(
  services: Services,
  viewer: Viewer,
  { projectId, before }: { projectId?: string; before?: Before },
) {
  const unanswered = and(
    eq(requests.status, 'open'),
    inArray(requests.projectId, projectsInScope(viewer, projectId)),
    olderThan(before, requests.requestedAt, requests.id),
  );

  return pageOf(await listRequests(services, viewer, unanswered), (row) => row.requestedAt);
}

/** The record's project, if a client can sign it now and the viewer may open it. */
async function projectToSignOn(db: Database, viewer: Viewer, { kind, recordId }: NamedRecord) {
  const projectId = await signableOf(kind).projectIfSignable(db, recordId);
  if (!projectId || accessProblem(viewer, kind, projectId)) return null;

  return getProject(db, projectId);
}

async function clientSignaturesOn(db: Database, viewer: Viewer, recordId: string) {
  const first = await firstAttachedTo(db, recordId);
  if (!first || accessProblem(viewer, first.kind, first.projectId)) return [];

  return (await witnessedSignatures(db, [recordId])).filter(({ attached }) => attached);
}

/** Who signed a record after it was submitted, or else how its latest link stands. */
export async function getSigningStatus(services: Services, viewer: Viewer, record: NamedRecord) {
  const signatures = await clientSignaturesOn(services.db, viewer, record.recordId);
  const [request] = await listRequests(services, viewer, eq(requests.recordId, record.recordId));
  const project = await projectToSignOn(services.db, viewer, record);

  return {
    signatures,
    request: request ?? null,
    canSendLink: project !== null && signatures.length === 0 && worksInOffice(viewer),
    clientEmail: project?.clientEmail ?? '',
  };
}

export function sendNewLink(
  services: Services,
  viewer: Viewer,
  record: NamedRecord,
  recipient: string,
): Promise<void> {
  return writeToCompany(services, viewer.company.id, async (write) => {
    const project = await projectToSignOn(write.tx, viewer, record);
    if (!project) throw refusal(404, 'This record can’t be signed now, or you can’t open it.');

    const signature = await firstAttachedTo(write.tx, record.recordId);
    if (signature) throw refusal(409, `${signature.signerName} has already signed this.`);

    const actorName = viewer.user.name;
    await requestSignature(write, { ...record, projectId: project.id, recipient, actorName });
  });
}
