import * as z from 'zod';

/** Without 0, 1, I, L, O and U, which are misread when someone notes them by hand. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const PLACES = [0, 1, 2, 3, 4, 5];

export const referenceSchema = z.string().regex(new RegExp(`^[${ALPHABET}]{3}-[${ALPHABET}]{3}$`));

/** Such as "K7M-2QX". It comes from a new ticket's random id, so it needs no connection. */
export function referenceFrom(id: string): string {
  const random = parseInt(id.slice(-12), 16);
  const letters = PLACES.map(
    (place) => ALPHABET[Math.floor(random / ALPHABET.length ** place) % ALPHABET.length],
  ).join('');

  return `${letters.slice(0, 3)}-${letters.slice(3)}`;
}
