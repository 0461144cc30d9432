import { columnWidths, type BlockOf } from '@triplicate/domain/documents/document';
import type { ReactElement } from 'react';
import { text, title, view } from './elements.ts';
import { isLong, passage } from './passage.ts';
import { CONTENT_WIDTH, styles } from './styles.ts';

const ROOM_FOR_HEAD_AND_A_ROW = 70;
const POINTS_PER_LETTER = 5.8;

type Columns = BlockOf<'table'>['columns'];

function cellsOf(columns: Columns, row: string[]) {
  return columnWidths(columns, CONTENT_WIDTH).map((width, index) => {
    const words = row[index] ?? '';
    const textAlign = columns[index]?.numeric ? 'right' : 'left';

    return text(
      [styles.cell, { width, textAlign }],
      isLong(words) ? 'See below' : words,
      width / POINTS_PER_LETTER,
    );
  });
}

function rowWithItsPassages(columns: Columns, row: string[]) {
  const longCells = columns
    .map(({ label }, index) => ({ label, text: row[index] ?? '' }))
    .filter((cell) => isLong(cell.text));

  return [
    view({ style: styles.tableRow, wrap: false }, ...cellsOf(columns, row)),
    ...longCells.flatMap(passage),
  ];
}

export function table({ label, columns, rows }: BlockOf<'table'>): ReactElement[] {
  const labels = columns.map((column) => column.label);
  // `fixed` repeats the head on each page that the table reaches.
  const head = view(
    { style: styles.tableHead, fixed: true, wrap: false },
    ...cellsOf(columns, labels),
  );
  const body = rows.flatMap((row) => rowWithItsPassages(columns, row));

  return [
    title(styles.label, label, ROOM_FOR_HEAD_AND_A_ROW),
    view({ style: styles.table }, head, ...body),
  ];
}
