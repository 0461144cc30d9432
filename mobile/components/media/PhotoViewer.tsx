import { shownKeyOf, type Photo } from '@triplicate/domain/media/photo';
import { useState } from 'react';
import { View } from 'react-native';
import type { DialogProps } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Question } from '@/store/dialogStore';
import { BlackScreen } from './BlackScreen';
import { CaptionInput } from './CaptionInput';
import { PhotoMarkup } from './PhotoMarkup';
import { Picture } from './Picture';
import { Zoomable } from './Zoomable';

const REMOVING: Question = {
  icon: 'trash-outline',
  title: 'Remove this photo?',
  message: 'Its caption and markup go with it.',
  confirmLabel: 'Remove',
  danger: true,
};

const DISCARDING: Question = {
  icon: 'brush-outline',
  title: 'Discard your drawing?',
  message: 'The photo stays as it was.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep it',
  danger: true,
};

interface Props {
  photos: Photo[];
  firstIndex: number;
  editable: boolean;
  /** Edits are handed over together on closing, when the editor can ask about signatures. */
  onClose(photos: Photo[]): void;
}

export function PhotoViewer({ photos: opened, firstIndex, editable, onClose }: Props) {
  const [photos, setPhotos] = useState(opened);
  const [index, setIndex] = useState(firstIndex);
  const [mode, setMode] = useState<'viewing' | 'markingUp' | 'drawnOn'>('viewing');
  const [dialog, setDialog] = useState<DialogProps | null>(null);

  const photo = photos[index];
  if (!photo) return null;

  const several = photos.length > 1;
  const edit = (changes: Partial<Photo>) =>
    setPhotos(photos.map((other) => (other === photo ? { ...photo, ...changes } : other)));
  const backToViewing = () => setMode('viewing');
  const close = () => onClose(photos);
  const remove = () => onClose(photos.filter((other) => other !== photo));
  const step = (by: number) => setIndex((index + by + photos.length) % photos.length);

  function ask(question: Question, ifConfirmed: () => void) {
    setDialog({
      question,
      answer(confirmed) {
        setDialog(null);
        if (confirmed) ifConfirmed();
      },
    });
  }

  function keepMarkup(markupId: string | undefined) {
    edit({ markupId });
    backToViewing();
  }

  // Both modes return a `BlackScreen`, so that it stays up: iOS can't swap one Modal for another.
  if (mode !== 'viewing') {
    const cancel = () => (mode === 'drawnOn' ? ask(DISCARDING, backToViewing) : backToViewing());

    return (
      <BlackScreen dialog={dialog} onBack={cancel}>
        <PhotoMarkup
          photo={photo}
          onDraw={() => setMode('drawnOn')}
          onDone={keepMarkup}
          onCancel={cancel}
        />
      </BlackScreen>
    );
  }

  return (
    <BlackScreen dialog={dialog} onBack={close}>
      <View className="flex-row items-center p-1">
        <IconButton icon="chevron-back" color="white" label="Close photo" onPress={close} />
        <Text
          role="heading"
          variant="name"
          color="white"
          className="flex-1"
        >{`Photo ${index + 1} of ${photos.length}`}</Text>
        {editable && (
          <IconButton
            icon="brush-outline"
            color="white"
            label="Mark up"
            onPress={() => setMode('markingUp')}
          />
        )}
        {editable && (
          <IconButton
            icon="trash-outline"
            color="white"
            label="Remove photo"
            onPress={() => ask(REMOVING, remove)}
          />
        )}
      </View>

      <Zoomable key={shownKeyOf(photo)}>
        <Picture mediaKey={shownKeyOf(photo)} label={photo.caption || 'The photo'} fit="contain" />
      </Zoomable>

      <View className="w-full max-w-2xl flex-row items-center self-center px-1 py-3">
        {several && (
          <IconButton
            icon="arrow-back"
            color="white"
            label="Previous photo"
            onPress={() => step(-1)}
          />
        )}
        <View className="flex-1 px-3">
          {editable ? (
            <CaptionInput caption={photo.caption} onChange={(caption) => edit({ caption })} />
          ) : (
            <Text color="white" className="text-center">
              {photo.caption}
            </Text>
          )}
        </View>
        {several && (
          <IconButton
            icon="arrow-forward"
            color="white"
            label="Next photo"
            onPress={() => step(1)}
          />
        )}
      </View>
    </BlackScreen>
  );
}
