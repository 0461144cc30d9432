import type { Block, BlockOf } from '@triplicate/domain/documents/document';
import type { ReactElement } from 'react';
import type { Pictures } from '../pictures.ts';
import { image, text, title, view } from './elements.ts';
import { isLong, passage } from './passage.ts';
import { inRowsOf } from './rows.ts';
import { styles } from './styles.ts';
import { table } from './table.ts';

const PHOTOS_IN_A_ROW = 2;
const SIGNATURES_IN_A_ROW = 3;

/** One short answer's worth. Any more would tie each heading to the next, and move them all. */
const ROOM_UNDER_A_HEADING = 24;

function answer(block: BlockOf<'answer'>) {
  if (isLong(block.text)) return passage(block);

  const cells = [text(styles.question, block.label), text(styles.reply, block.text)];
  return [view({ style: styles.answer, wrap: false }, ...cells)];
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
      return [title(styles.heading, block.text, ROOM_UNDER_A_HEADING)];
    case 'answer':
      return answer(block);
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
