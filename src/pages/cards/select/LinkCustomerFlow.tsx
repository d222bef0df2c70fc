import { useTranslation } from 'react-i18next';

import { CredentialLookup } from '../../../components/CredentialLookup';
import { Screen } from '../../../components/Screen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLinkCustomer, type Credential, type StaffCard } from '../../../services/cards';
import { useCardLabels } from '../useCardLabels';

export function LinkCustomerFlow({ source }: { source: StaffCard }) {
  const { t } = useTranslation('cards');
  const { getCardName, getHolderName } = useCardLabels();
  const navigation = useAppNavigation();
  const { showSuccess } = useFeedback();
  const link = useLinkCustomer(source.id);

  async function linkCustomer(credential: Credential) {
    const card = await link.mutateAsync(credential);
    showSuccess(t('link.success', { name: getHolderName(card) }));
    navigation.goBack();
  }

  return (
    <Screen title={t('link.title')} subtitle={getCardName(source)}>
      <CredentialLookup qrOnly hint={t('link.hint')} onCredential={linkCustomer} />
    </Screen>
  );
}
