import { useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { gradients, palettes } from '../theme/colors';

const { ink, foam } = palettes.light;

// The mug is drawn in a 48 × 48 box. assets/logo.svg holds the same paths for the app icons.
const FOAM_PATH =
  'M9.6 16.5a5.2 5.2 0 0 1-.1-10.4 7.2 7.2 0 0 1 12.7-2.2 6.8 6.8 0 0 1 9.6 3.2 4.9 4.9 0 0 1-1.7 9.4z';
const BODY_PATH =
  'M6.8 19h25.6v2.8h4.2a7 7 0 0 1 7 7v4.4a7 7 0 0 1-7 7h-4.2v1.6a5 5 0 0 1-5 5H11.8a5 5 0 0 1-5-5z' +
  'M32.4 25.6v10.8h4a3.4 3.4 0 0 0 3.4-3.4v-4a3.4 3.4 0 0 0-3.4-3.4z' +
  'M13.6 26.3v13.4a1.7 1.7 0 0 0 3.4 0V26.3a1.7 1.7 0 0 0-3.4 0z' +
  'M22.2 26.3v13.4a1.7 1.7 0 0 0 3.4 0V26.3a1.7 1.7 0 0 0-3.4 0z';

function MugShape({ color }: { color: string }) {
  return (
    <>
      <Path d={FOAM_PATH} fill={foam} />
      <Path d={BODY_PATH} fill={color} fillRule="evenodd" />
    </>
  );
}

/** The mug without its tile. Decorative. */
export function Mug({ size, color = ink }: { size: number; color?: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <MugShape color={color} />
    </Svg>
  );
}

/** The mug on the card gradient. Decorative. */
export function Logo({ size }: { size: number }) {
  const gradientId = useId();
  const gradient = gradients.amber;
  return (
    <Svg width={size} height={size} viewBox="0 0 84 84" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          {gradient.map((color, index) => (
            <Stop key={color} offset={index / (gradient.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={84} height={84} rx={22} fill={`url(#${gradientId})`} />
      <G transform="translate(19 18)">
        <MugShape color={ink} />
      </G>
    </Svg>
  );
}
