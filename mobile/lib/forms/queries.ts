import type { Form, FormStatus } from '@triplicate/domain/forms/form';
import type { Category } from '@triplicate/domain/templates/template';
import { localNoonOf, type CalendarDate } from '@triplicate/domain/values/dates';
import { searchWords } from '@triplicate/domain/values/search';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { and, between, count, desc, eq, notInArray, sql } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/device';
import { outbox } from '@/lib/sync/tables';
import { syncStateColumn } from '@/lib/sync/unsent';
import { forms, type LocalForm } from './tables';

/** Whole days, by this device's calendar. */
export interface Period {
  label: string;
  from: CalendarDate;
  to: CalendarDate;
}

export interface FormFilter {
  projectId: string;
  category?: Category;
  status?: FormStatus;
  period?: Period;
  search?: string;
}

function startedIn({ from, to }: Period) {
  const start = startOfDay(localNoonOf(from)).toISOString();
  const end = endOfDay(localNoonOf(to)).toISOString();
  return between(forms.createdAt, start, end);
}

export function listForms(db: LocalDatabase, filter: FormFilter, limit: number) {
  const { id, name, number, summary, status, authorName, createdAt, recovered } = forms;

  return db
    .select({
      id,
      name,
      number,
      summary,
      status,
      authorName,
      createdAt,
      recovered,
      syncState: syncStateColumn,
    })
    .from(forms)
    .leftJoin(outbox, eq(outbox.recordId, id))
    .where(
      and(
        eq(forms.projectId, filter.projectId),
        filter.category && eq(forms.category, filter.category),
        filter.status && eq(status, filter.status),
        filter.period && startedIn(filter.period),
        ...searchWords(filter.search ?? '').map((word) => sql`instr(${forms.search}, ${word})`),
      ),
    )
    .orderBy(desc(createdAt))
    .limit(limit)
    .all();
}

export function findForm(db: LocalDatabase, id: string): LocalForm | null {
  return db.select().from(forms).where(eq(forms.id, id)).get() ?? null;
}

/** The newest form of the same template that the same author submitted on the same project. */
export function findLastForm(db: LocalDatabase, like: Form): LocalForm | null {
  const last = db
    .select()
    .from(forms)
    .where(
      and(
        eq(forms.projectId, like.projectId),
        eq(forms.templateId, like.templateId),
        eq(forms.createdBy, like.createdBy),
        notInArray(forms.status, ['draft', 'void']),
      ),
    )
    .orderBy(desc(forms.createdAt))
    .limit(1)
    .get();

  return last ?? null;
}

export function countRejectedForms(db: LocalDatabase, projectId: string, authorId: string): number {
  const rejected = and(
    eq(forms.projectId, projectId),
    eq(forms.status, 'rejected'),
    eq(forms.createdBy, authorId),
  );

  return db.select({ total: count() }).from(forms).where(rejected).get()?.total ?? 0;
}
