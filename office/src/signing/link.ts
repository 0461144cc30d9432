import type { DecliningAnswer, SigningAnswer } from '@triplicate/domain/signatures/link-inputs';
import type { linkRoutes } from '@triplicate/server/signatures/link-routes';
import { hc } from 'hono/client';
import { answerOf, ApiError } from '@/lib/api';

const [, , token = ''] = location.pathname.split('/');
const param = { token };
const client = hc<typeof linkRoutes>('/signing')[':token'];

export const pdfUrl = `/signing/${token}/pdf`;
export const pictureUrl = (key: string) => `/signing/${token}/pictures/${key}`;

/** What the link in the address bar leads to. */
export async function openLink() {
  try {
    return await answerOf(client.$get({ param }));
  } catch (error) {
    const unknown = error instanceof ApiError && error.status === 404;
    return { state: unknown ? 'unknown' : 'unreachable', companyName: 'the sender' } as const;
  }
}

export type Link = Awaited<ReturnType<typeof openLink>>;

export const sign = (json: SigningAnswer) => answerOf(client.sign.$post({ param, json }));
export const decline = (json: DecliningAnswer) => answerOf(client.decline.$post({ param, json }));
