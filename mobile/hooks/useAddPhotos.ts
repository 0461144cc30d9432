import { MAX_PHOTOS_PER_FIELD } from '@triplicate/domain/limits';
import type { Photo } from '@triplicate/domain/media/photo';
import { useState } from 'react';
import { useAccount } from '@/context/AccountContext';
import { requestPhotos } from '@/lib/media/photos';
import { useRescuedPhotos } from './useRescuedPhotos';
import { useShowFailure } from './useShowFailure';

interface Options {
  place: string;
  photos: Photo[];
  onChange(photos: Photo[]): void;
  saveDraft(): boolean | void;
}

type Step = 'closed' | 'choosing' | 'working' | 'cameraDenied';

export function useAddPhotos({ place, photos, onChange, saveDraft }: Options) {
  const account = useAccount();
  const showFailure = useShowFailure();
  const [step, setStep] = useState<Step>('closed');
  const { camera } = account.device;
  const room = MAX_PHOTOS_PER_FIELD - photos.length;

  function add(added: Photo[]): boolean {
    const fresh = added.filter(({ id }) => !photos.some((photo) => photo.id === id));
    onChange([...photos, ...fresh.slice(0, room)]);
    return saveDraft() !== false;
  }

  useRescuedPhotos(place, add);

  // The sheet stays up until the picker is done: iOS can't present one while a sheet is closing.
  async function addFrom(source: () => Promise<string[] | 'denied'>) {
    saveDraft();
    setStep('working');

    try {
      const taken = await requestPhotos(account, place, source);
      if (taken === 'denied') return setStep('cameraDenied');
      if (taken.length > 0) add(taken);
    } catch (error) {
      showFailure('Couldn’t add the photo', error);
    }
    setStep('closed');
  }

  return {
    step,
    room,
    open: () => setStep('choosing'),
    close() {
      if (step !== 'working') setStep('closed');
    },
    fromCamera: () => addFrom(() => camera.take()),
    fromGallery: () => addFrom(() => camera.pickFromGallery(room)),
  };
}
