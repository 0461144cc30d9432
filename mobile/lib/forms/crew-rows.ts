import { isBlank, pickedOf, type AnswerRow } from '@triplicate/domain/forms/answers';
import { entryInForce } from '@triplicate/domain/lists/prices';
import type { Column } from '@triplicate/domain/templates/template';
import type { LocalDatabase } from '@/lib/device';
import { findEmployees, tradesOf } from '@/lib/lists/queries';

/** Fills a crew row's empty trade in from its employee. Any other row stays as it is. */
export function withEmployeesTrade(
  db: LocalDatabase,
  projectId: string,
  columns: Column[],
  row: AnswerRow,
): AnswerRow {
  const picked = pickedOf(row.cells.employee);
  const asksForTrade = columns.some(({ key }) => key === 'trade');
  if (!picked || !asksForTrade || !isBlank(row.cells.trade)) return row;

  const [employee] = findEmployees(db, [picked.id]);
  const trade = entryInForce(tradesOf(db, projectId), employee?.tradeId ?? null);
  return trade ? { ...row, cells: { ...row.cells, trade: trade.name } } : row;
}
