import { whenEmpty } from '@triplicate/domain/signatures/request';
import sharp from 'sharp';
import { refusal } from '../http/refusals.ts';

const MAX_PAD_PIXELS = 4_000_000;
const MID_GREY = 128;
const FEWEST_PIXELS = 20;

/** Refuses a picture that shows no signature: one that is empty, or all one colour. */
export async function checkHasInk(picture: Uint8Array): Promise<void> {
  const greys = await sharp(picture, { limitInputPixels: MAX_PAD_PIXELS })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer()
    .catch(() => {
      throw refusal(422, 'This signature can’t be read. Clear it and sign again.');
    });

  const inked = greys.filter((grey) => grey < MID_GREY).length;
  if (Math.min(inked, greys.length - inked) < FEWEST_PIXELS) throw refusal(422, whenEmpty.ink);
}
