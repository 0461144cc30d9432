import {
  mapsName,
  NO_NAME_COLUMN,
  type ImportChoices,
} from '@triplicate/domain/lists/import/fields';
import type { ImportOutcome, ImportProgress } from '@triplicate/domain/lists/import/progress';
import type { Problem, Reading } from '@triplicate/domain/lists/import/reading';
import type { ListKind } from '@triplicate/domain/lists/kinds';
import { writeToCompany } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import { refusal } from '../http/refusals.ts';
import type { Services } from '../services.ts';
import { planners } from './import-plans.ts';
import { linkOverrides } from './overrides.ts';
import type { Scope } from './scope.ts';
import { storeEntries } from './store.ts';
import { listTables, trades } from './tables.ts';

export const PREVIEW_ROWS = 200;
export const ROWS_PER_BATCH = 2000;

/** A file that has been read, and the list that it is for. */
export interface Import {
  kind: ListKind;
  scope: Scope;
  choices: ImportChoices;
  reading: Reading;
}

function firstOf<Row>(rows: Row[]) {
  return { count: rows.length, first: rows.slice(0, PREVIEW_ROWS) };
}

/** What importing would do. Writes nothing. */
export async function previewImport(db: Database, { kind, scope, reading }: Import) {
  const { rows, problems, headings, ...layout } = reading;
  const plan = await planners[kind](db, scope, rows);

  return {
    ...layout,
    added: firstOf(plan.added),
    updated: firstOf(plan.updated),
    unchanged: plan.unchanged,
    problems: firstOf([...problems, ...plan.problems].sort((one, other) => one.row - other.row)),
    headings: firstOf(headings),
    newTrades: firstOf(plan.newTrades.map((trade) => trade.name)),
  };
}

export type ImportPreview = Awaited<ReturnType<typeof previewImport>>;

function checkProblemsLeftOut([problem]: Problem[], { leaveOutProblems }: ImportChoices) {
  if (problem && !leaveOutProblems) {
    throw refusal(422, `Nothing was imported, because of row ${problem.row}. ${problem.cause}`);
  }
}

/** Refuses an import while the preview still has something to ask. */
export function checkSettled({ reading, choices }: Import): void {
  if (!mapsName(reading.mapping)) throw refusal(422, NO_NAME_COLUMN);
  if (reading.question && !choices.decimalMark) {
    throw refusal(422, `Say how “${reading.question.text}” is meant to be read.`);
  }
  checkProblemsLeftOut(reading.problems, choices);
}

/** Saves all of the file or none. Rows are matched under the lock, so two at once add them once. */
export function runImport(
  services: Services,
  { kind, scope, choices, reading }: Import,
  report: (progress: ImportProgress) => void,
): Promise<ImportOutcome> {
  return writeToCompany(services, scope.companyId, async (write) => {
    const { entries, ...plan } = await planners[kind](write.tx, scope, reading.rows);
    checkProblemsLeftOut(plan.problems, choices);

    await storeEntries(write, trades, plan.newTrades);

    for (let start = 0; start < entries.length; start += ROWS_PER_BATCH) {
      const batch = entries.slice(start, start + ROWS_PER_BATCH);
      await storeEntries(write, listTables[kind], batch);
      report({ type: 'progress', saved: start + batch.length, total: entries.length });
    }
    if (kind !== 'employees') await linkOverrides(write, listTables[kind]);

    return {
      type: 'done',
      added: plan.added.length,
      updated: plan.updated.length,
      unchanged: plan.unchanged,
      leftOut: reading.problems.length + plan.problems.length,
    };
  });
}
