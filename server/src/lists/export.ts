import { fieldLabels, priceFields } from '@triplicate/domain/lists/import/fields';
import { storedFieldsOf, type RowValues } from '@triplicate/domain/lists/import/values';
import { listWords, type ListKind } from '@triplicate/domain/lists/kinds';
import type { Decimal } from '@triplicate/domain/values/decimal';
import type { Database } from '../database/connect.ts';
import { getProject } from '../projects/queries.ts';
import type { Spreadsheet } from '../spreadsheets/export.ts';
import { selectEmployees, selectMaterials, selectTrades } from './queries.ts';
import { inScope, type Scope } from './scope.ts';
import { listTables } from './tables.ts';

const SELECTS = { employees: selectEmployees, trades: selectTrades, materials: selectMaterials };

/** Two or four decimals, and never three: 1.284 could be read back as 1,284. */
function unmistakable(price: Decimal): string {
  const [whole, decimals = ''] = price.split('.');
  return `${whole}.${decimals.padEnd(decimals.length > 2 ? 4 : 2, '0')}`;
}

function cellOf(entry: RowValues, field: keyof RowValues): string {
  const value = entry[field] ?? '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';

  return value !== '' && priceFields.includes(field) ? unmistakable(`${value}`) : `${value}`;
}

/** A whole list, inactive entries too, in a form that imports unchanged. */
export async function listSheet(db: Database, kind: ListKind, scope: Scope): Promise<Spreadsheet> {
  const table = listTables[kind];
  const entries = await SELECTS[kind](db, inScope(table, scope)).orderBy(table.search);
  const project = scope.projectId ? await getProject(db, scope.projectId) : null;
  const fields = storedFieldsOf(kind);

  return {
    name: project ? `${listWords[kind].title}, ${project.name}` : listWords[kind].title,
    columns: fields.map((field) => ({
      header: fieldLabels[field],
      numeric: field === 'per' || priceFields.includes(field),
    })),
    batches: [entries.map((entry) => fields.map((field) => cellOf(entry, field)))],
  };
}
