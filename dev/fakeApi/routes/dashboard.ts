import type { FakeRoute } from '../router';

export const dashboardRoutes: FakeRoute[] = [];
