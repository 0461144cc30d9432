import { artColors, fixedColors } from '@triplicate/domain/look/tokens';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Gradient } from '@/components/Gradient';

const { white } = fixedColors;

/** A skyline with a tower crane. The panel below overlaps its foot. */
export function Hero() {
  return (
    <View aria-hidden className="h-36 overflow-hidden">
      <Gradient />
      <View className="absolute bottom-0 right-0">
        <Svg width={1400} height={144} viewBox="-540 0 1400 144" fill="none">
          <Circle cx="520" cy="42" r="18" fill={white} fillOpacity="0.2" />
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
      </View>
    </View>
  );
}
