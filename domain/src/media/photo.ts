import * as z from 'zod';
import { MAX_PHOTOS_PER_FIELD } from '../limits.ts';
import { instantSchema } from '../values/dates.ts';
import { shortText } from '../values/text.ts';

export const photoSchema = z.object({
  /** Made on the device. It becomes the file's `remoteKey` once uploaded. */
  id: z.uuid(),
  takenAt: instantSchema,
  caption: shortText.optional(),
  /** A copy that was drawn on. The original is kept beside it. */
  markupId: z.uuid().optional(),
});
export type Photo = z.infer<typeof photoSchema>;

export const photosSchema = z
  .array(photoSchema)
  .max(MAX_PHOTOS_PER_FIELD, `Add at most ${MAX_PHOTOS_PER_FIELD} photos`);

export function shownKeyOf(photo: Photo): string {
  return photo.markupId ?? photo.id;
}

/** The files that must be on the server before a record that holds these photos. */
export function mediaKeysOfPhotos(photos: Photo[]): string[] {
  return photos.flatMap(({ id, markupId }) => (markupId ? [id, markupId] : [id]));
}

export const uploadedSchema = z.object({ remoteKey: z.uuid() });
