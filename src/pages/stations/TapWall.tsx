import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { TileGrid } from '../../components/TileGrid';
import type { Tap } from '../../services/stations';
import { needsAttention } from './tapState';
import { TapTile } from './TapTile';

const MIN_COLUMN_WIDTH = 118;

interface TapWallProps {
  taps: Tap[];
  onSelect: (tapId: string) => void;
}

export function TapWall({ taps, onSelect }: TapWallProps) {
  const { t } = useTranslation('stations');
  const { width, fontScale } = useWindowDimensions();
  const [isFiltered, setIsFiltered] = useState(false);
  const flaggedTaps = taps.filter(needsAttention);
  const visibleTaps = isFiltered ? flaggedTaps : taps;
  const filters = [
    { value: false, label: `${t('detail.allTaps')} · ${taps.length}` },
    { value: true, label: `${t('detail.needAttention')} · ${flaggedTaps.length}` },
  ];

  return (
    <>
      <SegmentedControl options={filters} value={isFiltered} onChange={setIsFiltered} />
      {visibleTaps.length === 0 ? (
        <EmptyState icon={TickCircle} tone="success" title={t('detail.allGood')} />
      ) : (
        <TileGrid columnCount={Math.floor(width / (MIN_COLUMN_WIDTH * fontScale))}>
          {visibleTaps.map((tap) => (
            <TapTile key={tap.id} tap={tap} onPress={onSelect} />
          ))}
        </TileGrid>
      )}
    </>
  );
}
