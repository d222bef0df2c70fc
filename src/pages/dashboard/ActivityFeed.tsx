import ActivityIcon from 'iconsax-react-nativejs/dist/esm/Activity';
import ArrowRotateLeft from 'iconsax-react-nativejs/dist/esm/ArrowRotateLeft';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Moneys from 'iconsax-react-nativejs/dist/esm/Moneys';
import MoneySend from 'iconsax-react-nativejs/dist/esm/MoneySend';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { GlassSquare } from '../../components/GlassIcon';
import { IconSquare } from '../../components/IconSquare';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import type { Activity, Dashboard } from '../../services/dashboard';

const ICONS = {
  load: { icon: Moneys, tone: 'success' },
  adjust: { icon: Edit2, tone: 'neutral' },
  refund: { icon: MoneySend, tone: 'warning' },
  transfer: { icon: ArrowSwapHorizontal, tone: 'neutral' },
  void: { icon: ArrowRotateLeft, tone: 'danger' },
} as const;

const ActivityRow = memo(function ActivityRow({ item }: { item: Activity }) {
  const { t } = useTranslation('dashboard');
  const navigation = useAppNavigation();
  const format = useFormat(useMembership().venue.timezone);
  const holder = item.holderName ?? t('activity.card', { last4: item.cardLast4 });
  const row = {
    value: format.amount(item.amountMinor, { signed: true }),
    detail: format.time(item.at),
    onPress: () => navigation.navigate('CardDetail', { cardId: item.cardId }),
  };

  if (item.type === 'pour') {
    return (
      <ListRow
        {...row}
        leading={<GlassSquare color={item.product?.color} />}
        title={item.product?.name ?? t('activity.types.pour')}
        subtitle={`${holder} · ${format.millilitres(item.volumeMl ?? 0)}`}
      />
    );
  }
  const operator = item.byUserName && t('activity.by', { name: item.byUserName });
  return (
    <ListRow
      {...row}
      leading={<IconSquare {...ICONS[item.type]} />}
      title={t(`activity.types.${item.type}`)}
      subtitle={[holder, operator].filter(Boolean).join(' · ')}
      valueColor={item.type === 'load' ? 'success' : undefined}
    />
  );
});

export function ActivityFeed({ activity }: Pick<Dashboard, 'activity'>) {
  const { t } = useTranslation('dashboard');
  return (
    <>
      <SectionHeader title={t('activity.title')} />
      {activity.length === 0 ? (
        <EmptyState icon={ActivityIcon} title={t('activity.empty')} />
      ) : (
        <RowGroup>
          {activity.map((item) => (
            <ActivityRow key={item.id} item={item} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
