import type { Company } from '../company/company.ts';
import type { Badge } from '../look/tokens.ts';
import { shownKeyOf, type Photo } from '../media/photo.ts';
import type { Signature } from '../signatures/signature.ts';
import { formatInstant } from '../values/dates.ts';

export interface LabelledText {
  label: string;
  text: string;
}

export type Block =
  | { type: 'heading'; text: string }
  | ({ type: 'answer' } & LabelledText)
  | {
      type: 'table';
      label: string;
      /** `share` is a column's part of the width, 1 unless given. */
      columns: { label: string; numeric?: boolean; share?: number }[];
      rows: string[][];
    }
  /** The last line is the total. */
  | { type: 'totals'; lines: LabelledText[] }
  | { type: 'photos'; label: string; photos: { key: string; caption: string }[] }
  | { type: 'signatures'; label: string; signatures: { key: string; name: string; time: string }[] }
  | { type: 'pageBreak' };

export type BlockOf<Type extends Block['type']> = Extract<Block, { type: Type }>;

/** What a printed record says. The PDF, the phone's preview and the signing page each lay it out. */
export interface PrintedDocument {
  company: Pick<Company, 'id' | 'name' | 'address' | 'logoKey'>;
  title: string;
  status: Badge | null;
  facts: LabelledText[];
  blocks: Block[];
}

export function letterheadOf({ id, name, address, logoKey }: Company): PrintedDocument['company'] {
  return { id, name, address, logoKey };
}

/** No block at all when there are no photos. */
export function photoBlocks(label: string, photos: Photo[]): Block[] {
  const printed = photos.map((photo) => ({ key: shownKeyOf(photo), caption: photo.caption ?? '' }));
  return printed.length > 0 ? [{ type: 'photos', label, photos: printed }] : [];
}

/** No block at all when nobody has signed. */
export function signatureBlocks(
  label: string,
  signatures: Omit<Signature, 'snapshot'>[],
  timeZone: string,
): Block[] {
  const printed = signatures.map(({ id, signerName, signedAt }) => ({
    key: id,
    name: signerName,
    time: formatInstant(signedAt, timeZone),
  }));
  return printed.length > 0 ? [{ type: 'signatures', label, signatures: printed }] : [];
}

function pictureKeysIn(block: Block): string[] {
  if (block.type === 'photos') return block.photos.map(({ key }) => key);
  if (block.type === 'signatures') return block.signatures.map(({ key }) => key);
  return [];
}

/** The logo, photos and signatures that a document shows. */
export function pictureKeysOf({ company, blocks }: PrintedDocument): string[] {
  const logo = company.logoKey ? [company.logoKey] : [];
  return [...new Set([...logo, ...blocks.flatMap(pictureKeysIn)])];
}

/** A table for a narrow screen: each row's first cell is a title over its other, labelled cells. */
export function stackedRows({ columns, rows }: BlockOf<'table'>) {
  return rows.map((row) => ({
    title: row[0] ?? '',
    cells: columns
      .map(({ label }, index) => ({ label, text: row[index] ?? '' }))
      .filter(({ text }, index) => index > 0 && text !== ''),
  }));
}

/** Each column's width, in a table that is `whole` wide. */
export function columnWidths(columns: BlockOf<'table'>['columns'], whole: number): number[] {
  const shares = columns.reduce((sum, { share = 1 }) => sum + share, 0);
  return columns.map(({ share = 1 }) => (whole * share) / shares);
}
