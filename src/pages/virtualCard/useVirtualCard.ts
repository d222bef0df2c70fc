import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsAppActive } from '../../device/useIsAppActive';
import { useIsOnline } from '../../hooks/useIsOnline';
import { cardTokenQuery } from '../../services/cardTokens';
import { useHasPassed } from './useCountdown';
import { useTokenFeedback } from './useTokenFeedback';
import { isUsed, useTokenStatuses } from './useTokenStatuses';

const RENEWAL_INTERVAL_MS = 45_000;
const RETRY_INTERVAL_MS = 5_000;

/** The code to show, and what has happened to the codes shown so far. */
export function useVirtualCard() {
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const isOnline = useIsOnline();

  const query = useQuery({
    ...cardTokenQuery,
    enabled: isVisible,
    staleTime: RENEWAL_INTERVAL_MS,
    refetchInterval: ({ state }) => {
      if (!isOnline) return false;
      if (state.error) return RETRY_INTERVAL_MS;
      const ageMs = Date.now() - state.dataUpdatedAt;
      return ageMs < RENEWAL_INTERVAL_MS ? RENEWAL_INTERVAL_MS - ageMs : RETRY_INTERVAL_MS;
    },
  });
  const { data: token, refetch } = query;
  const statuses = useTokenStatuses(token?.id, isVisible && isOnline);
  const latestUse = statuses.find(isUsed);
  const refusal = statuses.find(({ status, refusal }) => status === 'valid' && refusal)?.refusal;
  const isTokenUsed = token !== undefined && latestUse?.id === token.id;
  const isTokenExpired = useHasPassed(token?.expiresAtMs ?? 0);
  useTokenFeedback(latestUse, refusal?.at);

  useEffect(() => {
    if (isTokenUsed) void refetch({ cancelRefetch: false });
  }, [isTokenUsed, refetch]);

  // React Query keeps a status object until its content changes, so a new state shows again.
  const [dismissedUse, setDismissedUse] = useState<typeof latestUse>();
  // Whoever unlocks the phone after a receipt is at a tap again, and needs the code.
  const shouldDismiss = latestUse?.status === 'settled' ? !isVisible : !isFocused;
  if (shouldDismiss && dismissedUse !== latestUse) setDismissedUse(latestUse);
  const isPour = latestUse?.authorisation && latestUse.status !== 'cancelled';

  return {
    isFocused,
    isVisible,
    /** Offline, the last token stays even after it has expired. */
    token: isTokenUsed || (isTokenExpired && isOnline) ? undefined : token,
    error: query.error,
    retry: () => refetch(),
    refusalCode: refusal?.code,
    /** The running or finished pour that replaces the code until it is dismissed. */
    pourStatus: isPour && latestUse !== dismissedUse ? latestUse : undefined,
    dismissPour: () => setDismissedUse(latestUse),
  };
}
