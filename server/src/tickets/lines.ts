import type { LabourLine, Lines, MaterialLine } from '@triplicate/domain/tickets/lines';
import { hoursSchema, quantitySchema } from '@triplicate/domain/values/decimal';
import { inArray } from 'drizzle-orm';
import type { ZodType } from 'zod';
import type { Database } from '../database/connect.ts';
import { ticketLabour, ticketMaterials } from './tables.ts';

/** An entry's two columns: its number, or else the text that was typed in its place. */
function columnsOf(entry: string, schema: ZodType<string>): [string, string | null] {
  const { data: number } = schema.safeParse(entry);
  return number === undefined ? ['0', entry] : [number, null];
}

function labourRow(ticketId: string, line: LabourLine, position: number) {
  const [regHours, typedRegHours] = columnsOf(line.regHours, hoursSchema);
  const [otHours, typedOtHours] = columnsOf(line.otHours, hoursSchema);
  return { ...line, ticketId, position, regHours, typedRegHours, otHours, typedOtHours };
}

function materialRow(ticketId: string, line: MaterialLine, position: number) {
  const [quantity, typedQuantity] = columnsOf(line.quantity, quantitySchema);
  return { ...line, ticketId, position, quantity, typedQuantity };
}

function toLabourLine(row: typeof ticketLabour.$inferSelect): LabourLine {
  const { ticketId, position, typedRegHours, typedOtHours, ...line } = row;
  return {
    ...line,
    regHours: typedRegHours ?? line.regHours,
    otHours: typedOtHours ?? line.otHours,
  };
}

function toMaterialLine(row: typeof ticketMaterials.$inferSelect): MaterialLine {
  const { ticketId, position, typedQuantity, ...line } = row;
  return { ...line, quantity: typedQuantity ?? line.quantity };
}

export async function replaceLines(tx: Database, written: (Lines & { id: string })[]) {
  const ids = written.map(({ id }) => id);
  await tx.delete(ticketLabour).where(inArray(ticketLabour.ticketId, ids));
  await tx.delete(ticketMaterials).where(inArray(ticketMaterials.ticketId, ids));

  const labourRows = written.flatMap(({ id, labour }) =>
    labour.map((line, position) => labourRow(id, line, position)),
  );
  const materialRows = written.flatMap(({ id, materials }) =>
    materials.map((line, position) => materialRow(id, line, position)),
  );

  if (labourRows.length > 0) await tx.insert(ticketLabour).values(labourRows);
  if (materialRows.length > 0) await tx.insert(ticketMaterials).values(materialRows);
}

/** Reads these tickets' lines at once, and gives a way to look up each ticket's. */
export async function readLines(db: Database, ids: string[]): Promise<(id: string) => Lines> {
  const labourRows = await db
    .select()
    .from(ticketLabour)
    .where(inArray(ticketLabour.ticketId, ids))
    .orderBy(ticketLabour.position);
  const materialRows = await db
    .select()
    .from(ticketMaterials)
    .where(inArray(ticketMaterials.ticketId, ids))
    .orderBy(ticketMaterials.position);

  const labour = Map.groupBy(labourRows, (row) => row.ticketId);
  const materials = Map.groupBy(materialRows, (row) => row.ticketId);

  return (id) => ({
    labour: labour.get(id)?.map(toLabourLine) ?? [],
    materials: materials.get(id)?.map(toMaterialLine) ?? [],
  });
}
