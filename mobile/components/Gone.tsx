import { ConeArt } from './Artwork';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

/** In place of a screen whose record left the device while it was open. */
export function Gone({ what }: { what: string }) {
  return (
    <ScrollScreen title="Not available">
      <EmptyState
        art={ConeArt}
        title={`This ${what} is no longer here`}
        message="It was removed, or your access changed. Go back to see what you can open."
      />
    </ScrollScreen>
  );
}
