import * as z from 'zod';
import { MAX_PHOTOS_PER_FIELD } from '../limits.ts';
import { instantSchema } from '../values/dates.ts';

/** The device makes `id`, and it becomes the file's `remoteKey` once uploaded. */
export const photoSchema = z.object({ id: z.uuid(), takenAt: instantSchema });
export type Photo = z.infer<typeof photoSchema>;

export const photosSchema = z
  .array(photoSchema)
  .max(MAX_PHOTOS_PER_FIELD, `Add at most ${MAX_PHOTOS_PER_FIELD} photos`);

/** The files that must be on the server before a record that holds these photos. */
export function mediaKeysOfPhotos(photos: Photo[]): string[] {
  return photos.map((photo) => photo.id);
}

export const uploadedSchema = z.object({ remoteKey: z.uuid() });
