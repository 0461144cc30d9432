import { meSchema, viewerOf, type Viewer } from '@triplicate/domain/auth/access';
import { kinds } from '@triplicate/domain/sync/kinds';
import { pullPageSchema, type PulledRow, type PullPage } from '@triplicate/domain/sync/protocol';
import { eq, inArray } from 'drizzle-orm';
import { Refused } from '@/lib/api';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { removePicturesOfGoneRecords } from '@/lib/media/storage';
import { forgetHidden, hasLostAccess } from './access';
import { readState, writeState } from './state';
import { replicas } from './subjects';
import { outbox } from './tables';

/** Rows of records with unsent work are kept beside that work, not written over it. */
function withoutUnsent(tx: LocalDatabase, rows: PulledRow[]): PulledRow[] {
  const unsent = tx.select({ id: outbox.recordId }).from(outbox).all();
  const unsentIds = new Set(unsent.map(({ id }) => id));

  for (const row of rows.filter(({ id }) => unsentIds.has(id))) {
    tx.update(outbox).set({ serverCopy: row.record }).where(eq(outbox.recordId, row.id)).run();
  }

  return rows.filter(({ id }) => !unsentIds.has(id));
}

function storeRows(tx: LocalDatabase, rows: PulledRow[]): void {
  for (const { kind, table, store } of replicas) {
    const ofKind = rows.filter((row) => row.kind === kind);
    const records = ofKind.flatMap((row) => row.record ?? []);
    const removedIds = ofKind.filter((row) => !row.record).map((row) => row.id);

    if (records.length > 0) store(tx, records);
    if (removedIds.length > 0) tx.delete(table).where(inArray(table.id, removedIds)).run();
  }
}

type Page = Omit<PullPage, 'viewer'> & { viewer: Viewer | null };

/** A page and its position are stored together, so a kill between them can't skip a page. */
function storePage(account: Account, { viewer, rows, next, more }: Page): void {
  const { db, device, changed } = account;
  const lastViewer = readState(db).viewer;
  const accessChanged = JSON.stringify(viewer) !== JSON.stringify(lastViewer);

  db.transaction((tx) => {
    if (accessChanged) forgetHidden(tx, viewer);
    storeRows(tx, withoutUnsent(tx, rows));
    writeState(tx, { viewer, since: next });
    if (!more) writeState(tx, { lastSyncAt: device.now().toISOString() });
  });

  const touched = kinds.filter((kind) => accessChanged || rows.some((row) => row.kind === kind));
  changed.emit([...touched, 'state']);
  if (hasLostAccess(lastViewer, viewer)) removePicturesOfGoneRecords(account);
}

const NO_COMPANY: Page = { viewer: null, rows: [], next: '', more: false, renewedToken: null };

async function fetchPage({ api, db }: Account): Promise<Page> {
  try {
    return await api.get(`/sync/pull?since=${readState(db).since}`, pullPageSchema);
  } catch (error) {
    const forbidden = error instanceof Refused && error.status === 403;
    if (forbidden && viewerOf(await api.get('/me', meSchema)) === null) return NO_COMPANY;
    throw error;
  }
}

export async function pullPage(account: Account): Promise<{ rowCount: number; more: boolean }> {
  const page = await fetchPage(account);
  storePage(account, page);

  // The old token still works, so a locked keychain only puts the renewal off to the next sync.
  if (page.renewedToken) {
    await account.renewToken(page.renewedToken).catch(account.device.reportError);
  }

  return { rowCount: page.rows.length, more: page.more };
}
