import Big from 'big.js';
import isEqual from 'fast-deep-equal';
import type { Material, Trade } from '../lists/entries.ts';
import type { Lines } from './lines.ts';

/** The entries in force on one project, by the id that a line names. */
export interface PriceList {
  trade(id: string): Trade | null;
  material(id: string): Material | null;
}

/** The same lines at the list's rates. A line whose entry is missing keeps the rates that it has. */
export function atListRates({ labour, materials }: Lines, list: PriceList): Lines {
  return {
    labour: labour.map((line) => {
      const { regularRate, overtimeRate } = (line.tradeId && list.trade(line.tradeId)) || line;
      return { ...line, regularRate, overtimeRate };
    }),
    materials: materials.map((line) => {
      const { unitPrice, per } = (line.materialId && list.material(line.materialId)) || line;
      return { ...line, unitPrice, per };
    }),
  };
}

function everyRateOf({ labour, materials }: Lines) {
  const perUnit = (rate: string | null, per = 1) => rate && Big(rate).div(per).toFixed();

  return [
    ...labour.flatMap((line) => [perUnit(line.regularRate), perUnit(line.overtimeRate)]),
    ...materials.map((line) => perUnit(line.unitPrice, line.per)),
  ];
}

export function ratesDiffer(lines: Lines, list: PriceList): boolean {
  return !isEqual(everyRateOf(lines), everyRateOf(atListRates(lines, list)));
}
