import { UNREACHABLE } from '@triplicate/domain/sync/messages';
import type { ClientResponse } from 'hono/client';

/** Its message is for the user. The status is 0 when nothing answered. */
export class ApiError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

interface AnyResponse {
  ok: boolean;
  status: number;
  json(): Promise<unknown>;
}

/** For a request that got no answer, one that was cut off, or one from a Wi-Fi login page. */
export function unreachable(): never {
  throw new ApiError(0, UNREACHABLE);
}

/** The response if it is a success. Otherwise throws the server's reason. */
export async function succeeded<Answer extends AnyResponse>(
  request: Promise<Answer>,
): Promise<Answer> {
  const response = await request.catch(unreachable);
  if (response.ok) return response;

  const body = await response.json().catch(() => null);
  const hasMessage = typeof body === 'object' && body !== null && 'message' in body;
  throw new ApiError(response.status, hasMessage ? String(body.message) : UNREACHABLE);
}

/** The JSON of a call made with Hono's typed client. */
export async function answerOf<Body>(
  request: Promise<ClientResponse<Body, number, 'json'>>,
): Promise<Body> {
  return (await succeeded(request)).json().catch(unreachable);
}
