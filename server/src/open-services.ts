import type { Logger } from 'pino';
import { connect } from './database/connect.ts';
import { migrateDatabase } from './database/migrate.ts';
import { listenForChanges } from './live/listen.ts';
import { smtpMailer } from './mail/mailer.ts';
import { folderMediaStore } from './media/store.ts';
import type { Services } from './services.ts';
import type { Settings } from './settings.ts';

/** Connects to all that the settings name, and migrates the database. */
export async function openServices(
  settings: Settings,
  log: Logger,
  now = () => new Date(),
): Promise<Services> {
  const { db, pool } = await connect(settings.DATABASE_URL, log);
  await migrateDatabase(db, pool, log);

  return {
    db,
    pool,
    mailer: smtpMailer(settings),
    mediaStore: folderMediaStore(settings.MEDIA_DIR),
    live: await listenForChanges(settings.DATABASE_URL, log),
    now,
    log,
    settings,
  };
}

export async function closeServices({ live, mailer, pool }: Services): Promise<void> {
  await live.close();
  mailer.close();
  await pool.end();
}
