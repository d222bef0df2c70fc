import Svg, { Path, Rect } from 'react-native-svg';

import { beerColors, type BeerColor } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

interface KegIconProps {
  color?: BeerColor | null;
  /** The filled share of the keg, from 0 to 1. */
  fillLevel?: number;
  size?: number;
}

const CONTENTS = { x: 5.6, width: 12.8, rx: 0.9 };
const CONTENTS_BOTTOM_Y = 20.9;
const CONTENTS_HEIGHT = 14.8;
const FOAM_HEIGHT = 1;

export function KegIcon({ color, fillLevel = 0, size = 26 }: KegIconProps) {
  const { colors } = useTheme();
  const beerHeight = fillLevel * (CONTENTS_HEIGHT - 2 * FOAM_HEIGHT) + FOAM_HEIGHT;
  const beerY = CONTENTS_BOTTOM_Y - beerHeight;
  const outline = {
    stroke: colors.textSecondary,
    strokeWidth: Math.max(26 / size, 0.5),
    fill: 'none',
  };

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      {fillLevel > 0 && (
        <>
          <Rect {...CONTENTS} y={beerY - FOAM_HEIGHT} height={beerHeight} fill={colors.foam} />
          <Rect {...CONTENTS} y={beerY} height={beerHeight} fill={beerColors[color ?? 'gold']} />
        </>
      )}
      <Rect {...outline} x={4.5} y={5} width={15} height={17} rx={2} />
      <Path
        {...outline}
        d="M6 5V2.8Q6 2 6.8 2H17.2Q18 2 18 2.8V5M10.5 3.5H13.5M3.8 10.6H20.2M3.8 16.4H20.2"
        strokeLinecap="round"
      />
    </Svg>
  );
}
