import type { FakeRoute } from '../router';

export const pourRoutes: FakeRoute[] = [];
