import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const PAUSE_BETWEEN_REFRESHES_MS = 300;
const REOPEN_MS = 3000;

/** Runs at once, and then at most once more for all the calls that came meanwhile. */
function coalesced(refresh: () => Promise<void>) {
  let latest = Promise.resolve();
  let waiting = false;

  async function run() {
    waiting = false;
    await refresh();
    await new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_REFRESHES_MS));
  }

  return () => {
    if (!waiting) latest = latest.then(run);
    waiting = true;
  };
}

/** React Query joins a first load that is under way, whose answer may be from before the change. */
async function askAgain(queryClient: QueryClient): Promise<void> {
  const firstLoads = queryClient.isFetching({ predicate: ({ state }) => state.data === undefined });

  await queryClient.invalidateQueries();
  if (firstLoads > 0) await queryClient.invalidateQueries();
}

/** Keeps whatever is on screen up to date, and gives whether the server is being heard. */
export function useLiveUpdates(): boolean {
  const queryClient = useQueryClient();
  const [connected, setConnected] = useState(true);

  useEffect(() => {
    const refresh = coalesced(() => askAgain(queryClient));
    let events: EventSource | undefined;
    let reopen: ReturnType<typeof setTimeout> | undefined;

    function close() {
      clearTimeout(reopen);
      reopen = undefined;
      events?.close();
    }

    // Hidden tabs don't listen: a browser allows only six connections to one HTTP/1.1 server.
    function open() {
      close();
      if (document.hidden) return;

      events = new EventSource('/api/events');
      events.onmessage = () => {
        clearTimeout(reopen);
        reopen = undefined;
        setConnected(true);
        refresh();
      };
      // The browser retries a dropped stream by itself, but gives up after an error page.
      events.onerror = () => {
        reopen ??= setTimeout(() => {
          setConnected(false);
          void queryClient.invalidateQueries({ queryKey: ['me'] });
          open();
        }, REOPEN_MS);
      };
    }

    open();
    document.addEventListener('visibilitychange', open);

    return () => {
      document.removeEventListener('visibilitychange', open);
      close();
    };
  }, [queryClient]);

  return connected;
}
