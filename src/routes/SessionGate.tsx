import { useQuery } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { identifyUser } from '../api/authSession';
import { Button } from '../components/Button';
import { CenteredScreen } from '../components/states/CenteredScreen';
import { ErrorState } from '../components/states/ErrorState';
import { MembershipContext } from '../hooks/useMembership';
import { ProfileContext } from '../hooks/useProfile';
import { useAppSelector } from '../redux/store';
import { profileQuery } from '../services/account';
import { signOut } from '../services/authSession';
import { useLocaleSync } from './useLocaleSync';

/** Provides the profile and the selected membership. Signed in, it waits for the profile. */
export function SessionGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector((state) => state.auth.isSignedIn);
  const workspace = useAppSelector((state) => state.workspace);
  const query = useQuery({ ...profileQuery, enabled: isSignedIn });
  const profile = isSignedIn ? query.data : undefined;
  const membership =
    workspace.mode === 'staff'
      ? profile?.memberships.find(({ venue }) => venue.id === workspace.venueId)
      : undefined;

  const userId = profile?.id;
  useEffect(() => {
    if (userId) identifyUser(userId);
  }, [userId]);
  useLocaleSync(profile);

  if (isSignedIn && !profile) {
    return (
      <CenteredScreen>
        {query.isError ? (
          <>
            <ErrorState error={query.error} onRetry={() => query.refetch()} />
            <Button variant="text" label={t('actions.signOut')} onPress={signOut} />
          </>
        ) : (
          <ActivityIndicator size="large" accessibilityLabel={t('loading')} />
        )}
      </CenteredScreen>
    );
  }

  return (
    <ProfileContext value={profile}>
      <MembershipContext value={membership}>{children}</MembershipContext>
    </ProfileContext>
  );
}
