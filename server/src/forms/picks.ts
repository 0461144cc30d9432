import type { Answers } from '@triplicate/domain/forms/answers';
import { pickedIdsOf, type PickKind } from '@triplicate/domain/forms/picks';
import type { Field } from '@triplicate/domain/templates/template';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { refusal } from '../http/refusals.ts';
import { employees, materials } from '../lists/tables.ts';

const LISTS = { employee: employees, material: materials };

interface FilledForm {
  projectId: string;
  fields: Field[];
  values: Answers;
}

async function checkKind(db: Database, companyId: string, kind: PickKind, filled: FilledForm[]) {
  const picks = filled.flatMap(({ projectId, fields, values }) =>
    pickedIdsOf(kind, fields, values).map((id) => ({ id, projectId })),
  );
  if (picks.length === 0) return;

  const list = LISTS[kind];
  const entries = await db
    .select({ id: list.id, projectId: list.projectId })
    .from(list)
    .where(
      and(eq(list.companyId, companyId), inArray(list.id, [...new Set(picks.map(({ id }) => id))])),
    );
  const projectOf = new Map(entries.map(({ id, projectId }) => [id, projectId]));

  const listed = picks.every(
    ({ id, projectId }) => projectOf.get(id) === null || projectOf.get(id) === projectId,
  );
  if (!listed) {
    throw refusal(422, `One ${kind} in this form is not on the project’s list. Pick again.`);
  }
}

/** Refuses a form that names an employee or a material of another company or project. */
export async function checkPicks(
  db: Database,
  companyId: string,
  filled: FilledForm[],
): Promise<void> {
  await checkKind(db, companyId, 'employee', filled);
  await checkKind(db, companyId, 'material', filled);
}
