import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { CredentialLookup } from '../../components/CredentialLookup';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { useScanCard, type Credential } from '../../services/cards';
import { UnknownTagSheet } from './UnknownTagSheet';

export function ScanScreen() {
  const { t } = useTranslation('scan');
  const { venue } = useMembership();
  const navigation = useAppNavigation();
  const scan = useScanCard(venue.id);
  const [unknownTagUid, setUnknownTagUid] = useState<string>();

  async function openCard(credential: Credential) {
    try {
      const card = await scan.mutateAsync(credential);
      navigation.navigate('CardDetail', { cardId: card.id });
    } catch (error) {
      if (credential.type !== 'nfc' || !hasErrorCode(error, 'card_not_found')) throw error;
      setUnknownTagUid(credential.value);
    }
  }

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <CredentialLookup onCredential={openCard} paused={unknownTagUid !== undefined} />
      <UnknownTagSheet tagUid={unknownTagUid} onClose={() => setUnknownTagUid(undefined)} />
    </Screen>
  );
}
