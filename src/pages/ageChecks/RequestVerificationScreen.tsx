import { useQuery } from '@tanstack/react-query';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useAgeStatus } from '../../components/AgeStatus';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { hasUsableData, QueryFallback } from '../../components/states/QueryBoundary';
import { SkeletonCard, SkeletonRows } from '../../components/states/Skeleton';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { createVenueDetailQuery } from '../../services/discovery';
import { RequestForm } from './RequestForm';

function AlreadyVerified({ verification }: { verification: Schemas['AgeVerificationResponse'] }) {
  const { t } = useTranslation(['ageChecks', 'common']);
  const navigation = useAppNavigation();
  const { summary } = useAgeStatus(verification);
  return (
    <EmptyState
      icon={ShieldTick}
      tone="success"
      title={t('request.verifiedTitle')}
      message={summary}
    >
      <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

export function RequestVerificationScreen() {
  const { t } = useTranslation('ageChecks');
  const { venueId } = useRouteParams('RequestVerification');
  const query = useQuery(createVenueDetailQuery(venueId, undefined));

  if (!hasUsableData(query)) {
    const skeleton = (
      <>
        <SkeletonRows rowCount={1} />
        <SkeletonCard height={220} />
        <SkeletonRows rowCount={2} />
      </>
    );
    return (
      <Screen title={t('request.title')}>
        <QueryFallback query={query} skeleton={skeleton} />
      </Screen>
    );
  }

  const venue = query.data;
  const verification = venue.ageVerification;
  if (verification?.status === 'verified') {
    return (
      <Screen title={t('request.title')} subtitle={venue.name}>
        <AlreadyVerified verification={verification} />
      </Screen>
    );
  }
  const pendingId = verification?.status === 'pending' ? verification.id : undefined;
  return <RequestForm venue={venue} pendingId={pendingId} />;
}
