import { useQuery } from '@tanstack/react-query';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { SkeletonRows } from '../../components/states/Skeleton';
import { remainingBalancesQuery } from '../../services/account';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { RemainingBalances } from './RemainingBalances';

const STEPS = [
  { name: 'now', icon: LogoutCurve, tone: 'neutral' },
  { name: 'grace', icon: Calendar, tone: 'warning' },
  { name: 'erasure', icon: Trash, tone: 'danger' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation(['account', 'common']);
  const query = useQuery(remainingBalancesQuery);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t('deletion.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          write
          variant="danger"
          label={t('common:actions.continue')}
          disabled={query.data === undefined}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(cards) => <RemainingBalances cards={cards} />}
      </QueryBoundary>
      <SectionHeader title={t('deletion.consequences')} />
      <RowGroup>
        {STEPS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`deletion.steps.${name}.title`)}
            subtitle={t(`deletion.steps.${name}.text`)}
          />
        ))}
      </RowGroup>
      <DeleteAccountSheet visible={isConfirming} onClose={() => setIsConfirming(false)} />
    </Screen>
  );
}
