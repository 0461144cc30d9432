import type { Photo } from '@triplicate/domain/media/photo';
import { countOf } from '@triplicate/domain/values/text';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/components/Toasts';
import { useAccount } from '@/context/AccountContext';
import { forgetRescued, rescuedPhotosFor, rescuePhotos } from '@/lib/media/photos';
import { useLocal } from './useLocal';

/** Android may end the app while the camera is open. This picks the photo up at the next start. */
export function useRescuePhotosAtStart(): void {
  const account = useAccount();

  useEffect(() => {
    function tell(count: number) {
      if (count === 0) return;
      showToast('info', `${countOf(count, 'photo')} recovered`, 'Open your draft to carry on.');
    }

    rescuePhotos(account).then(tell, account.device.reportError);
  }, [account]);
}

/** Hands a field the photos that were rescued for it. `keep` gives whether they are now saved. */
export function useRescuedPhotos(place: string, keep: (photos: Photo[]) => boolean): void {
  const account = useAccount();
  const rescued = useLocal(['media'], ['rescuedPhotos', place], (db) =>
    rescuedPhotosFor(db, place),
  );
  const handOver = useEffectEvent(keep);

  useEffect(() => {
    if (rescued.length === 0) return;

    // After the editor around this field has finished mounting.
    const timer = setTimeout(() => {
      if (handOver(rescued)) forgetRescued(account, place);
    });
    return () => clearTimeout(timer);
  }, [account, place, rescued]);
}
