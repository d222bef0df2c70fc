import type { FakeRoute } from '../router';

export const customerRoutes: FakeRoute[] = [];
