import Moneys from 'iconsax-react-nativejs/dist/esm/Moneys';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMembership } from '../../../hooks/useMembership';

export function NoTransactions({ isServiceCard }: { isServiceCard: boolean }) {
  const { t } = useTranslation('cards');
  const { role } = useMembership();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon={Moneys}
      tone="neutral"
      title={t(isServiceCard ? 'service.noTransactions' : 'transactions.emptyTitle')}
      message={isServiceCard ? undefined : t('transactions.emptyMessage')}
    >
      {isServiceCard && role === 'manager' && (
        <Button
          variant="secondary"
          label={t('service.pours')}
          onPress={() => navigation.navigate('ServicePours')}
        />
      )}
    </EmptyState>
  );
}
