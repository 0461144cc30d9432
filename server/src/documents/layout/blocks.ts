import { columnWidths, type Block, type BlockOf } from '@triplicate/domain/documents/document';
import type { ReactElement } from 'react';
import type { Pictures } from '../pictures.ts';
import { image, text, view } from './elements.ts';
import { inRowsOf } from './rows.ts';
import { styles } from './styles.ts';

const PHOTOS_IN_A_ROW = 2;
const SIGNATURES_IN_A_ROW = 3;

/** In points. A title with less room than this beneath it starts the next page. */
const ROOM_UNDER_A_TITLE = 70;

/** Rows with more text than this may be taller than a page, so they are allowed to break. */
const SHORT_TEXT = { letters: 200, lines: 8 };

function isLong(words: string): boolean {
  return words.length > SHORT_TEXT.letters || words.split('\n').length > SHORT_TEXT.lines;
}

function title(element: ReactElement) {
  return view({ wrap: false, minPresenceAhead: ROOM_UNDER_A_TITLE }, element);
}

function answer(block: BlockOf<'answer'>) {
  return view(
    { style: styles.answer, wrap: isLong(block.text) },
    text(styles.question, block.label),
    text(styles.reply, block.text),
  );
}

function table({ label, columns, rows }: BlockOf<'table'>) {
  const widths = columnWidths(columns);

  const cellsOf = (row: string[]) =>
    columns.map(({ numeric }, index) => {
      const textAlign = numeric ? 'right' : 'left';
      return text([styles.cell, { width: widths[index], textAlign }], row[index] ?? '');
    });

  const labels = columns.map((column) => column.label);
  // `fixed` repeats the head on each page that the table reaches.
  const head = view({ style: styles.tableHead, fixed: true }, ...cellsOf(labels));
  const body = rows.map((row) =>
    view({ style: styles.tableRow, wrap: row.some(isLong) }, ...cellsOf(row)),
  );

  return [title(text(styles.label, label)), view({}, head, ...body)];
}

function totals({ lines }: BlockOf<'totals'>) {
  const rows = lines.map((line, index) =>
    view(
      { style: index === lines.length - 1 ? styles.total : styles.subtotal },
      text(styles.totalLabel, line.label),
      text(styles.amount, line.text),
    ),
  );

  return view({ style: styles.totals, wrap: false }, ...rows);
}

function picture(jpeg: Uint8Array | undefined) {
  return jpeg ? image(styles.picture, jpeg) : text(styles.missing, 'This picture can’t be shown.');
}

/** The label is part of the first row, so that no page ends between them. */
function grid(label: string, rows: ReactElement[][]) {
  return rows.map((figures, index) =>
    view(
      { wrap: false },
      index === 0 && text(styles.label, label),
      view({ style: styles.figures }, ...figures),
    ),
  );
}

function photos(block: BlockOf<'photos'>, pictures: Pictures) {
  const figures = block.photos.map(({ key, caption }) =>
    view(
      { style: styles.photoFigure },
      view({ style: styles.photoFrame }, picture(pictures.get(key))),
      caption !== '' && text(styles.note, caption),
    ),
  );

  return grid(block.label, inRowsOf(PHOTOS_IN_A_ROW, figures));
}

function signatures(block: BlockOf<'signatures'>, pictures: Pictures) {
  const figures = block.signatures.map(({ key, name, time }) =>
    view(
      { style: styles.signatureFigure },
      view({ style: styles.signatureFrame }, picture(pictures.get(key))),
      text(styles.strong, name),
      text(styles.note, `Signed ${time}`),
    ),
  );

  return grid(block.label, inRowsOf(SIGNATURES_IN_A_ROW, figures));
}

export function elementsOf(block: Block, pictures: Pictures): ReactElement[] {
  switch (block.type) {
    case 'heading':
      return [title(text(styles.heading, block.text))];
    case 'answer':
      return [answer(block)];
    case 'table':
      return table(block);
    case 'totals':
      return [totals(block)];
    case 'photos':
      return photos(block, pictures);
    case 'signatures':
      return signatures(block, pictures);
    case 'pageBreak':
      return [view({ break: true })];
  }
}
