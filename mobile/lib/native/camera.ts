import { PHOTO_LONG_SIDE } from '@triplicate/domain/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { Camera } from '@/lib/device';
import { hasCode } from './error-code';

const JPEG_QUALITY = 0.7;

/** Always re-encodes, since the gallery may give HEIC, which the server can't read. */
async function shrink(uri: string): Promise<string> {
  // Bounded while decoding, because a 50-megapixel photo takes 200 MB when it is decoded whole.
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: PHOTO_LONG_SIDE,
    maxHeight: PHOTO_LONG_SIDE,
  });
  const shrunk = await context.renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  shrunk.release();
  context.release();
  return saved.uri;
}

/** One at a time, because twenty decoded photos don't fit in a phone's memory. */
async function shrinkAll({ assets }: ImagePicker.ImagePickerResult): Promise<string[]> {
  const uris = [];
  for (const asset of assets ?? []) uris.push(await shrink(asset.uri));
  return uris;
}

export const camera: Camera = {
  async take() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return 'denied';

    try {
      return await shrinkAll(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    } catch (error) {
      // Before Android 10, opening the camera asks for storage as well.
      if (hasCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return 'denied';
      throw error;
    }
  },

  // The system's photo picker needs no permission.
  async pickFromGallery(limit) {
    return shrinkAll(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      }),
    );
  },

  async interrupted() {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) throw new Error(result.message);

    return shrinkAll(result);
  },
};
