import { useIsFocused, useNavigation } from '@react-navigation/native';
import { artColors, fixedColors } from '@triplicate/domain/look/tokens';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { Gradient } from '@/components/Gradient';
import { IconButton } from '@/components/IconButton';
import { useWindowShape } from '@/hooks/useWindowShape';

const { white } = fixedColors;

const HEIGHTS = { sideways: 88, upright: 128, tablet: 240 };

function Skyline({ height }: { height: number }) {
  return (
    <Svg width={(height * 1400) / 144} height={height} viewBox="-540 0 1400 144" fill="none">
      <Circle cx="826" cy="26" r="14" fill={white} fillOpacity="0.2" />
      <Path
        d="M-540 144V88h56V66h40v36h64V76h48v22h58V60h40v46h72V80h46v20h52V68h64v28h60V70h44v34h52V58h38v40h70V78h50v28h58V64h42v30h44V76h40v22h46V62h38v34h60V80h50v20h96V54h42v36h30v54Z"
        fill={white}
        fillOpacity="0.14"
      />
      <Path
        d="M596 144V84h72v60M596 104h72M620 84v60M644 84v60"
        stroke={white}
        strokeOpacity="0.65"
        strokeWidth="3"
      />
      <Path
        d="M742 144V34l7-20 7 20v110M630 34h170M749 14 650 34M749 14l46 20M742 50l14 16-14 16 14 16-14 16M656 34v24"
        stroke={artColors.yellow}
        strokeWidth="3"
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Path
        d="M636 62h40M782 40h14"
        stroke={artColors.pink}
        strokeWidth="7"
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** A project's header: a skyline with a tower crane. The panel below overlaps its foot. */
export function Hero() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top, left } = useSafeAreaInsets();
  const height = HEIGHTS[useWindowShape()];

  return (
    <View className="overflow-hidden" style={{ height: top + height }}>
      {isFocused && <StatusBar style="light" />}
      <Gradient />
      <View aria-hidden className="absolute bottom-0 right-0">
        <Skyline height={height} />
      </View>
      <View className="absolute m-2 rounded-full bg-black/25" style={{ top, left }}>
        <IconButton icon="chevron-back" color="white" label="Back" onPress={navigation.goBack} />
      </View>
    </View>
  );
}
