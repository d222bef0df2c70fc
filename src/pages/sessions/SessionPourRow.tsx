import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { GlassSquare } from '../../components/GlassIcon';
import { ListRow } from '../../components/list/ListRow';
import { useFormat } from '../../hooks/useFormat';
import type { Pour } from '../../services/pours';

export function SessionPourRow({ pour, onPress }: { pour: Pour; onPress: () => void }) {
  const { t } = useTranslation(['sessions', 'cards', 'kegs']);
  const { venue, product, servicePurpose, voidedAt, unbilledMl } = pour;
  const format = useFormat(venue.timezone);
  const charge = servicePurpose
    ? t(`cards:purposes.${servicePurpose}`)
    : format.money(pour.costMinor, venue.currency);

  return (
    <ListRow
      leading={<GlassSquare color={product.color} fillLevel={voidedAt ? 0 : undefined} />}
      title={product.name}
      titleColor={voidedAt ? 'textSecondary' : undefined}
      subtitle={`${format.millilitres(pour.volumeMl)} · ${t('kegs:tapNumber', { number: pour.tapNumber })}`}
      value={voidedAt ? t('pour.voided') : charge}
      valueColor={voidedAt ? 'danger' : undefined}
      detail={format.time(pour.at)}
      onPress={onPress}
    >
      {unbilledMl > 0 && (
        <View className="flex-row">
          <Badge
            tone="warning"
            label={t('pour.unbilledVolume', { volume: format.millilitres(unbilledMl) })}
          />
        </View>
      )}
    </ListRow>
  );
}
