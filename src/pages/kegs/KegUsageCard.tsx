import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { StatTile } from '../../components/StatTile';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMembership } from '../../hooks/useMembership';
import type { KegDetail } from '../../services/kegs';
import { useTheme } from '../../theme/ThemeProvider';

const SHARES = [
  { name: 'soldMl', color: 'accent' },
  { name: 'serviceMl', color: 'success' },
  { name: 'unbilledMl', color: 'danger' },
  { name: 'voidedMl', color: 'text' },
  { name: 'unaccountedMl', color: 'textSecondary' },
] as const;

export function KegUsageCard({ keg: { usage, remainingMl } }: { keg: KegDetail }) {
  const { t } = useTranslation('kegs');
  const { venue } = useMembership();
  const { colors } = useTheme();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const listedShares = SHARES.filter(({ name }) => name !== 'voidedMl' || usage.voidedMl > 0);

  return (
    <Surface>
      <TileGrid columnCount={isLargeText ? 1 : undefined}>
        {usage.yieldPercent !== null && (
          <StatTile
            onSurface
            label={t('usage.yield')}
            value={`${format.number(usage.yieldPercent, 1)}%`}
          />
        )}
        <StatTile
          onSurface
          label={`${t('usage.revenue')}, ${venue.currency}`}
          value={format.amount(usage.revenueMinor)}
        />
      </TileGrid>
      <View aria-hidden className="h-3 flex-row overflow-hidden rounded-full bg-border">
        {SHARES.map(({ name, color }) => (
          <View
            key={name}
            style={{ flexGrow: Math.max(usage[name], 0), backgroundColor: colors[color] }}
          />
        ))}
        <View style={{ flexGrow: remainingMl }} />
      </View>
      {listedShares.map(({ name, color }) => (
        <View key={name} accessible className="flex-row flex-wrap items-center gap-x-2.5">
          <View className="size-2.5 rounded-full" style={{ backgroundColor: colors[color] }} />
          <Text color="textSecondary" className="max-w-[90%]">
            {t(`usage.${name}`)}
          </Text>
          <Text variant="rowTitle" tabular className="grow text-right">
            {format.volume(usage[name])}
          </Text>
        </View>
      ))}
      {usage.unaccountedMl < 0 && <Notice message={t('usage.overMetered')} />}
    </Surface>
  );
}
