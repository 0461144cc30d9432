import Big from 'big.js';
import isEqual from 'fast-deep-equal';
import type { Material, Trade } from '../lists/entries.ts';
import { isPricedBy } from '../lists/prices.ts';
import type { LabourLine, Lines, MaterialLine } from './lines.ts';

/** The entries in force on one project, by the id that a line names. */
export interface PriceList {
  trade(id: string): Trade | null;
  material(id: string): Material | null;
}

function atListRate(line: LabourLine, list: PriceList): LabourLine {
  const { regularRate, overtimeRate } = (line.tradeId && list.trade(line.tradeId)) || line;
  return { ...line, regularRate, overtimeRate };
}

function listedAs(line: MaterialLine, list: PriceList): Material | MaterialLine {
  return (line.materialId && list.material(line.materialId)) || line;
}

function atListPrice(line: MaterialLine, list: PriceList): MaterialLine {
  const listed = listedAs(line, list);
  if (!isPricedBy(line.unit, listed)) return line;

  return { ...line, unitPrice: listed.unitPrice, per: listed.per };
}

/** A line keeps the rates that it has if its entry is missing, or is now priced by another unit. */
export function atListRates({ labour, materials }: Lines, list: PriceList): Lines {
  return {
    labour: labour.map((line) => atListRate(line, list)),
    materials: materials.map((line) => atListPrice(line, list)),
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
  const sameUnits = lines.materials.every((line) => isPricedBy(line.unit, listedAs(line, list)));

  return !sameUnits || !isEqual(everyRateOf(lines), everyRateOf(atListRates(lines, list)));
}
