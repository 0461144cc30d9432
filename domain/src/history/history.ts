import * as z from 'zod';
import { kinds, type Kind } from '../sync/kinds.ts';
import { instantSchema } from '../values/dates.ts';

/** Reads as a sentence: "Dana Reyes" "submitted" "Daily report #12". Drafts have no history. */
export const historyEventSchema = z.object({
  id: z.uuid(),
  projectId: z.uuid(),
  kind: z.enum(kinds),
  recordId: z.uuid(),
  actorName: z.string(),
  action: z.string(),
  title: z.string(),
  detail: z.string().nullable(),
  at: instantSchema,
  /** Counts up, and so orders the events of one write, which share their time. */
  position: z.int(),
});
export type HistoryEvent = z.infer<typeof historyEventSchema>;

const OFFICE_FOLDERS: Partial<Record<Kind, string>> = {
  project: 'projects',
  form: 'forms',
  timecard: 'timecards',
  ticket: 'tickets',
  changeOrder: 'change-orders',
  materialRequest: 'material-requests',
  purchaseOrder: 'purchase-orders',
};

/** Where the office web app shows a record. */
export function officePathOf(kind: Kind, recordId: string): string {
  const folder = OFFICE_FOLDERS[kind];
  return folder ? `/${folder}/${recordId}` : '/';
}
