import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { GlassSquare } from '../../components/GlassIcon';
import { ListRow } from '../../components/list/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { MenuItem, VenueDetail } from '../../services/discovery';

export function MenuRow({ item, venue }: { item: MenuItem; venue: VenueDetail }) {
  const { t } = useTranslation('discover');
  const format = useFormat(venue.timezone);
  const { happyHour, tapNumbers } = item;
  const regularPrice = format.money(item.pricePer100mlMinor, venue.currency);

  return (
    <ListRow
      leading={<GlassSquare color={item.color} />}
      title={item.name}
      subtitle={[item.style, format.abv(item.abv)].filter(Boolean).join(' · ')}
      value={happyHour ? format.money(happyHour.pricePer100mlMinor, venue.currency) : regularPrice}
      valueColor={happyHour ? 'success' : undefined}
      detail={t('menu.taps', { count: tapNumbers.length, numbers: tapNumbers.join(', ') })}
    >
      {happyHour && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Badge
            tone="success"
            label={t('menu.happyHour', {
              percent: happyHour.discountPercent,
              time: format.time(happyHour.endsAt),
            })}
          />
          <Text
            variant="secondary"
            tabular
            aria-label={t('menu.regularPrice', { amount: regularPrice })}
            className="line-through"
          >
            {regularPrice}
          </Text>
        </View>
      )}
    </ListRow>
  );
}
