import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

interface RefetchableQuery {
  isEnabled: boolean;
  refetch: (options: { cancelRefetch: boolean }) => unknown;
}

/** Refetches `query` when the user returns to a screen that stayed mounted. */
export function useRefetchOnFocus({ isEnabled, refetch }: RefetchableQuery): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation?.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [navigation, isEnabled, refetch]);
}
