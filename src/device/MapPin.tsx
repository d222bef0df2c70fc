import Svg, { Circle, G, Path } from 'react-native-svg';

import { palettes } from '../theme/colors';
import { MUG_BODY_PATH, MUG_FOAM_PATH } from '../theme/mugPaths';

const { accent, foam, inverse } = palettes.light;

export function MapPin({ isSelected }: { isSelected: boolean }) {
  return (
    <Svg width={44} height={44} viewBox="-22 -22 44 44">
      <G transform={`scale(${isSelected ? 1 : 0.8})`}>
        <Circle r={20.5} fill={isSelected ? inverse : accent} stroke={foam} strokeWidth={2.5} />
        <G transform="scale(0.5) translate(-23 -24)">
          <Path d={MUG_FOAM_PATH} fill={foam} />
          <Path d={MUG_BODY_PATH} fill={isSelected ? accent : inverse} fillRule="evenodd" />
        </G>
      </G>
    </Svg>
  );
}
