import { useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { gradients, palettes } from '../theme/colors';
import { MUG_BODY_PATH, MUG_FOAM_PATH } from '../theme/mugPaths';

const { inverse, foam } = palettes.light;

function MugShape({ color }: { color: string }) {
  return (
    <>
      <Path d={MUG_FOAM_PATH} fill={foam} />
      <Path d={MUG_BODY_PATH} fill={color} fillRule="evenodd" />
    </>
  );
}

/** The mug without its tile. Decorative. */
export function Mug({ size, color = inverse }: { size: number; color?: string }) {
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
        <MugShape color={inverse} />
      </G>
    </Svg>
  );
}
