import { useQuery } from '@tanstack/react-query';
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconSquare } from '../../components/IconSquare';
import { Screen } from '../../components/Screen';
import { hasUsableData, QueryFallback } from '../../components/states/QueryBoundary';
import { SkeletonCard } from '../../components/states/Skeleton';
import { Surface } from '../../components/Surface';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { createNextTapNumberQuery, type StationWithKey } from '../../services/stations';
import { ApiKeyPanel } from './ApiKeyPanel';
import { StationForm } from './StationForm';

export function StationFormScreen() {
  const { t } = useTranslation('stations');
  const navigation = useAppNavigation();
  const query = useQuery(createNextTapNumberQuery(useMembership().venue.id));
  const [station, setStation] = useState<StationWithKey>();

  if (station) {
    const openStation = () => navigation.replace('StationDetail', { stationId: station.id });
    return (
      <Screen
        title={t('key.title')}
        subtitle={station.name}
        footer={<Button label={t('key.continue')} arrow onPress={openStation} />}
      >
        <Surface>
          <IconSquare icon={Key} size={56} />
          <ApiKeyPanel apiKey={station.apiKey} />
        </Surface>
      </Screen>
    );
  }
  if (hasUsableData(query))
    return <StationForm nextTapNumber={query.data.number} onCreated={setStation} />;
  return (
    <Screen title={t('form.title')}>
      <QueryFallback query={query} skeleton={<SkeletonCard height={320} />} />
    </Screen>
  );
}
