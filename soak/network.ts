import { pushAnswerSchema } from '@triplicate/domain/sync/protocol';

type Send = () => Promise<Response>;

export const noAnswer = () => Promise.reject(new TypeError('Network request failed'));
const badGateway = async () => new Response('<h1>Bad Gateway</h1>', { status: 502 });

export const networkFaults = [
  'lostRequest',
  'lateRequest',
  'lostReply',
  'duplicate',
  'serverDown',
  'gatewayGaveUp',
  'loginPage',
] as const;
type NetworkFault = (typeof networkFaults)[number];

/** What lies between one company's phones and the server. It hears every answer, lost or not. */
export function createNetwork() {
  const late: Send[] = [];
  const acceptedIds = new Set<string>();
  const refusedReplays: string[] = [];

  const faults: Record<NetworkFault, (send: Send) => Promise<Response>> = {
    lostRequest: noAnswer,
    lateRequest(send) {
      late.push(send);
      return noAnswer();
    },
    lostReply: (send) => send().then(noAnswer),
    duplicate: (send) => Promise.all([send(), send()]).then(([, second]) => second),
    serverDown: badGateway,
    gatewayGaveUp: (send) => send().then(badGateway),
    loginPage: async () => new Response('<h1>Welcome to the site’s Wi-Fi</h1>'),
  };

  /** A request that has left the phone arrives even if the app is killed, so it drops the signal. */
  async function deliver(url: string, { signal, ...request }: RequestInit): Promise<Response> {
    const acceptedBefore = new Set(acceptedIds);
    const response = await fetch(url, request);
    const body = await response.text();

    if (response.ok && url.endsWith('/sync/push')) {
      const { results } = pushAnswerSchema.parse(JSON.parse(body));
      for (const { changeId, status, message } of results) {
        if (status === 200) acceptedIds.add(changeId);
        else if (acceptedBefore.has(changeId)) refusedReplays.push(`${status} ${message}`);
      }
    }

    return new Response(body, { status: response.status });
  }

  async function deliverLate(): Promise<void> {
    await Promise.all(late.splice(0).map((send) => send()));
  }

  return { faults, deliver, deliverLate, refusedReplays };
}

export type Network = ReturnType<typeof createNetwork>;
