import Personalcard from 'iconsax-react-nativejs/dist/esm/Personalcard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAgeStatus } from '../../components/AgeStatus';
import { Button } from '../../components/Button';
import type { IconComponent } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { VenueDetail } from '../../services/discovery';
import type { Tone } from '../../theme/colors';

interface StatusLineProps {
  icon?: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

function StatusLine({ icon = Personalcard, tone, title, message }: StatusLineProps) {
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconSquare icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary">{message}</Text>
      </View>
    </View>
  );
}

function VerificationLine({
  verification,
}: {
  verification: NonNullable<VenueDetail['ageVerification']>;
}) {
  const { t } = useTranslation(['discover', 'ageChecks']);
  const { icon, tone, isRejected, summary } = useAgeStatus(verification);
  const { status, revokedReason: reason, hasDocument } = verification;
  const messageLines = [
    summary,
    reason && t('ageChecks:reason', { reason }),
    status === 'pending' && t(hasDocument ? 'ageChecks:photoSent' : 'ageChecks:showId'),
  ];
  return (
    <StatusLine
      icon={icon}
      tone={tone}
      title={t(`age.titles.${isRejected ? 'rejected' : status}`)}
      message={messageLines.filter(Boolean).join('\n')}
    />
  );
}

export function AgeCheckCard({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation(['discover', 'ageChecks']);
  const navigation = useAppNavigation();
  const { ageVerification: verification, minAge } = venue;

  if (!venue.ageCheckRequired) {
    return (
      <Surface className="px-3.5">
        <StatusLine
          tone="neutral"
          title={t('age.notRequired')}
          message={t('age.minAge', { minAge })}
        />
      </Surface>
    );
  }

  const isPending = verification?.status === 'pending';
  const photoLabel = t(verification?.hasDocument ? 'ageChecks:replacePhoto' : 'ageChecks:addPhoto');
  return (
    <Surface className="px-3.5">
      {verification ? (
        <VerificationLine verification={verification} />
      ) : (
        <StatusLine tone="warning" title={t('age.needed')} message={t('age.showId')} />
      )}
      {verification?.status !== 'verified' && (
        <Button
          variant={isPending ? 'secondary' : 'primary'}
          label={isPending ? photoLabel : t('age.request')}
          write
          onPress={() => navigation.navigate('RequestVerification', { venueId: venue.id })}
        />
      )}
    </Surface>
  );
}
