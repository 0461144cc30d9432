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
  [1000, /^(1 ?000|thousand|m)/],
  [100, /^(100|hundred|c\b)/],
  [1, /^(each|ea|e|1)?/],
];

/** Only these may follow, since "dozen" or "pack of 50" would change what the price means. */
const UNIT =
  /^(ea|each|pc|piece|unit|ft|foot|feet|lf|sf|yd|m|meter|metre|lb|kg|gal|box|bag|roll|reel|coil|hr|hour|day|week|month)s?$/;

/** Reads "C", "per 1,000", "100 ft" or "roll". */
export function readPer(text: string): { per: Per; unit?: string } | undefined {
  const words = plainWords(text.replace(/[.,]0{1,2}$/, '')).replace(/^per /, '');

  for (const [per, spelling] of PER_SPELLINGS) {
    if (!spelling.test(words)) continue;

    const unit = words.replace(spelling, '').trim();
    if (unit === '') return { per };
    if (UNIT.test(unit)) return { per, unit };
  }
  return undefined;
}

/** Reads the header "Price per 100" or "Net/M". A small m there is a metre. */
export function perInHeader(header: string): Per | undefined {
  const quantity = /(?:\/|\bper\b) ?([^()]+)/i.exec(header)?.[1]?.trim();
  return quantity && quantity !== 'm' ? readPer(quantity)?.per : undefined;
}
