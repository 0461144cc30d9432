import type { CalendarDate } from '../values/dates.ts';
import { addHours, totalOf, workedLines, type Hours } from './hours.ts';
import type { CrewDay } from './timecard.ts';

export interface TradeLabour {
  trade: string;
  hours: Hours;
  /** One for each of the dates, in their order. */
  byDay: Hours[];
}

/** Each trade's hours on each of the dates, the busiest trade first. */
export function labourByTrade(cards: CrewDay[], dates: CalendarDate[]): TradeLabour[] {
  const lines = cards.flatMap(({ date, crew }) =>
    crew.flatMap(workedLines).map((line) => ({ ...line, date })),
  );

  function labourOf(tradeName: string): TradeLabour {
    const ofTrade = lines.filter((line) => line.tradeName === tradeName);
    const byDay = dates.map((date) => addHours(ofTrade.filter((line) => line.date === date)));

    return { trade: tradeName || 'No trade', hours: addHours(byDay), byDay };
  }

  return [...new Set(lines.map((line) => line.tradeName))]
    .map(labourOf)
    .sort((one, other) => Number(totalOf(other.hours)) - Number(totalOf(one.hours)));
}
