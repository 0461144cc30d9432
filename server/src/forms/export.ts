import type { Viewer } from '@triplicate/domain/auth/access';
import { questionsOf } from '@triplicate/domain/forms/answer-rules';
import { exportedAnswer } from '@triplicate/domain/forms/exported-answers';
import { formBadges } from '@triplicate/domain/forms/form';
import { isNumeric } from '@triplicate/domain/forms/printed-answers';
import type { Field, Template } from '@triplicate/domain/templates/template';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Database } from '../database/connect.ts';
import { newestFirst, olderThan } from '../database/paging.ts';
import { found } from '../http/refusals.ts';
import { projects } from '../projects/tables.ts';
import { formatSchema, type Spreadsheet } from '../spreadsheets/export.ts';
import { findTemplates } from '../templates/queries.ts';
import { formFilterSchema, formsMatching } from './list.ts';
import { forms } from './tables.ts';

export const EXPORT_BATCH_SIZE = 400;
/** A batch also ends here, since a form can hold a megabyte. It counts bytes as stored, compressed. */
const EXPORT_BATCH_BYTES = 250_000;

const FORM_COLUMNS = [
  { header: 'Project number' },
  { header: 'Project' },
  { header: 'Form number', numeric: true },
  { header: 'Status' },
  { header: 'Submitted by' },
  { header: 'Submitted' },
];

export const formExportSchema = formFilterSchema.extend({
  templateId: z.uuid('Pick the template whose answers you want to export.'),
  format: formatSchema,
});

/** The newest version's fields, and after them those that only older versions had. */
function everyFieldOf(newestToOldest: Template[]): Field[] {
  const fields = new Map<string, Field>();

  for (const field of newestToOldest.flatMap((version) => questionsOf(version.fields))) {
    if (!fields.has(field.key)) fields.set(field.key, field);
  }
  return [...fields.values()];
}

/** The newest forms' ids, each with the size of the answers that come before it. */
function newestWithSizes(db: Database, wanted: SQL | undefined) {
  const order = newestFirst(forms.submittedAt, forms.id);
  const bytes = sql`pg_column_size(${forms.values})`;
  const bytesBefore = sql`sum(${bytes}) over (order by ${sql.join(order, sql`, `)}) - ${bytes}`;

  return db
    .select({ id: forms.id, bytesBefore: bytesBefore.as('bytes_before') })
    .from(forms)
    .where(wanted)
    .orderBy(...order)
    .limit(EXPORT_BATCH_SIZE)
    .as('newest');
}

function readBatch(db: Database, timeZone: string, wanted: SQL | undefined) {
  const { id, number, status, authorName, submittedAt, templateVersion, values } = forms;
  const newest = newestWithSizes(db, wanted);

  return db
    .select({
      form: { id, number, status, authorName, submittedAt, templateVersion, values },
      project: { number: projects.number, name: projects.name },
      submitted: sql<string>`to_char(${submittedAt} at time zone ${timeZone}, 'YYYY-MM-DD HH24:MI')`,
    })
    .from(newest)
    .innerJoin(forms, eq(id, newest.id))
    .innerJoin(projects, eq(projects.id, forms.projectId))
    .where(lt(newest.bytesBefore, EXPORT_BATCH_BYTES))
    .orderBy(...newestFirst(submittedAt, id));
}

type Exported = Awaited<ReturnType<typeof readBatch>>[number];

async function* batchesOf(
  db: Database,
  timeZone: string,
  wanted: SQL | undefined,
  toCells: (row: Exported) => string[],
) {
  let batch = await readBatch(db, timeZone, wanted);
  let last = batch.at(-1)?.form;

  while (last?.submittedAt) {
    yield batch.map(toCells);

    const older = olderThan([last.submittedAt.toISOString(), last.id], forms.submittedAt, forms.id);
    batch = await readBatch(db, timeZone, and(wanted, older));
    last = batch.at(-1)?.form;
  }
}

/** One template's answers: a row to a form, and a column to a field of any of its versions. */
export async function answersSheet(
  db: Database,
  viewer: Viewer,
  filter: z.infer<typeof formExportSchema>,
): Promise<Spreadsheet> {
  const { id: companyId, timeZone } = viewer.company;
  const versions = await findTemplates(db, companyId, [filter.templateId]);
  versions.sort((one, other) => other.version - one.version);

  const fields = everyFieldOf(versions);
  const askedIn = new Map(
    versions.map((template) => [
      template.version,
      new Map(template.fields.map((field) => [field.key, field])),
    ]),
  );

  function toCells({ form, project, submitted }: Exported): string[] {
    const answers = fields.map(({ key }) => {
      const asked = askedIn.get(form.templateVersion)?.get(key);
      return asked ? exportedAnswer(asked, form.values[key], timeZone) : '';
    });
    const status = formBadges[form.status].label;

    return [
      project.number,
      project.name,
      String(form.number),
      status,
      form.authorName,
      submitted,
      ...answers,
    ];
  }

  return {
    name: found(versions[0], 'template').name,
    columns: [
      ...FORM_COLUMNS,
      ...fields.map((field) => ({ header: field.label, numeric: isNumeric(field) })),
    ],
    batches: batchesOf(db, timeZone, formsMatching(viewer, filter), toCells),
  };
}
