import Svg, { Path } from 'react-native-svg';

import { beerColors, type BeerColor } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { IconSquare } from './IconSquare';

interface GlassIconProps {
  color?: BeerColor | null;
  /** The filled share of the glass, from 0 to 1. */
  fillLevel?: number;
  size?: number;
}

const RIM_Y = 2;
const BASE_Y = 22;
const FOAM_HEIGHT = 3;

function getHalfWidth(y: number): number {
  return 7 - (2.2 * (y - RIM_Y)) / (BASE_Y - RIM_Y);
}

/** The outline of the glass from height `topY` down to its rounded base. */
function createGlassPath(topY: number): string {
  const halfWidth = getHalfWidth(topY);
  return `M${12 - halfWidth} ${topY}H${12 + halfWidth}L16.95 20.6Q16.8 22 15.4 22H8.6Q7.2 22 7.05 20.6Z`;
}

export function GlassIcon({ color, fillLevel = 0.9, size = 24 }: GlassIconProps) {
  const { colors } = useTheme();
  const level = Math.min(Math.max(fillLevel, 0), 1);
  const foamY = BASE_Y - 1.5 - level * (BASE_Y - RIM_Y - 1.5);
  const beerY = foamY + FOAM_HEIGHT * level;

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      {level > 0 && <Path d={createGlassPath(foamY)} fill={colors.foam} />}
      {level > 0 && <Path d={createGlassPath(beerY)} fill={beerColors[color ?? 'gold']} />}
      <Path
        d={createGlassPath(RIM_Y)}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={Math.max(24 / size, 0.6)}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The leading element of a row about a product. */
export function GlassSquare({ color, fillLevel }: Omit<GlassIconProps, 'size'>) {
  return (
    <IconSquare tone="neutral">
      <GlassIcon color={color} fillLevel={fillLevel} size={26} />
    </IconSquare>
  );
}
