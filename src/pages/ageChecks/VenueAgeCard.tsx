import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AgeStatusBadge } from '../../components/AgeStatus';
import { Button } from '../../components/Button';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { VenueAgeChecks } from './groupByVenue';
import { StatusEntry } from './StatusEntry';

export function VenueAgeCard({ checks: { current, earlier } }: { checks: VenueAgeChecks }) {
  const { t } = useTranslation('ageChecks');
  const navigation = useAppNavigation();
  const { venue, venueClosed, status, hasDocument } = current;
  const isPending = status === 'pending';
  const photoAction = hasDocument ? t('replacePhoto') : t('addPhoto');
  const action = isPending ? photoAction : t('requestAgain');

  return (
    <Surface>
      <View className="flex-row flex-wrap items-start gap-x-3 gap-y-1">
        <View className="grow basis-[55%]">
          <Text variant="section" role="heading">
            {venue.name}
          </Text>
          <Text variant="secondary">{venueClosed ? t('venueClosed') : venue.city}</Text>
        </View>
        <AgeStatusBadge verification={current} />
      </View>
      <StatusEntry verification={current} />
      {status !== 'verified' && !venueClosed && (
        <Button
          write
          variant={isPending ? 'secondary' : 'primary'}
          label={action}
          accessibilityLabel={t('actionAtVenue', { action, venue: venue.name })}
          onPress={() => navigation.navigate('RequestVerification', { venueId: venue.id })}
        />
      )}
      {earlier.length > 0 && (
        <>
          <Divider bold />
          <Text variant="label" color="textSecondary">
            {t('history')}
          </Text>
        </>
      )}
      {earlier.map((verification) => (
        <StatusEntry key={verification.id} verification={verification} isEarlier />
      ))}
    </Surface>
  );
}
