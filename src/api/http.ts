import { create, type AxiosAdapter } from 'axios';

import { getLanguage } from '../i18n/i18n';

const REQUEST_TIMEOUT_MS = 10_000;

export const http = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // FastAPI reads a list as `status=a&status=b`, without brackets.
  paramsSerializer: { indexes: null },
});

http.interceptors.request.use((config) => {
  config.headers.set('Accept-Language', getLanguage());
  return config;
});

export function configureHttp(apiUrl: string, adapter?: AxiosAdapter): void {
  http.defaults.baseURL = apiUrl;
  if (adapter) http.defaults.adapter = adapter;
}
