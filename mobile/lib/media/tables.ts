import type { Photo } from '@triplicate/domain/media/photo';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The photos and signatures whose files are on this device. */
export const media = sqliteTable('media', {
  key: text().primaryKey(),
  /** Relative to the app's folder. */
  path: text().notNull(),
  bytes: integer().notNull(),
  uploaded: integer({ mode: 'boolean' }).notNull(),
  /** It belongs to a submitted, synced record, so Settings may remove this copy. */
  freeable: integer({ mode: 'boolean' }).notNull(),
});

/** The field that has the camera open. A row stays behind only if the app is ended meanwhile. */
export const photoRequests = sqliteTable('photoRequests', {
  place: text().notNull(),
  /** What the next start rescued, until that field is opened again. */
  photos: text({ mode: 'json' }).$type<Photo[]>(),
});
