import type { Photo } from '@triplicate/domain/media/photo';
import { useState } from 'react';
import { useAccount } from '@/context/AccountContext';
import { keepPhotos } from '@/lib/media/photos';
import { useShowFailure } from './useShowFailure';

interface Options {
  room: number;
  onAdded(photos: Photo[]): void;
  /** Android may end the app while the camera is open, so the draft is saved before and after. */
  saveDraft(): void;
}

type Step = 'closed' | 'choosing' | 'working' | 'cameraDenied';

export function useAddPhotos({ room, onAdded, saveDraft }: Options) {
  const account = useAccount();
  const showFailure = useShowFailure();
  const [step, setStep] = useState<Step>('closed');
  const { camera } = account.device;

  // The sheet stays up until the picker is done: iOS can't present one while a sheet is closing.
  async function addFrom(source: () => Promise<string[] | 'denied'>) {
    saveDraft();
    setStep('working');

    try {
      const uris = await source();
      if (uris === 'denied') return setStep('cameraDenied');

      onAdded(await keepPhotos(account, uris.slice(0, room)));
      saveDraft();
    } catch (error) {
      showFailure('Couldn’t add the photo', error);
    }
    setStep('closed');
  }

  return {
    step,
    open: () => setStep('choosing'),
    close: () => setStep('closed'),
    fromCamera: () => addFrom(() => camera.take()),
    fromGallery: () => addFrom(() => camera.pickFromGallery(room)),
  };
}
