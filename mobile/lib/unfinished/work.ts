import { snapshotOf } from '@triplicate/domain/signatures/signature';
import { count, eq } from 'drizzle-orm';
import type { Account } from '@/lib/auth/account';
import type { LocalDatabase } from '@/lib/device';
import { upsert } from '@/lib/sync/upsert';
import { unfinishedWork, type Editor } from './tables';

/** The same each time that an editor is opened on the same thing. */
export const unfinishedIdOf = (editor: Editor) => snapshotOf(editor);

const typedIn = (editor: Editor) => eq(unfinishedWork.id, unfinishedIdOf(editor));

export function findUnfinished<Values>(db: LocalDatabase, editor: Editor): Values | undefined {
  // Each kind of editor reads back only what it wrote itself.
  return db.select().from(unfinishedWork).where(typedIn(editor)).get()?.values as
    Values | undefined;
}

export function unfinishedOfKind<Values>(db: LocalDatabase, kind: Editor['kind']): Values[] {
  return listUnfinished(db)
    .filter(({ editor }) => editor.kind === kind)
    .flatMap(({ editor }) => findUnfinished<Values>(db, editor) ?? []);
}

export function listUnfinished(db: LocalDatabase) {
  const { id, editor, title } = unfinishedWork;
  return db.select({ id, editor, title }).from(unfinishedWork).orderBy(title).all();
}

export function countUnfinished(db: LocalDatabase): number {
  return db.select({ total: count() }).from(unfinishedWork).get()?.total ?? 0;
}

export function keepUnfinished(
  { db, changed }: Account,
  editor: Editor,
  title: string,
  values: unknown,
): void {
  upsert(db, unfinishedWork, [{ id: unfinishedIdOf(editor), editor, title, values }]);
  changed.emit([editor.kind]);
}

/** For the transaction that stores the finished record. */
export function clearUnfinished(tx: LocalDatabase, editor: Editor): void {
  tx.delete(unfinishedWork).where(typedIn(editor)).run();
}

export function discardUnfinished({ db, changed }: Account, editor: Editor): void {
  clearUnfinished(db, editor);
  changed.emit([editor.kind]);
}
