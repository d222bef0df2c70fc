import Moneys from 'iconsax-react-nativejs/dist/esm/Moneys';

import { useFormat } from '../hooks/useFormat';
import { StatTile } from './StatTile';

interface RevenueTileProps {
  label: string;
  amountMinor: number;
  onPress?: () => void;
}

/** From this amount on, the decimals do not fit a third of the screen. */
const MIN_ROUNDED_MINOR = 100_000;

export function RevenueTile({ amountMinor, ...tile }: RevenueTileProps) {
  const rounded = Math.abs(amountMinor) >= MIN_ROUNDED_MINOR;
  return <StatTile {...tile} icon={Moneys} value={useFormat().amount(amountMinor, { rounded })} />;
}
