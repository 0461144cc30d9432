import { accessProblem, type Viewer } from '@triplicate/domain/auth/access';
import type { Kind } from '@triplicate/domain/sync/kinds';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import { insertRows } from '../database/insert-rows.ts';
import { refusal } from '../http/refusals.ts';
import { media, mediaLinks, type Media } from './tables.ts';

/** Nobody can attach a file that they didn't upload, which would let them read it. */
export async function checkUploadedBy(db: Database, viewer: Viewer, keys: string[]): Promise<void> {
  const distinct = [...new Set(keys)];
  if (distinct.length === 0) return;

  const own = await db.$count(
    media,
    and(inArray(media.key, distinct), eq(media.uploadedBy, viewer.user.id)),
  );
  if (own < distinct.length) {
    throw refusal(422, 'A photo or signature in this record has not been uploaded.');
  }
}

interface RecordFiles {
  kind: Kind;
  recordId: string;
  projectId: string;
  /** A draft's files are for their uploader alone. */
  draft: boolean;
  keys: string[];
}

/** Makes files as visible as the records that hold them. */
export async function linkMedia({ tx }: Write, records: RecordFiles[]): Promise<void> {
  const links = records.flatMap(({ keys, ...record }) =>
    [...new Set(keys)].map((key) => ({ ...record, key })),
  );
  if (links.length === 0) return;

  await tx.execute(sql`
    ${insertRows(mediaLinks, links)}
    on conflict (key, record_id) do update set draft = excluded.draft`);
}

export async function findVisibleMedia(
  db: Database,
  viewer: Viewer,
  key: string,
): Promise<Media | undefined> {
  const rows = await db
    .select({ file: media, link: mediaLinks })
    .from(media)
    .leftJoin(mediaLinks, eq(mediaLinks.key, media.key))
    .where(and(eq(media.key, key), eq(media.companyId, viewer.company.id)));

  const visible = rows.find(({ file, link }) => {
    const own = file.uploadedBy === viewer.user.id;
    if (!link) return own || key === viewer.company.logoKey;
    return accessProblem(viewer, link.kind, link.projectId) === null && (own || !link.draft);
  });

  return visible?.file;
}
