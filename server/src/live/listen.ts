import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';

export const LIVE_CHANNEL = 'company_changed';
const RECONNECT_MS = 1000;

interface Subscriber {
  changed(): void;
  /** Changes may go unheard from here on. The subscriber should start over. */
  ended(): void;
}

export interface LiveUpdates {
  subscribe(companyId: string, subscriber: Subscriber): () => void;
  close(): Promise<void>;
}

/** Hears of every committed write, whichever server process made it. */
export async function listenForChanges(databaseUrl: string, log: Logger): Promise<LiveUpdates> {
  const events = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnect: NodeJS.Timeout | undefined;

  function listenAgainLater(error: unknown) {
    log.warn({ error }, 'Live updates lost the database');
    clearTimeout(reconnect);
    reconnect = setTimeout(listen, RECONNECT_MS);
  }

  async function listen() {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('notification', ({ payload = '' }) => events.emit(payload));
    client.on('error', listenAgainLater);

    try {
      await client.connect();
      await client.query(`listen ${LIVE_CHANNEL}`);
      events.emit('ended');
    } catch (error) {
      listenAgainLater(error);
    }
  }

  await listen();

  return {
    subscribe(companyId, { changed, ended }) {
      events.on(companyId, changed).on('ended', ended);
      return () => events.off(companyId, changed).off('ended', ended);
    },
    async close() {
      events.emit('ended');
      await client.end();
      clearTimeout(reconnect);
    },
  };
}
