import {
  columnWidths,
  type Block,
  type BlockOf,
  type PrintedDocument,
} from '@triplicate/domain/documents/document';
import { lightColors, type Badge } from '@triplicate/domain/look/tokens';
import { STYLE_SHEET } from './style-sheet';
import { tag, type Markup } from './tag';

/** Data addresses by key. */
export type InlinePictures = Map<string, string>;

function picture(src: string | undefined): Markup {
  if (src) return tag('img', { class: 'picture', src });
  return tag('small', { class: 'picture' }, 'Not downloaded to this device');
}

function table({ label, columns, rows }: BlockOf<'table'>): Markup[] {
  const widths = columnWidths(columns, 100);
  const alignment = (index: number) => ({ class: columns[index]?.numeric ? 'numeric' : '' });

  const head = columns.map((column, index) =>
    tag('th', { ...alignment(index), style: `width:${widths[index]}%` }, column.label),
  );
  const body = rows.map((row) =>
    tag('tr', {}, ...row.map((cell, index) => tag('td', alignment(index), cell))),
  );

  return [
    tag('h3', {}, label),
    tag('table', {}, tag('thead', {}, tag('tr', {}, ...head)), tag('tbody', {}, ...body)),
  ];
}

function totals({ lines }: BlockOf<'totals'>): Markup {
  const rows = lines.map(({ label, text }) =>
    tag('p', {}, tag('span', {}, label), tag('span', {}, text)),
  );
  return tag('div', { class: 'totals' }, ...rows);
}

function photos(block: BlockOf<'photos'>, pictures: InlinePictures): Markup[] {
  const figures = block.photos.map(({ key, caption }) =>
    tag('figure', { class: 'photo' }, picture(pictures.get(key)), tag('small', {}, caption)),
  );
  return [tag('h3', {}, block.label), ...figures];
}

function signatures(block: BlockOf<'signatures'>, pictures: InlinePictures): Markup[] {
  const figures = block.signatures.map(({ key, name, time }) =>
    tag(
      'figure',
      { class: 'signature' },
      picture(pictures.get(key)),
      tag('b', {}, name),
      tag('small', {}, `Signed ${time}`),
    ),
  );
  return [tag('h3', {}, block.label), ...figures];
}

function markupOf(block: Block, pictures: InlinePictures): Markup | Markup[] {
  switch (block.type) {
    case 'heading':
      return tag('h2', {}, block.text);
    case 'answer':
      return tag(
        'div',
        { class: 'answer' },
        tag('span', {}, block.label),
        tag('p', {}, block.text),
      );
    case 'table':
      return table(block);
    case 'totals':
      return totals(block);
    case 'photos':
      return photos(block, pictures);
    case 'signatures':
      return signatures(block, pictures);
    case 'pageBreak':
      return tag('div', { class: 'page-break' });
  }
}

function letterhead({ company }: PrintedDocument, pictures: InlinePictures): Markup {
  const logo = company.logoKey ? pictures.get(company.logoKey) : undefined;

  return tag(
    'header',
    {},
    logo ? tag('img', { src: logo }) : '',
    tag('b', {}, company.name),
    tag('p', {}, company.address),
  );
}

function pill({ label, tone }: Badge): Markup {
  const style = `color:${lightColors[tone]};background:${lightColors[`${tone}-tint`]}`;
  return tag('b', { class: 'pill', style }, label);
}

/** A page that needs no connection and no other file, for the device to print. */
export function htmlOf(document: PrintedDocument, pictures: InlinePictures): string {
  const { title, status, blocks } = document;
  const facts = document.facts.map(({ label, text }) =>
    tag('p', {}, tag('small', {}, label), tag('b', {}, text)),
  );

  const head = tag(
    'head',
    {},
    tag('meta', { charset: 'utf-8' }),
    tag('meta', { name: 'viewport', content: 'width=device-width' }),
    tag('title', {}, title),
    tag('style', {}, { html: STYLE_SHEET }),
  );
  const body = tag(
    'body',
    {},
    letterhead(document, pictures),
    tag('div', { class: 'title' }, tag('h1', {}, title), status ? pill(status) : ''),
    tag('div', { class: 'facts' }, ...facts),
    ...blocks.flatMap((block) => markupOf(block, pictures)),
  );

  return `<!doctype html>${tag('html', { lang: 'en' }, head, body).html}`;
}
