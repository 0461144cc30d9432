import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowShape } from '@/hooks/useWindowShape';
import { ClipboardArt, type ArtProps } from './Artwork';
import { Text } from './Text';

interface Props {
  title: string;
  /** One sentence that says what to do. */
  message: string;
  art?: ComponentType<ArtProps>;
  children?: ReactNode;
}

export function EmptyState({ title, message, art: Art = ClipboardArt, children }: Props) {
  // On a phone's side, the picture would push the words off the screen.
  const hasRoomForArt = useWindowShape() !== 'sideways';

  return (
    <View className="w-full max-w-md items-center gap-2 self-center px-6 py-12">
      {hasRoomForArt && (
        <View className="mb-4 h-40 w-40 items-center justify-center rounded-full bg-card">
          <Art size={104} />
        </View>
      )}
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text variant="detail" color="secondary" className="text-center">
        {message}
      </Text>
      {children ? <View className="mt-4 gap-3 self-stretch">{children}</View> : null}
    </View>
  );
}
