import * as z from 'zod';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../limits.ts';

const NUL_OR_HALF_AN_EMOJI = /[\0\uD800-\uDFFF]/gu;

/** Pasted text can hold characters that PostgreSQL refuses and nobody can read. */
export function storable(text: string): string {
  return text.replace(NUL_OR_HALF_AN_EMOJI, '');
}

function textUpTo(length: number) {
  return z.string().overwrite(storable).max(length, `Use at most ${length} characters`);
}

export const longText = textUpTo(MAX_TEXT_LENGTH);
export const shortText = textUpTo(MAX_NAME_LENGTH).trim();
export const reasonSchema = longText.trim().min(1, 'Give a reason');
export const withReasonSchema = z.object({ reason: reasonSchema });

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address, such as name@company.com').max(254));

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function initialsOf(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  const last = others.at(-1) ?? '';

  return [first, last].map((word) => [...word][0]?.toUpperCase() ?? '').join('');
}
