import type { Viewer } from '@triplicate/domain/auth/access';
import type { Kind } from '@triplicate/domain/sync/kinds';
import type { ServerCopy } from '@triplicate/domain/sync/protocol';
import { and, eq, gt, inArray, isNull, lte, or, sql, type Column } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';

export interface Position {
  stamp: number;
  id: string;
}

/** The rows that a pull wants next: stamped above `from` and up to `upTo`, past `after`. */
export interface PullWindow {
  viewer: Viewer;
  from: number;
  upTo: number;
  after: Position | null;
  /** Projects that the viewer joined since `from`. All of their rows are wanted. */
  joinedProjectIds: string[];
  limit: number;
}

/** How one kind of row reaches phones. `read` gives them ordered by stamp, then id. */
export interface Feed {
  kind: Kind;
  /** Signatures carry a copy of what was signed, so a signed record can reach a megabyte. */
  hasLargeRows?: boolean;
  read(db: Database, window: PullWindow): Promise<(Position & { record: ServerCopy })[]>;
}

type Stamped = Record<'id' | 'stamp', Column>;
type OfCompany = Stamped & { companyId: Column };
type OfProject = OfCompany & { projectId: Column };

function notYetSent({ after, upTo }: PullWindow, { id, stamp }: Stamped) {
  const pastPosition = after ? sql`(${stamp}, ${id}) > (${after.stamp}, ${after.id})` : undefined;
  return and(lte(stamp, upTo), pastPosition);
}

export function changedIn(window: PullWindow, table: Stamped) {
  return and(gt(table.stamp, window.from), notYetSent(window, table));
}

/** For rows that everyone in the company gets. */
export function companyRowsIn(window: PullWindow, table: OfCompany) {
  return and(eq(table.companyId, window.viewer.company.id), changedIn(window, table));
}

/** For rows of the viewer's projects. A row with no project is the whole company's. */
export function projectRowsIn(window: PullWindow, table: OfProject) {
  const { viewer, from, joinedProjectIds } = window;

  return and(
    eq(table.companyId, viewer.company.id),
    or(isNull(table.projectId), inArray(table.projectId, viewer.user.projectIds)),
    or(gt(table.stamp, from), inArray(table.projectId, joinedProjectIds)),
    notYetSent(window, table),
  );
}
