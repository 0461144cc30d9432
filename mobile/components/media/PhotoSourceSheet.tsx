import { Pressable, ScrollView, View } from 'react-native';
import { DeniedNotice } from '@/components/DeniedNotice';
import { Icon, type IconName } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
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
  const { step } = adding;
  if (step === 'closed') return null;

  return (
    <Sheet title="Add photo" onClose={adding.close}>
      <ScrollView className="grow-0" contentContainerClassName="gap-3">
        {step === 'cameraDenied' && (
          <DeniedNotice
            what="camera"
            message="Allow the camera in your device’s settings, or choose a photo from the gallery."
          />
        )}
        {step === 'working' ? (
          <View className="min-h-area justify-center">
            <Spinner large label="Adding photos" />
          </View>
        ) : (
          <View className="flex-row gap-3">
            {step === 'choosing' && (
              <SourceTile icon="camera-outline" label="Camera" onPress={adding.fromCamera} />
            )}
            <SourceTile icon="images-outline" label="Gallery" onPress={adding.fromGallery} />
          </View>
        )}
      </ScrollView>
    </Sheet>
  );
}
