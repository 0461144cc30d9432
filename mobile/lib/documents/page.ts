import { pictureKeysOf, type PrintedDocument } from '@triplicate/domain/documents/document';
import { Refused, Unreachable } from '@/lib/api';
import type { Account } from '@/lib/auth/account';
import { picturePath } from '@/lib/media/transfer';
import { htmlOf, type InlinePictures } from './html';

const START_OF_A_PNG = 'iVBOR';

/** Null if the picture is on the server only, and can't be fetched now. */
async function dataAddressOf(account: Account, key: string): Promise<string | null> {
  try {
    const base64 = await account.device.files.readBase64(await picturePath(account, key));
    return `data:image/${base64.startsWith(START_OF_A_PNG) ? 'png' : 'jpeg'};base64,${base64}`;
  } catch (error) {
    if (error instanceof Unreachable || error instanceof Refused) return null;
    throw error;
  }
}

/** A document as one HTML page, and how many of its photos and signatures the page lacks. */
export async function printablePage(account: Account, document: PrintedDocument) {
  const keys = pictureKeysOf(document);
  const pictures: InlinePictures = new Map();

  await Promise.all(
    keys.map(async (key) => {
      const address = await dataAddressOf(account, key);
      if (address) pictures.set(key, address);
    }),
  );

  const missing = keys.filter((key) => !pictures.has(key) && key !== document.company.logoKey);
  return { html: htmlOf(document, pictures), missingPictures: missing.length };
}
