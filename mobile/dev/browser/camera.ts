import { PHOTO_LONG_SIDE } from '@triplicate/domain/limits';
import type { Camera } from '@/lib/device';

async function shrink(file: File): Promise<string> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_LONG_SIDE / Math.max(picture.width, picture.height));

  const canvas = document.createElement('canvas');
  canvas.width = picture.width * scale;
  canvas.height = picture.height * scale;
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);

  return canvas.toDataURL('image/jpeg', 0.7);
}

function chooseFiles(multiple: boolean): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple,
  });

  return new Promise((resolve) => {
    input.onchange = () => resolve(Promise.all(Array.from(input.files ?? [], shrink)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** The browser's file chooser plays both camera and gallery. */
export function browserCamera(isDenied: () => boolean): Camera {
  return {
    take: async () => (isDenied() ? 'denied' : chooseFiles(false)),
    pickFromGallery: (limit) => chooseFiles(limit > 1),
    interrupted: async () => [],
  };
}
