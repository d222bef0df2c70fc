import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/types';
import { useFormat } from '../hooks/useFormat';
import { GlassSquare } from './GlassIcon';
import { ListRow } from './list/ListRow';
import { Text } from './Text';

interface CustomerPourRowProps {
  pour: Schemas['PourResponse'];
  /** Where it was poured. Defaults to the venue's name. */
  source?: string;
  /** The formatted time or date. */
  time: string;
  onPress?: () => void;
}

/** One of the signed-in customer's own pours. */
export function CustomerPourRow({
  pour,
  source = pour.venue.name,
  time,
  onPress,
}: CustomerPourRowProps) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const cost = format.money(pour.costMinor, pour.venue.currency);
  const isVoided = pour.voidedAt !== null;

  return (
    <ListRow
      leading={<GlassSquare color={pour.product.color} fillLevel={isVoided ? 0 : undefined} />}
      title={pour.product.name}
      titleColor={isVoided ? 'textSecondary' : undefined}
      subtitle={`${source} · ${format.millilitres(pour.volumeMl)}`}
      trailing={
        <Text
          variant="rowTitle"
          color={isVoided ? 'textSecondary' : 'text'}
          tabular
          className={isVoided ? 'line-through' : ''}
        >
          {cost}
        </Text>
      }
      detail={isVoided ? `${t('voided')} · ${time}` : time}
      onPress={onPress}
    />
  );
}
