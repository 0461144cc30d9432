import Big from 'big.js';
import type { LabelledText } from '../documents/document.ts';
import { readDecimal, sum, type Decimal } from '../values/decimal.ts';
import { isPresent, type Line, type Worker } from './timecard.ts';

export const HOURS_IN_DAY = 24;
export const REGULAR_HOURS_IN_WEEK = 40;

export interface Hours {
  regHours: Decimal;
  otHours: Decimal;
}

/** Typed hours as decimals, with blanks as 0. */
export function readHours({ regHours, otHours }: Hours): Hours {
  return { regHours: readDecimal(regHours) ?? '0', otHours: readDecimal(otHours) ?? '0' };
}

/** The lines that count. A draft keeps an absentee's lines, in case they turn up. */
export function workedLines(worker: Worker): Line[] {
  return isPresent(worker) ? worker.lines.map((line) => ({ ...line, ...readHours(line) })) : [];
}

/** 0 is an answer; a blank is not. */
export function hasHours({ regHours, otHours }: Hours): boolean {
  return readDecimal(regHours) !== null || readDecimal(otHours) !== null;
}

export function addHours(parts: Hours[]): Hours {
  return {
    regHours: sum(parts.map((part) => part.regHours)),
    otHours: sum(parts.map((part) => part.otHours)),
  };
}

export function hoursOf(crew: Worker[]): Hours {
  return addHours(crew.flatMap(workedLines));
}

export function totalOf({ regHours, otHours }: Hours): Decimal {
  return sum([regHours, otHours]);
}

export function exceedsDay(hours: Hours): boolean {
  return Big(totalOf(hours)).gt(HOURS_IN_DAY);
}

export function exceedsRegularWeek({ regHours }: Hours): boolean {
  return Big(regHours).gt(REGULAR_HOURS_IN_WEEK);
}

const hoursFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

export function formatHours(hours: Decimal): string {
  return hoursFormat.format(Number(hours));
}

/** Such as "10 hours". */
export function describeTotal(hours: Hours): string {
  const total = totalOf(hours);
  return `${formatHours(total)} ${total === '1' ? 'hour' : 'hours'}`;
}

/** Such as "8 regular + 2 overtime". */
export function describeHours({ regHours, otHours }: Hours): string {
  const regular = `${formatHours(regHours)} regular`;
  return otHours === '0' ? regular : `${regular} + ${formatHours(otHours)} overtime`;
}

export function hourTotals(hours: Hours): LabelledText[] {
  return [
    { label: 'Regular', text: formatHours(hours.regHours) },
    { label: 'Overtime', text: formatHours(hours.otHours) },
    { label: 'Total hours', text: formatHours(totalOf(hours)) },
  ];
}
