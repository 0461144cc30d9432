import { ConeArt } from '@/components/Artwork';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { AccountProvider } from '@/context/AccountContext';
import { ViewerContext } from '@/context/ViewerContext';
import { useRescuePhotosAtStart } from '@/hooks/useRescuedPhotos';
import { useResumedSession } from '@/hooks/useSession';
import { useStoredViewer } from '@/hooks/useSync';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';
import { NoCompanyScreen } from './auth/NoCompanyScreen';
import { SignInScreen } from './auth/SignInScreen';
import { Navigation } from './Navigation';

function SignedIn() {
  const viewer = useStoredViewer();
  useSyncTriggers();
  useRescuePhotosAtStart();

  if (!viewer) return <NoCompanyScreen />;

  return (
    <ViewerContext value={viewer}>
      <Navigation />
    </ViewerContext>
  );
}

export function Root() {
  const { session, tryAgain } = useResumedSession();

  switch (session.status) {
    case 'opening':
      return null;
    case 'signedOut':
      return <SignInScreen />;
    case 'signedIn':
      return (
        <AccountProvider account={session.account}>
          <SignedIn />
        </AccountProvider>
      );
    case 'unreadable':
      return (
        <ScrollScreen title="Triplicate">
          <EmptyState
            art={ConeArt}
            title="Your records couldn’t be opened"
            message="Nothing is lost. Unlock this device, check that it has free space, and try again."
          >
            <Button label="Try again" onPress={tryAgain} />
          </EmptyState>
        </ScrollScreen>
      );
  }
}
