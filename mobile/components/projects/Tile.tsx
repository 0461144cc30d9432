import type { ComponentType } from 'react';
import { Pressable, View } from 'react-native';
import type { ArtProps } from '@/components/Artwork';
import { Text } from '@/components/Text';
import { useWindowShape } from '@/hooks/useWindowShape';

interface Props {
  label: string;
  art: ComponentType<ArtProps>;
  /** A few words on what is waiting inside, such as "2 drafts". */
  note?: string;
  onPress(): void;
}

export function Tile({ label, art: Art, note, onPress }: Props) {
  const artSize = useWindowShape() === 'upright' ? 80 : 112;

  return (
    <View className="w-1/2 p-1.5 sm:w-1/3 lg:w-1/5">
      <Pressable
        role="button"
        aria-label={note ? `${label}, ${note}` : label}
        onPress={onPress}
        className="aspect-[10/7] rounded-tile bg-tile shadow shadow-black/10 active:opacity-70"
      >
        <View className="flex-1 overflow-hidden rounded-tile border border-divider p-3.5">
          <View
            className="absolute -bottom-3 -right-2"
            style={{ transform: [{ rotate: '-12deg' }] }}
          >
            <Art size={artSize} />
          </View>
          <Text variant="name" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
          {note ? (
            <Text variant="pill" color="accent" maxFontSizeMultiplier={1.4} className="w-3/5">
              {note}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </View>
  );
}
