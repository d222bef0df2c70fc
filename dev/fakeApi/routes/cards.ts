import type { FakeRoute } from '../router';

export const cardRoutes: FakeRoute[] = [];
