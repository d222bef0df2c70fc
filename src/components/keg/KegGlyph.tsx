import type { IconProps } from 'iconsax-react-nativejs';
import Svg, { Path, Rect } from 'react-native-svg';

/** A keg in the line style of the Iconsax icons, which have none. */
export function KegGlyph({ size, color }: IconProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={1.5}
      strokeLinecap="round"
      aria-hidden
    >
      <Rect x={4.5} y={5.5} width={15} height={16.5} rx={3} />
      <Path d="M7.5 5.5V3.5Q7.5 2 9 2H15Q16.5 2 16.5 3.5V5.5M3.5 11H20.5M3.5 16.5H20.5" />
    </Svg>
  );
}
