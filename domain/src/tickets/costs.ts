import type { LabelledText } from '../documents/document.ts';
import type { Per } from '../lists/entries.ts';
import type { Decimal } from '../values/decimal.ts';
import { formatMoney, lineAmount, totalAmount } from '../values/money.ts';
import { counted, type LabourLine, type Lines, type MaterialLine } from './lines.ts';

export const costTypes = ['labour', 'material', 'equipment', 'other'] as const;
export type CostType = (typeof costTypes)[number];

export const costTypeLabels: Record<CostType, string> = {
  labour: 'Labour',
  material: 'Material',
  equipment: 'Equipment',
  other: 'Other',
};

/** One printed line: a quantity at a price. */
export interface CostLine {
  /** Its place on its ticket, such as "overtime-0". The office's prices are stored under it. */
  key: string;
  type: CostType;
  description: string;
  quantity: Decimal;
  unit: string;
  unitPrice: Decimal | null;
  per: Per;
}

export interface Costs extends Record<CostType, Decimal> {
  /** Of the lines that have a price. */
  total: Decimal;
  unpricedLines: number;
}

export function amountOf({ quantity, unitPrice, per }: CostLine): Decimal | null {
  return unitPrice === null ? null : lineAmount(quantity, unitPrice, per);
}

/** Regular and overtime hours have their own rates, so each is a line. */
function labourCostLines(line: LabourLine, position: number): CostLine[] {
  const worker = line.tradeName ? `${line.employeeName}, ${line.tradeName}` : line.employeeName;
  const hourly = { type: 'labour', unit: 'h', per: 1 } as const;

  return [
    {
      ...hourly,
      key: `regular-${position}`,
      description: worker,
      quantity: counted(line.regHours),
      unitPrice: line.regularRate,
    },
    {
      ...hourly,
      key: `overtime-${position}`,
      description: `${worker} (overtime)`,
      quantity: counted(line.otHours),
      unitPrice: line.overtimeRate,
    },
  ].filter(({ quantity }) => quantity !== '0');
}

function materialCostLine(line: MaterialLine, position: number): CostLine {
  return {
    key: `material-${position}`,
    type: line.equipment ? 'equipment' : 'material',
    description: line.name,
    quantity: counted(line.quantity),
    unit: line.unit,
    unitPrice: line.unitPrice,
    per: line.per,
  };
}

export function costLinesOf({ labour = [], materials = [] }: Partial<Lines>): CostLine[] {
  return [...labour.flatMap(labourCostLines), ...materials.map(materialCostLine)];
}

export function costsOf(lines: CostLine[]): Costs {
  const totalOf = (type: CostType) =>
    totalAmount(lines.filter((line) => line.type === type).flatMap((line) => amountOf(line) ?? []));

  const byType = {
    labour: totalOf('labour'),
    material: totalOf('material'),
    equipment: totalOf('equipment'),
    other: totalOf('other'),
  };

  return {
    ...byType,
    total: totalAmount(Object.values(byType)),
    unpricedLines: lines.filter((line) => line.unitPrice === null).length,
  };
}

/** A total that says when it is not the whole cost, so that a missing price never reads as 0. */
export function formatCost(total: Decimal, unpricedLines: number, currency: string): string {
  if (unpricedLines === 0) return formatMoney(total, currency);

  const unpriced = formatMoney(null, currency);
  return Number(total) === 0 ? unpriced : `${formatMoney(total, currency)} + ${unpriced}`;
}

/** What each type of cost comes to, leaving out those that come to nothing. */
export function totalsByType(costs: Costs, currency: string): LabelledText[] {
  return costTypes
    .filter((type) => Number(costs[type]) !== 0)
    .map((type) => ({ label: costTypeLabels[type], text: formatMoney(costs[type], currency) }));
}

export function costTotals(costs: Costs, currency: string): LabelledText[] {
  return [
    ...totalsByType(costs, currency),
    { label: 'Total', text: formatCost(costs.total, costs.unpricedLines, currency) },
  ];
}
