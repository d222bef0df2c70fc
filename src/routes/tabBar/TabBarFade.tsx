import { LinearGradient } from 'expo-linear-gradient';

import { useBottomClearance } from '../../hooks/useScreenScroll';
import { useTheme } from '../../theme/ThemeProvider';

/** Fades scrolling content into the background behind the tab bar. */
export function TabBarFade() {
  const { background } = useTheme().colors;
  const height = useBottomClearance();
  return (
    <LinearGradient
      colors={[`${background}00`, `${background}E6`, background]}
      locations={[0, 0.4, 0.8]}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height, pointerEvents: 'none' }}
    />
  );
}
