import type { Device, Network } from '@/lib/device';
import { createEvent } from '@/lib/event';

/** The phone's connection, with an airplane-mode switch. */
export function standInRadio(reachServer: Device['fetch']) {
  const switched = createEvent<boolean>();
  let online = true;

  const network: Network = { seemsOnline: async () => online, onChange: switched.listen };

  const fetch: Device['fetch'] = async (url, init) => {
    if (!online) throw new TypeError('Network request failed');
    return reachServer(url, init);
  };

  function setOnline(value: boolean) {
    online = value;
    switched.emit(value);
  }

  return { network, fetch, setOnline };
}
