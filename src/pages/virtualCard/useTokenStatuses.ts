import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '../../api/ApiError';
import { createCardTokenStatusQuery, type CardTokenStatus } from '../../services/cardTokens';

interface StatusQuery {
  state: { data?: CardTokenStatus; error: unknown };
}

/** A status without an entry is final. */
const POLLING_INTERVALS_MS: Partial<Record<CardTokenStatus['status'], number>> = {
  valid: 1_000,
  pouring: 1_000,
  unreported: 5_000,
};

export function isUsed({ status }: CardTokenStatus): boolean {
  return status !== 'valid' && status !== 'expired';
}

/**
 * Polls `currentTokenId`, each earlier token that is still valid, and the latest used one. Returns
 * their statuses, newest first.
 */
export function useTokenStatuses(
  currentTokenId: string | undefined,
  isPolling: boolean,
): CardTokenStatus[] {
  const [tokenIds, setTokenIds] = useState<string[]>([]);
  const results = useQueries({
    queries: tokenIds.map((tokenId) => ({
      ...createCardTokenStatusQuery(tokenId),
      enabled: ({ state }: StatusQuery) => isPolling && getPollingInterval(state) !== false,
      refetchInterval: ({ state }: StatusQuery) => getPollingInterval(state),
    })),
  });
  const statuses = results.flatMap(({ data, error }) => (data && !isPurged(error) ? [data] : []));

  if (currentTokenId && !tokenIds.includes(currentTokenId)) {
    const latestUsedId = statuses.find(isUsed)?.id;
    const watchedIds = tokenIds.filter((tokenId, index) => {
      const { data, error } = results[index] ?? {};
      return (
        tokenId === latestUsedId || (!isPurged(error) && (data?.status ?? 'valid') === 'valid')
      );
    });
    setTokenIds([currentTokenId, ...watchedIds]);
  }

  return statuses;
}

function isPurged(error: unknown): boolean {
  return hasErrorCode(error, 'not_found');
}

function getPollingInterval({ data, error }: StatusQuery['state']) {
  return !isPurged(error) && (POLLING_INTERVALS_MS[data?.status ?? 'valid'] ?? false);
}
