import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import { perSchema, type Material } from '../lists/entries.ts';
import { isPricedBy } from '../lists/prices.ts';
import type { Project } from '../projects/project.ts';
import { calendarDateSchema } from '../values/dates.ts';
import { decimalSchema, moneySchema, unitPriceSchema, zeroIfBlank } from '../values/decimal.ts';
import { longText, shortText } from '../values/text.ts';
import { goodsSchema, lineNumberSchema, linesSchema } from './lines.ts';
import type { PurchaseOrder } from './order.ts';
import { linesToOrder, type MaterialRequest } from './request.ts';
import type { Supplier } from './supplier.ts';

export const HOW_TO_SPLIT =
  'Lines that you take off this PO stay on the request, for another supplier.';

const newLineSchema = goodsSchema.extend({
  requestLine: lineNumberSchema.nullable(),
  code: shortText,
  unitPrice: z.string().trim().min(1, 'Enter a price').pipe(unitPriceSchema),
  per: perSchema,
});
export type NewOrderLine = z.infer<typeof newLineSchema>;

const termsSchema = z.object({
  projectId: z.uuid('Pick a project'),
  requestId: z.uuid().nullable(),
  supplierId: z.uuid('Pick a supplier'),
  deliverTo: longText.trim().min(1, 'Say where to deliver'),
  neededBy: z
    .string()
    .nullable()
    .transform((typed) => typed || null)
    .pipe(calendarDateSchema.nullable()),
  note: longText.trim(),
  lines: linesSchema(newLineSchema),
  taxRate: zeroIfBlank.pipe(decimalSchema({ decimals: 4, min: 0, max: 100 })),
  freight: zeroIfBlank.pipe(moneySchema),
});

/** What a buyer decides. The server sets the number, the totals and the status. */
export const newOrderSchema = termsSchema.extend({
  /** Made when the editor opens, so that sending it twice issues one order. */
  id: z.uuid(),
  /** Has no effect for a supplier with no email address. */
  emailSupplier: z.boolean(),
});
export type NewOrder = z.infer<typeof newOrderSchema>;

export function hasSameTerms(issued: PurchaseOrder, sent: NewOrder): boolean {
  return isEqual(termsSchema.parse(issued), termsSchema.parse(sent));
}

export function unlistedLine(name: string): NewOrderLine {
  return {
    requestLine: null,
    materialId: null,
    name,
    code: '',
    unit: '',
    qty: '',
    unitPrice: '',
    per: 1,
  };
}

/** An unpriced material leaves the price blank, for the buyer to fill in. */
export function listedLine({ id, name, code, unit, unitPrice, per }: Material): NewOrderLine {
  return { ...unlistedLine(name), materialId: id, code, unit, unitPrice: unitPrice ?? '', per };
}

type Site = Pick<Project, 'id' | 'name' | 'address'>;

export function blankOrder(id: string, project: Site): NewOrder {
  return {
    id,
    projectId: project.id,
    requestId: null,
    supplierId: '',
    deliverTo: `${project.name}\n${project.address}`.trim(),
    neededBy: '',
    note: '',
    lines: [],
    taxRate: '',
    freight: '',
    emailSupplier: true,
  };
}

/** An order for what is left of a request, at the prices that hold on its project. */
export function orderForRequest(
  blank: NewOrder,
  request: MaterialRequest,
  materialInForce: (materialId: string) => Material | null,
): NewOrder {
  const lines = linesToOrder(request).map(({ number, materialId, name, unit, qty }) => {
    const material = materialId === null ? null : materialInForce(materialId);
    const line = material ? listedLine(material) : unlistedLine(name);
    const unitPrice = isPricedBy(unit, line) ? line.unitPrice : '';

    return { ...line, requestLine: number, name, unit, qty, unitPrice };
  });

  return { ...blank, requestId: request.id, neededBy: request.neededBy, lines };
}

/** Why these lines can't be ordered from the request as it stands now, or null if they can. */
export function problemOrdering(
  request: MaterialRequest,
  { id, lines }: Pick<NewOrder, 'id' | 'lines'>,
): string | null {
  if (request.status === 'cancelled') return 'This request was cancelled.';

  const wanted = new Set(lines.map((line) => line.requestLine));
  const elsewhere = request.lines.filter(({ orderId }) => orderId !== null && orderId !== id);
  const taken = elsewhere.filter((line) => wanted.has(line.number));
  if (taken.length === 0) return null;

  return `Already on another PO: ${taken.map((line) => line.name).join('; ')}. Take that off this order to issue the rest.`;
}

/** What issuing will do, for the buyer's last look. */
export function describeSending(
  { supplierId, emailSupplier }: NewOrder,
  suppliers: Supplier[],
): string {
  const { name = 'the supplier', email = '' } = suppliers.find(({ id }) => id === supplierId) ?? {};
  const sending =
    emailSupplier && email !== ''
      ? `The PDF goes to ${name} at ${email}.`
      : `No email goes to ${name}.`;

  return `${sending} An issued PO can be voided, but not changed.`;
}
