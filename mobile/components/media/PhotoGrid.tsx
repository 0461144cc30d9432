import type { Photo } from '@triplicate/domain/media/photo';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Picture } from './Picture';

interface Props {
  photos: Photo[];
  onRemove?(photo: Photo): void;
  /** One more tile, after the photos. */
  children?: ReactNode;
}

export function PhotoGrid({ photos, onRemove, children }: Props) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <View key={photo.id} className="h-24 w-24 overflow-hidden rounded-card">
          <Picture mediaKey={photo.id} label={`Photo ${index + 1}`} />
          {onRemove && (
            <Pressable
              role="button"
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo)}
              className="absolute right-0 top-0 h-touch w-touch items-end p-1.5 active:opacity-60"
            >
              <View className="rounded-full bg-black/60 p-1">
                <Icon name="close" size={16} color="white" />
              </View>
            </Pressable>
          )}
        </View>
      ))}
      {children}
    </View>
  );
}
