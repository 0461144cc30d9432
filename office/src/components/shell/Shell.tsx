import { viewerOf, type Me } from '@triplicate/domain/auth/access';
import { Suspense } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';
import { Loaded, Skeleton } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { useViewer, ViewerContext } from '@/context/ViewerContext';
import { useFocusOnArrival } from '@/hooks/useFocusOnArrival';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useMe } from '@/hooks/useSession';
import { NoCompanyPage } from '@/pages/auth/NoCompanyPage';
import { SignInPage } from '@/pages/auth/SignInPage';
import { NotAllowedPage } from '@/pages/ProblemPages';
import { mayVisit } from './sections';
import { Sidebar } from './Sidebar';

function Desk() {
  const connected = useLiveUpdates();
  const content = useFocusOnArrival();
  const allowed = mayVisit(useViewer(), useLocation().pathname);

  return (
    <div className="md:flex">
      <a
        href="#content"
        className="fixed -top-20 left-3 z-50 rounded-button bg-sheet p-3 font-medium text-accent focus:top-3"
      >
        Skip to content
      </a>
      <Sidebar />
      <main
        ref={content}
        id="content"
        tabIndex={-1}
        className="mx-auto min-w-0 max-w-7xl flex-1 space-y-5 p-4 outline-none md:p-5 xl:p-8"
      >
        {!connected && (
          <Notice tone="orange" title="Reconnecting. What you see may be out of date." />
        )}
        <Suspense fallback={<Skeleton />}>{allowed ? <Outlet /> : <NotAllowedPage />}</Suspense>
      </main>
      <ScrollRestoration />
    </div>
  );
}

function Entrance({ me }: { me: Me | null }) {
  if (!me) return <SignInPage />;

  const viewer = viewerOf(me);
  if (!viewer) return <NoCompanyPage />;

  return (
    <ViewerContext value={viewer}>
      <Desk />
    </ViewerContext>
  );
}

/** Signing in happens in place, so a link from an email still leads where it pointed. */
export function Shell() {
  return (
    <Loaded wholePage query={useMe()}>
      {(me) => <Entrance me={me} />}
    </Loaded>
  );
}
