import { MAX_NAME_LENGTH } from '@triplicate/domain/limits';
import { darkColors } from '@triplicate/domain/look/tokens';
import { shownKeyOf, type Photo } from '@triplicate/domain/media/photo';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Overlay } from '@/components/Overlay';
import { MAX_TEXT_SCALE, Text } from '@/components/Text';
import { PhotoMarkup } from './PhotoMarkup';
import { Picture } from './Picture';

function BlackScreen({ onBack, children }: { onBack(): void; children: ReactNode }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  return (
    <Overlay onBack={onBack}>
      <StatusBar style="light" />
      <View className="flex-1 bg-black" style={padding}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}

function CaptionInput({
  caption = '',
  onChange,
}: {
  caption?: string;
  onChange(caption: string): void;
}) {
  return (
    <TextInput
      aria-label="Caption"
      placeholder="Add a caption"
      placeholderTextColor={darkColors.secondary}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      returnKeyType="done"
      maxLength={MAX_NAME_LENGTH}
      value={caption}
      onChangeText={onChange}
      className="min-h-control rounded-card border border-white/50 px-4 font-poppins text-[16px] text-white"
    />
  );
}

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
  const [mode, setMode] = useState<'viewing' | 'markingUp' | 'removing'>('viewing');

  const photo = photos[index];
  if (!photo) return null;

  const edit = (changes: Partial<Photo>) =>
    setPhotos(photos.map((other) => (other === photo ? { ...photo, ...changes } : other)));
  const backToViewing = () => setMode('viewing');
  const close = () => onClose(photos);

  function step(by: number) {
    setIndex((index + by + photos.length) % photos.length);
    backToViewing();
  }

  function keepMarkup(markupId: string | undefined) {
    edit({ markupId });
    backToViewing();
  }

  if (mode === 'markingUp') {
    return (
      <BlackScreen onBack={backToViewing}>
        <PhotoMarkup photo={photo} onDone={keepMarkup} onCancel={backToViewing} />
      </BlackScreen>
    );
  }

  return (
    <BlackScreen onBack={close}>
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
            onPress={() => setMode('removing')}
          />
        )}
      </View>

      <View className="flex-1">
        <Picture
          key={shownKeyOf(photo)}
          mediaKey={shownKeyOf(photo)}
          label={photo.caption || 'The photo'}
          fit="contain"
        />
      </View>

      <View className="w-full max-w-2xl gap-2 self-center p-4">
        {photos.length > 1 && (
          <View className="flex-row justify-between">
            <IconButton
              icon="arrow-back"
              color="white"
              label="Previous photo"
              onPress={() => step(-1)}
            />
            <IconButton
              icon="arrow-forward"
              color="white"
              label="Next photo"
              onPress={() => step(1)}
            />
          </View>
        )}
        {!editable && (
          <Text color="white" className="text-center">
            {photo.caption}
          </Text>
        )}
        {editable && mode === 'viewing' && (
          <CaptionInput caption={photo.caption} onChange={(caption) => edit({ caption })} />
        )}
        {mode === 'removing' && (
          <View className="flex-row gap-3">
            <Button grow variant="grey" label="Keep it" onPress={backToViewing} />
            <Button
              grow
              variant="danger"
              label="Remove it"
              onPress={() => onClose(photos.filter((other) => other !== photo))}
            />
          </View>
        )}
      </View>
    </BlackScreen>
  );
}
