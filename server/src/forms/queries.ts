import type { Viewer } from '@triplicate/domain/auth/access';
import type { Form } from '@triplicate/domain/forms/form';
import type { RfiAnswer } from '@triplicate/domain/forms/rfi';
import { and, eq, inArray, ne, or, type SQL } from 'drizzle-orm';
import { toCompany } from '../company/queries.ts';
import { companies } from '../company/tables.ts';
import type { Database } from '../database/connect.ts';
import { found } from '../http/refusals.ts';
import { projectColumns } from '../projects/queries.ts';
import { projects } from '../projects/tables.ts';
import { toTemplate } from '../templates/queries.ts';
import { templates } from '../templates/tables.ts';
import { forms, type FormRow } from './tables.ts';

function rfiAnswerOf(row: FormRow): RfiAnswer | null {
  const { rfiAnswer: text, rfiAnsweredBy: answeredBy, rfiAnsweredAt: answeredAt } = row;
  if (text === null || answeredBy === null || answeredAt === null) return null;

  return { text, answeredBy, answeredAt: answeredAt.toISOString() };
}

/** The form as it was submitted, which is all that anyone but its author may see. */
export function toForm(row: FormRow): Form {
  const { companyId, deviceId, revision, updatedAt, deleted, stamp, ...stored } = row;
  const { search, rfiNeededBy, rfiAnsweredBy, rfiAnsweredAt, ...form } = stored;

  return {
    ...form,
    createdAt: row.createdAt.toISOString(),
    submittedAt: row.submittedAt?.toISOString() ?? null,
    rfiAnswer: rfiAnswerOf(row),
    rework: null,
  };
}

/** The copy for the viewer's phones. */
export function toFormFor(viewer: Viewer, row: FormRow): Form {
  return { ...toForm(row), rework: row.createdBy === viewer.user.id ? row.rework : null };
}

export function notOthersDrafts(viewer: Viewer) {
  return or(ne(forms.status, 'draft'), eq(forms.createdBy, viewer.user.id));
}

export function formsVisibleTo(viewer: Viewer) {
  return and(
    inArray(forms.projectId, viewer.user.projectIds),
    notOthersDrafts(viewer),
    eq(forms.deleted, false),
  );
}

export async function getVisibleForm(db: Database, viewer: Viewer, id: string): Promise<FormRow> {
  const [row] = await db
    .select()
    .from(forms)
    .where(and(eq(forms.id, id), formsVisibleTo(viewer)));
  return found(row, 'form');
}

/** A form with all that is needed to show it. Routes pass `formsVisibleTo(viewer)` as the scope. */
export async function getFormDetail(db: Database, id: string, scope?: SQL) {
  const [row] = await db
    .select({ form: forms, template: templates, project: projectColumns, company: companies })
    .from(forms)
    .innerJoin(
      templates,
      and(eq(templates.id, forms.templateId), eq(templates.version, forms.templateVersion)),
    )
    .innerJoin(projects, eq(projects.id, forms.projectId))
    .innerJoin(companies, eq(companies.id, forms.companyId))
    .where(and(eq(forms.id, id), scope));

  const { form, template, project, company } = found(row, 'form');
  return {
    form: toForm(form),
    template: toTemplate(template),
    project,
    company: toCompany(company),
  };
}

export type FormDetail = Awaited<ReturnType<typeof getFormDetail>>;
