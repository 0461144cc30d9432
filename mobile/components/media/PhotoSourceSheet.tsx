import { ActivityIndicator, Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDevice } from '@/context/DeviceContext';
import type { useAddPhotos } from '@/hooks/useAddPhotos';

function SourceTile({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      className="min-h-area flex-1 items-center justify-center gap-2 rounded-tile bg-grey-tint active:opacity-60"
    >
      <Icon name={icon} size={32} color="accent" />
      <Text variant="label">{label}</Text>
    </Pressable>
  );
}

export function PhotoSourceSheet({ adding }: { adding: ReturnType<typeof useAddPhotos> }) {
  const { openSettings } = useDevice();
  const { step } = adding;
  if (step === 'closed') return null;

  return (
    <Sheet title="Add photo" onClose={adding.close}>
      {step === 'cameraDenied' && (
        <Notice
          tone="orange"
          title="Triplicate can’t use the camera"
          message="Allow the camera in your device’s settings, or choose a photo from the gallery."
        >
          <Button grow variant="outline" label="Open settings" onPress={openSettings} />
        </Notice>
      )}
      {step === 'working' ? (
        <View className="min-h-area justify-center">
          <ActivityIndicator size="large" aria-label="Adding photos" />
        </View>
      ) : (
        <View className="flex-row gap-3">
          {step === 'choosing' && (
            <SourceTile icon="camera-outline" label="Camera" onPress={adding.fromCamera} />
          )}
          <SourceTile icon="images-outline" label="Gallery" onPress={adding.fromGallery} />
        </View>
      )}
    </Sheet>
  );
}
