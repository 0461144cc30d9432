import { MAX_NAME_LENGTH } from '../../limits.ts';
import type { Employee, Material, Trade } from '../entries.ts';
import type { ListKind } from '../kinds.ts';
import { RowProblem, type Cells } from './cells.ts';
import { importFields } from './fields.ts';
import { perInHeader, plainWords, readPer } from './words.ts';

type Ids = 'id' | 'projectId' | 'overridesId' | 'tradeId';

/** What a row says of an entry. Whatever it leaves out stays as it is. */
export type RowValues = Partial<Omit<Employee & Trade & Material, Ids>> & {
  name: string;
  /** An employee's trade, by its name. */
  trade?: string;
};

/** What a new entry has where its row says nothing. */
export const blankValues = {
  employees: { number: '', name: '', trade: '', active: true },
  trades: { name: '', regularRate: null, overtimeRate: null, active: true },
  materials: {
    code: '',
    name: '',
    unit: '',
    unitPrice: null,
    per: 1,
    equipment: false,
    active: true,
  },
} satisfies Record<ListKind, RowValues>;

/** The columns of a list's export and of an import's preview. */
export function storedFieldsOf(kind: ListKind) {
  return importFields[kind].filter((field) => field !== 'firstName' && field !== 'lastName');
}

function checkedName(name: string | undefined): string {
  if (!name) throw new RowProblem('It has no name.');
  if (name.length > MAX_NAME_LENGTH) throw new RowProblem('Its name is too long.');
  return name;
}

/** Beside a column of last names, one called "Name" may hold whole names or first names. */
function fullName(cells: Cells): string {
  const name = cells.text('name') ?? '';
  const firstName = cells.text('firstName') ?? '';
  const lastName = cells.text('lastName') ?? '';

  const isWhole =
    name !== '' && ` ${plainWords(name)} `.includes(` ${plainWords(lastName || firstName)} `);
  return isWhole ? name : [firstName, name, lastName].filter(Boolean).join(' ');
}

function readEmployee(cells: Cells): RowValues {
  return {
    number: cells.code('number'),
    name: checkedName(fullName(cells)),
    trade: cells.text('trade'),
    active: cells.yesOrNo('active'),
  };
}

function readTrade(cells: Cells): RowValues {
  return {
    name: checkedName(cells.text('name')),
    regularRate: cells.price('regularRate'),
    overtimeRate: cells.price('overtimeRate'),
    active: cells.yesOrNo('active'),
  };
}

/** How many of what the price is for. */
function readQuantity(cells: Cells): Pick<RowValues, 'per' | 'unit'> {
  const unit = cells.text('unit');
  const text = cells.text('per');

  if (text === undefined) {
    const perOfFile =
      perInHeader(cells.headerOf('unitPrice')) ?? (cells.has('per') ? 1 : undefined);
    return { unit, per: cells.text('unitPrice') ? perOfFile : undefined };
  }

  const quantity = readPer(text);
  if (!quantity) throw cells.problem('per', 'should be 1, 100 or 1,000, or else E, C or M.');

  // A price per roll is for a roll, even where the unit column says ft.
  const namesOtherUnit = quantity.unit && quantity.unit !== plainWords(unit ?? '');
  return { per: quantity.per, unit: namesOtherUnit ? quantity.unit : unit };
}

function readMaterial(cells: Cells): RowValues {
  return {
    code: cells.code('code'),
    name: checkedName(cells.text('name')),
    unitPrice: cells.price('unitPrice'),
    ...readQuantity(cells),
    equipment: cells.yesOrNo('equipment'),
    active: cells.yesOrNo('active'),
  };
}

const READERS = { employees: readEmployee, trades: readTrade, materials: readMaterial };

/** Throws a `RowProblem` for a row that can't be imported. */
export function readValues(kind: ListKind, cells: Cells): RowValues {
  const values = READERS[kind](cells);
  const given = Object.entries(values).filter(([, value]) => value !== undefined);

  return { ...Object.fromEntries(given), name: values.name };
}
