import { searchable } from '../../values/search.ts';
import type { Per } from '../entries.ts';

/** A header or a keyword without case, accents or punctuation: "ITEM #" gives "item no". */
export function plainWords(text: string): string {
  return searchable(text.normalize('NFKC'))
    .replaceAll('.', '')
    .replace(/[^\p{L}\p{N}#]+/gu, ' ')
    .replace(/ ?(#|\b(number|num|nbr|nr)\b)/g, ' no')
    .trim();
}

const YES = /^(yes|y|true|1|x|active|equipment)$/;
const NO = /^(no|n|false|0|inactive|terminated|discontinued|material)$/;

export function readYesOrNo(text: string): boolean | undefined {
  if (YES.test(plainWords(text))) return true;
  return NO.test(plainWords(text)) ? false : undefined;
}

/** Suppliers write E for each, and the Roman numerals C and M. */
const PER_SPELLINGS: [Per, RegExp][] = [
  [1000, /^(?:m|thousand|1 ?000)(?: (\D+))?$|^(?:m|1 ?000)(ft|lf)$/],
  [100, /^(?:c|hundred|100)(?: (\D+))?$|^100(ft|lf)$/],
  [1, /^(?:e|ea|each|1)(?: (\D+))?$/],
];

/** Reads "C", "per 1,000" or "100 ft". */
export function readPer(text: string): { per: Per; unit?: string } | undefined {
  const words = plainWords(text.replace(/[.,]0{1,2}$/, '')).replace(/^per /, '');

  for (const [per, spelling] of PER_SPELLINGS) {
    const match = spelling.exec(words);
    if (match) return { per, unit: match[1] ?? match[2] };
  }
  return undefined;
}

/** Reads the header "Price per 100" or "Net/M". A small m there is a metre. */
export function perInHeader(header: string): Per | undefined {
  const [, quantity = ''] = /(?:\/|\bper\b) ?([^()]+)/i.exec(header) ?? [];
  return quantity.trim() === 'm' ? undefined : readPer(quantity)?.per;
}
