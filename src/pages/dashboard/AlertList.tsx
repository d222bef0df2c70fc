import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useMembership } from '../../hooks/useMembership';
import type { Dashboard } from '../../services/dashboard';
import { useAlertItems } from './useAlertItems';

export const AlertList = memo(function AlertList({ alerts }: Pick<Dashboard, 'alerts'>) {
  const { t } = useTranslation('dashboard');
  const isManager = useMembership().role === 'manager';
  const items = useAlertItems(alerts);
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('alerts.title')} />
      <RowGroup>
        {items.map(({ key, subtitle, isManagerOnly, openScreen, ...row }) =>
          isManager || !isManagerOnly ? (
            <ListRow key={key} {...row} subtitle={subtitle} onPress={openScreen} />
          ) : (
            <ListRow key={key} {...row} subtitle={`${subtitle} · ${t('alerts.askManager')}`} />
          ),
        )}
      </RowGroup>
    </>
  );
});
