import { artColors as art, brandGradient, fixedColors } from '@triplicate/domain/look/tokens';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

export interface ArtProps {
  size: number;
}

const { white, brand } = fixedColors;

function Canvas({ size, children }: ArtProps & { children: ReactNode }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" aria-hidden>
      <G strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

/** The white, yellow and pink sheets of a carbon-copy ticket. */
export function Logo({ size }: ArtProps) {
  return (
    <Canvas size={size}>
      <Rect width="100" height="100" rx="24" fill={brand} />
      <Rect x="39" y="19" width="38" height="48" rx="6" fill={art.pink} />
      <Rect x="31" y="26" width="38" height="48" rx="6" fill={art.yellow} />
      <Rect x="23" y="33" width="38" height="48" rx="6" fill={white} />
      <Path d="M33 47h18M42 47v22" stroke={brand} strokeWidth="6" />
    </Canvas>
  );
}

export function ClipboardArt({ size }: ArtProps) {
  return (
    <Canvas size={size}>
      <Rect x="17" y="10" width="68" height="86" rx="10" fill={brand} />
      <Rect x="24" y="19" width="54" height="70" rx="5" fill={white} />
      <Rect x="36" y="4" width="30" height="18" rx="6" fill={art.yellow} />
      <Path d="m31 37 4 4 7-8M31 55l4 4 7-8" stroke={art.green} strokeWidth="4" />
      <Circle cx="36" cy="73" r="4" fill={art.pink} />
      <Path d="M50 38h20M50 56h20M50 73h13" stroke={art.mist} strokeWidth="5" />
    </Canvas>
  );
}

export function ClockArt({ size }: ArtProps) {
  return (
    <Canvas size={size}>
      <Path d="M41 7h18M50 7v12M78 24l6-6" stroke={art.orange} strokeWidth="8" />
      <Circle cx="50" cy="56" r="40" fill={art.blue} />
      <Circle cx="50" cy="56" r="31" fill={white} />
      <Path d="M50 56V30a26 26 0 0 1 22.5 39Z" fill={art.mist} />
      <Path d="M50 37v19l14 8" stroke={art.navy} strokeWidth="5" />
      <Circle cx="50" cy="56" r="4.5" fill={art.orange} />
    </Canvas>
  );
}

export function TicketArt({ size }: ArtProps) {
  return (
    <Canvas size={size}>
      <Rect x="30" y="5" width="56" height="74" rx="7" fill={art.pink} />
      <Path
        d="M18 21a7 7 0 0 1 7-7h44a7 7 0 0 1 7 7v72l-10-6-9 6-10-6-10 6-9-6-10 6Z"
        fill={art.yellow}
      />
      <Path
        d="M30 30h34M30 43h22M46 70c5-12 7 6 12-4 2 4 4 4 7 2"
        stroke={art.navy}
        strokeWidth="4"
      />
      <Circle cx="22" cy="68" r="17" fill={art.green} />
      <Path d="M22 60v16M14 68h16" stroke={white} strokeWidth="5" />
    </Canvas>
  );
}

export function CrateArt({ size }: ArtProps) {
  return (
    <Canvas size={size}>
      <Path d="m50 6 41 21-41 21L9 27Z" fill={art.yellow} />
      <Path d="m9 27 41 21v48L9 75Z" fill={art.orange} />
      <Path d="M91 27 50 48v48l41-21Z" fill={art.rust} />
      <Path d="m24 19.3 41 21V58l12-6V34.2l-41-21Z" fill={brandGradient[2]} />
      <Path d="m18 60 16 8M18 69l9 4.5" stroke={white} strokeWidth="4" />
    </Canvas>
  );
}

export function SealArt({ size }: ArtProps) {
  return (
    <Canvas size={size}>
      <Path d="m31 62-11 29 15-3 10 10 8-30ZM69 62l11 29-15-3-10 10-8-30Z" fill={art.pink} />
      <Circle cx="50" cy="41" r="36" fill={art.green} />
      <Circle cx="50" cy="41" r="27" stroke={white} strokeOpacity="0.45" strokeWidth="3" />
      <Path d="m37 42 9 9 18-20" stroke={white} strokeWidth="8" />
    </Canvas>
  );
}

export function HardHatArt({ size }: ArtProps) {
  return (
    <Canvas size={size}>
      <Path d="M13 68a37 40 0 0 1 74 0Z" fill={art.yellow} />
      <Rect x="41" y="21" width="18" height="34" rx="6" fill={art.orange} />
      <Path d="M29 46v12M71 46v12" stroke={art.orange} strokeWidth="4" />
      <Rect x="4" y="65" width="92" height="13" rx="6.5" fill={art.orange} />
    </Canvas>
  );
}

export function ConeArt({ size }: ArtProps) {
  return (
    <Canvas size={size}>
      <Path d="M43 12a7.3 7.3 0 0 1 14 0l21 70H22Z" fill={art.orange} />
      <Path d="M37 32h26l3.9 13H33.1ZM29.5 57h41l3.9 13H25.6Z" fill={white} />
      <Rect x="10" y="80" width="80" height="12" rx="6" fill={brand} />
    </Canvas>
  );
}
