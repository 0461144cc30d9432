import { shownKeyOf, type Photo } from '@triplicate/domain/media/photo';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { PhotoViewer } from './PhotoViewer';
import { Picture } from './Picture';

interface Props {
  photos: Photo[];
  /** Given only in an editor. */
  onChange?(photos: Photo[]): void;
  /** One more tile, after the photos. */
  children?: ReactNode;
}

export function PhotoGrid({ photos, onChange, children }: Props) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function close(edited: Photo[]) {
    setOpenIndex(null);
    if (edited !== photos) onChange?.(edited);
  }

  return (
    <View className="flex-row flex-wrap items-start gap-2">
      {photos.map((photo, index) => (
        <View key={photo.id} className="w-24 gap-1">
          <View className="h-24 overflow-hidden rounded-card">
            <Picture
              mediaKey={shownKeyOf(photo)}
              label={`Photo ${index + 1}`}
              onPress={() => setOpenIndex(index)}
            />
          </View>
          {photo.caption ? (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {photo.caption}
            </Text>
          ) : null}
        </View>
      ))}
      {children}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          firstIndex={openIndex}
          editable={onChange !== undefined}
          onClose={close}
        />
      )}
    </View>
  );
}
