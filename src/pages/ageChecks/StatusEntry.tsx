import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAgeStatus } from '../../components/AgeStatus';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { CustomerAgeVerification } from '../../services/ageVerifications';

interface StatusEntryProps {
  verification: CustomerAgeVerification;
  /** An entry of the history, which is drawn smaller. */
  isEarlier?: boolean;
}

export function StatusEntry({ verification, isEarlier = false }: StatusEntryProps) {
  const { t } = useTranslation('ageChecks');
  const format = useFormat();
  const { icon, tone, summary } = useAgeStatus(verification);
  const { status, verifiedAt, revokedReason, hasDocument } = verification;

  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="w-10 items-center">
        <IconSquare icon={icon} tone={isEarlier ? 'neutral' : tone} size={isEarlier ? 30 : 40} />
      </View>
      <View className="flex-1">
        <Text variant={isEarlier ? 'label' : 'rowTitle'}>{summary}</Text>
        {status === 'pending' && (
          <Text variant="secondary">{t(hasDocument ? 'photoSent' : 'showId')}</Text>
        )}
        {revokedReason && <Text variant="secondary">{t('reason', { reason: revokedReason })}</Text>}
        {verifiedAt && (
          <Text variant="secondary">
            {t('verifiedOn', { date: format.datePattern(verifiedAt, 'd MMM yyyy') })}
          </Text>
        )}
      </View>
    </View>
  );
}
