import { UNREACHABLE } from '@triplicate/domain/sync/messages';
import { refusalSchema } from '@triplicate/domain/sync/protocol';
import * as z from 'zod';
import type { Device, RawAnswer, Transfer } from '@/lib/device';

const REQUEST_TIMEOUT_MS = 30_000;
const FILE_TIMEOUT_MS = 180_000;
/** A large body gets longer, so that it can still get through on one bar of signal. */
const SLOWEST_BYTES_PER_MS = 4;

const healthSchema = z.object({ ok: z.literal(true) });

/** No answer came from our server: none at all, or someone else's, such as a Wi-Fi login page. */
export class Unreachable extends Error {
  readonly intercepted: boolean;

  constructor({ intercepted, cause }: { intercepted: boolean; cause?: unknown }) {
    super(UNREACHABLE, { cause });
    this.intercepted = intercepted;
  }
}

/** The server, or the proxy in front of it, said no. The message is for the user. */
export class Refused extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

/** Whether the same request may succeed later. */
export function isPassing(status: number): boolean {
  return status === 429 || status >= 500;
}

function parseBody<T>(schema: z.ZodType<T>, body: string): T | undefined {
  try {
    return schema.safeParse(JSON.parse(body)).data;
  } catch {
    return undefined;
  }
}

function readAnswer<T>(schema: z.ZodType<T>, { status, body }: RawAnswer): T {
  const answer = status < 300 ? parseBody(schema, body) : undefined;
  if (answer !== undefined) return answer;

  const refusal = status >= 400 ? parseBody(refusalSchema, body) : undefined;
  if (refusal) throw new Refused(status, refusal.message);
  if (isPassing(status)) throw new Refused(status, 'The server is busy or down. Try again soon.');
  if (status === 413) throw new Refused(status, 'This is larger than the server accepts.');
  throw new Unreachable({ intercepted: true });
}

interface Credentials {
  token(): string;
  /** Aborted at sign-out. No answer is handed over after that. */
  signal: AbortSignal;
}

export function createApi(device: Device, credentials?: Credentials) {
  async function transfer<T>(
    path: string,
    timeoutMs: number,
    run: (transfer: Transfer) => Promise<T>,
  ) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    credentials?.signal.addEventListener('abort', abort);

    const headers: Transfer['headers'] = credentials
      ? { Authorization: `Bearer ${credentials.token()}` }
      : {};

    try {
      const result = await run({ url: device.apiUrl + path, headers, signal: controller.signal });
      if (credentials?.signal.aborted) throw new Error('Signed out meanwhile');
      return result;
    } catch (cause) {
      throw new Unreachable({ intercepted: false, cause });
    } finally {
      clearTimeout(timer);
      credentials?.signal.removeEventListener('abort', abort);
    }
  }

  function send(method: string, path: string, body?: string): Promise<RawAnswer> {
    const timeoutMs = REQUEST_TIMEOUT_MS + (body?.length ?? 0) / SLOWEST_BYTES_PER_MS;

    return transfer(path, timeoutMs, async ({ url, headers, signal }) => {
      const init = {
        method,
        body,
        signal,
        headers: { ...headers, 'Content-Type': 'application/json' },
      };
      const response = await device.fetch(url, init);
      return { status: response.status, body: await response.text() };
    });
  }

  return {
    async checkInReach(): Promise<void> {
      readAnswer(healthSchema, await send('GET', '/health'));
    },
    async get<T>(path: string, schema: z.ZodType<T>): Promise<T> {
      return readAnswer(schema, await send('GET', path));
    },
    async post<T>(path: string, body: unknown, schema: z.ZodType<T>): Promise<T> {
      return readAnswer(schema, await send('POST', path, JSON.stringify(body)));
    },
    async upload<T>(
      path: string,
      file: string,
      fields: Record<string, string>,
      schema: z.ZodType<T>,
    ): Promise<T> {
      const upload = (request: Transfer) => device.files.upload(file, request, fields);
      return readAnswer(schema, await transfer(path, FILE_TIMEOUT_MS, upload));
    },
    download(path: string, file: string): Promise<number> {
      return transfer(path, FILE_TIMEOUT_MS, (request) => device.files.download(file, request));
    },
  };
}

export type Api = ReturnType<typeof createApi>;
