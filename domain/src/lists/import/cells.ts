import Big from 'big.js';
import type * as z from 'zod';
import { unitPriceSchema, type Decimal } from '../../values/decimal.ts';
import { shortText } from '../../values/text.ts';
import { fieldLabels, type DecimalMark, type ImportField, type Mapping } from './fields.ts';
import { readingsOf, readsTwoWays } from './numbers.ts';
import { textOf, type Cell } from './sheet.ts';
import { readYesOrNo } from './words.ts';

const QUOTED_LENGTH = 40;
const PRICE_DECIMALS = 4;
const SHORTENED_BY_EXCEL = /^\d[.,]\d+E\+\d+$/;

/** Why a row can't be imported, in words for the user. */
export class RowProblem extends Error {}

export interface Layout {
  header: Cell[];
  mapping: Mapping;
  decimalMark: DecimalMark | undefined;
}

/** Reads one row's cells by field. An empty cell or a missing column gives undefined. */
export function cellsOf(row: Cell[], { header, mapping, decimalMark }: Layout) {
  function cellIn(cells: Cell[], field: ImportField) {
    const column = mapping[field];
    return column === undefined ? undefined : cells[column];
  }

  function problem(field: ImportField, cause: string) {
    const value = textOf(cellIn(row, field));
    const quoted = value.length > QUOTED_LENGTH ? `${value.slice(0, QUOTED_LENGTH)}…` : value;
    return new RowProblem(`${fieldLabels[field]} “${quoted}” ${cause}`);
  }

  function checked(field: ImportField, schema: z.ZodType<string>, value: string): string {
    const { data, error } = schema.safeParse(value);
    if (error) throw problem(field, `can’t be used. ${error.issues[0]?.message}.`);
    return data;
  }

  function text(field: ImportField): string | undefined {
    const value = textOf(cellIn(row, field));
    return value ? checked(field, shortText, value) : undefined;
  }

  function code(field: ImportField): string | undefined {
    const value = text(field);
    if (value && SHORTENED_BY_EXCEL.test(value)) {
      throw problem(field, 'was shortened by Excel. Format the column as text and save again.');
    }
    return value;
  }

  function number(field: ImportField): Decimal | undefined {
    // A formula's result has more decimals than Excel shows.
    const cell = cellIn(row, field);
    if (typeof cell === 'number') return Big(cell).round(PRICE_DECIMALS).toFixed();

    const value = text(field);
    if (value === undefined) return undefined;

    const readings = readingsOf(value);
    const { point, comma } = readings;
    if (readsTwoWays(readings) && !decimalMark) {
      throw problem(field, `can be ${point} or ${comma}. Say which mark the decimals follow.`);
    }

    const read = (decimalMark && readings[decimalMark]) ?? point ?? comma;
    if (read === null) throw problem(field, 'is not a number. Leave it empty if there is none.');
    return read;
  }

  function price(field: ImportField): Decimal | undefined {
    const value = number(field);
    return value && checked(field, unitPriceSchema, value);
  }

  function yesOrNo(field: ImportField): boolean | undefined {
    const value = text(field);
    if (value === undefined) return undefined;

    const answer = readYesOrNo(value);
    if (answer === undefined) throw problem(field, 'should be yes or no.');
    return answer;
  }

  const has = (field: ImportField) => mapping[field] !== undefined;
  const headerOf = (field: ImportField) => textOf(cellIn(header, field));

  return { has, headerOf, problem, text, code, price, yesOrNo };
}

export type Cells = ReturnType<typeof cellsOf>;
