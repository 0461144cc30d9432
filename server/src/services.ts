import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database/connect.ts';
import type { LiveUpdates } from './live/listen.ts';
import type { Mailer } from './mail/mailer.ts';
import type { MediaStore } from './media/store.ts';
import type { Settings } from './settings.ts';

/** Everything outside the process that routes and jobs use. The entry point hands it in. */
export interface Services {
  db: Database;
  pool: Pool;
  mailer: Mailer;
  mediaStore: MediaStore;
  live: LiveUpdates;
  now: () => Date;
  log: Logger;
  settings: Settings;
}
