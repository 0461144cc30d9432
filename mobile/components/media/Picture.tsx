import { Image } from 'expo-image';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { usePictureUri } from '@/hooks/useMedia';

interface Props {
  mediaKey: string;
  label: string;
  fit?: 'cover' | 'contain';
}

/** A stored photo or signature, filling its parent. */
export function Picture({ mediaKey, label, fit = 'cover' }: Props) {
  const { data: uri, isFetching, refetch } = usePictureUri(mediaKey);

  if (uri) {
    return (
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        contentFit={fit}
        cachePolicy="memory"
        style={{ flex: 1 }}
      />
    );
  }

  if (isFetching) {
    return (
      <View className="flex-1 items-center justify-center bg-grey-tint">
        <ActivityIndicator aria-label="Loading the picture" />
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
      <Text variant="caption" color="grey" className="text-center">
        Tap when online
      </Text>
    </Pressable>
  );
}
