import type { ListKind } from '../kinds.ts';
import type { ImportField } from './fields.ts';
import { readYesOrNo } from './words.ts';

/** A header, in `plainWords`, that stands for a field. A vague one must also hold fitting cells. */
type ColumnName = [field: ImportField, header: RegExp, holds?: (cells: string[]) => boolean];

/** Line numbers are no codes: the next file's line 1 would overwrite this one's. */
function holdsCodes(cells: string[]): boolean {
  const codes = cells.filter((cell) => /^\S*\d\S*$/.test(cell));
  return codes.length > cells.length / 2 && codes.some((code, index) => code !== `${index + 1}`);
}

const holdsNoCodes = (cells: string[]) => !holdsCodes(cells);
const holdsPerLetters = (cells: string[]) => cells.some((cell) => /^[CE]$/i.test(cell));
const holdsYesOrNo = (cells: string[]) => cells.some((cell) => readYesOrNo(cell) !== undefined);
const holdsItemTypes = (cells: string[]) =>
  cells.every((cell) => /^(equipment|material)$/i.test(cell));

const ACTIVE: ColumnName[] = [
  ['active', /^(is )?active\b/],
  ['active', /\bstatus$/, holdsYesOrNo],
];

const TRADE = /^(labou?r |job )?(trade|craft|class|classification)( name)?$/;
const JOB_TITLE = /^(job )?(title|position|role|occupation)$/;
const UNIT = /^(units?|uom|u ?m|unit of measure(ment)?|measure)$/;

/** The surest names come first. A field and a column are each taken once. */
export const columnNames: Record<ListKind, ColumnName[]> = {
  employees: [
    ['number', /^(employee|empl?|ee|staff|worker|payroll|badge|file) ?(no|number|id|code)$/],
    ['number', /^(id|code|badge)$/],
    ['number', /^no$/, holdsCodes],
    ['firstName', /^(employee |legal )?(first|given|fore)( ?name)?$/],
    ['lastName', /^(employee |legal )?(last|family|sur)( ?name)?$/],
    ['name', /^(full |employee |worker |staff )?name$/],
    ['name', /^(employee|worker|person|crew member|fullname|employeename)s?$/, holdsNoCodes],
    ['number', /^employee$/, holdsCodes],
    ['trade', TRADE],
    ['trade', JOB_TITLE],
    ...ACTIVE,
  ],
  trades: [
    ['name', TRADE],
    ['name', /^(name|trades)$/],
    ['name', JOB_TITLE],
    ['name', /^(description|labou?r( type| category)?)$/],
    ['overtimeRate', /^(?!.*double).*\b(over ?time|o ?t|time and a half|15 ?x)(rate)?\b/],
    ['regularRate', /\b(regular|reg|straight|s ?t|standard|base)(rate)?\b/],
    ['regularRate', /^(?!.*\b(double|dt|date)\b).*\b(rate|hourly|wage|price|cost)\b/],
    ...ACTIVE,
  ],
  materials: [
    ['code', /^(item|product|material|stock|article) ?(code|no|number|id)$|^(code|sku)$/],
    ['code', /\b(part|cat|catalog|catalogue) ?(code|no|number|id)$/],
    ['name', /^((item|material|product|part) ?)?name$/],
    ['name', /^((item|material|product|part|short) ?)?(description|descr?)$/],
    ['name', /^(material|product)s?$/],
    ['name', /^(item|article|part)s?$/],
    ['code', /^(item|material|product|article|part|id|ref|reference|no|upc)$/, holdsCodes],
    ['per', /^(priced? )?per$|^pric(e|ing) (uom|basis|qty)$/],
    ['per', /^pric(e|ing) unit$/, holdsPerLetters],
    ['per', UNIT, holdsPerLetters],
    ['unit', UNIT],
    ['unitPrice', /^(net|your|our) (unit )?(price|cost)\b|^net$/],
    ['unitPrice', /^unit ?(price|cost)\b|^price$/],
    ['unitPrice', /^cost$/],
    ['unitPrice', /^(?!.*\b(total|ext|extended|date|code|old)\b).*\b(price|cost|rate)\b/],
    ['equipment', /^(is )?equipment$/],
    ['equipment', /^(type|kind)$/, holdsItemTypes],
    ...ACTIVE,
  ],
};
