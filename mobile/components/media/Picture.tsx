import { Image } from 'expo-image';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { usePictureUri } from '@/hooks/useMedia';

interface Props {
  mediaKey: string;
  label: string;
  fit?: 'cover' | 'contain';
  /** Keeps every pixel, for zooming. Otherwise a phone decodes only as many as it shows. */
  fullSize?: boolean;
  onPress?(): void;
  onAspectRatio?(ratio: number): void;
}

/** A stored photo or signature, filling its parent. */
export function Picture({
  mediaKey,
  label,
  fit = 'cover',
  fullSize,
  onPress,
  onAspectRatio,
}: Props) {
  const { data: uri, isFetching, refetch } = usePictureUri(mediaKey);

  if (uri) {
    return (
      <Pressable
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        onPress={onPress}
        className="flex-1"
      >
        <Image
          source={{ uri }}
          alt=""
          contentFit={fit}
          allowDownscaling={!fullSize}
          cachePolicy="memory"
          onLoad={({ source }) => onAspectRatio?.(source.width / source.height)}
          style={{ flex: 1 }}
        />
      </Pressable>
    );
  }

  if (isFetching) {
    return (
      <View className="flex-1 items-center justify-center bg-grey-tint">
        <Spinner label="Loading the picture" />
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={`Download ${label}`}
      onPress={() => refetch()}
      className="flex-1 items-center justify-center gap-1 bg-grey-tint p-1 active:opacity-60"
    >
      <Icon name="cloud-offline-outline" color="grey" />
      <Text variant="caption" color="grey" allowFontScaling={false} className="text-center">
        Tap when online
      </Text>
    </Pressable>
  );
}
