import { queryOptions, useMutation } from '@tanstack/react-query';

import { fetchAllPages } from '../api/fetchAllPages';
import { createPagedQuery } from '../api/queryClient';
import { request } from '../api/request';
import type { Schemas } from '../api/types';

export type Product = Schemas['ProductResponse'];

export const createProductsQuery = (venueId: string, archived: boolean) =>
  createPagedQuery(['products', venueId, { archived }], (cursor, signal) =>
    request('get', '/venues/{venue_id}/products', {
      path: { venue_id: venueId },
      query: { archived, cursor },
      signal,
    }),
  );

export const createActiveProductsQuery = (venueId: string) =>
  queryOptions({
    queryKey: ['products', venueId, 'active'],
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        request('get', '/venues/{venue_id}/products', {
          path: { venue_id: venueId },
          query,
          signal,
        }),
      ),
  });

export const createProductQuery = (productId: string) =>
  queryOptions({
    queryKey: ['product', productId],
    queryFn: ({ signal }) =>
      request('get', '/products/{product_id}', { path: { product_id: productId }, signal }),
  });

/** Changes the product `productId`, or creates one without it. */
export const useSaveProduct = (venueId: string, productId?: string) =>
  useMutation({
    mutationFn: (body: Schemas['ProductCreate']) =>
      productId
        ? request('patch', '/products/{product_id}', { path: { product_id: productId }, body })
        : request('post', '/venues/{venue_id}/products', { path: { venue_id: venueId }, body }),
  });

export const useSetProductArchived = (productId: string) =>
  useMutation({
    mutationFn: (archived: boolean) =>
      request('patch', '/products/{product_id}', {
        path: { product_id: productId },
        body: { archived },
      }),
  });
