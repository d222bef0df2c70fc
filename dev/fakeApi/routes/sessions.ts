import type { FakeRoute } from '../router';

export const sessionRoutes: FakeRoute[] = [];
