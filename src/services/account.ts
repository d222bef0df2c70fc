import { queryOptions } from '@tanstack/react-query';

import { persistedQuery, PROFILE_QUERY_KEY } from '../api/queryClient';
import { request } from '../api/request';

export const profileQuery = queryOptions({
  ...persistedQuery,
  queryKey: PROFILE_QUERY_KEY,
  queryFn: ({ signal }) => request('get', '/me', { signal }),
});
