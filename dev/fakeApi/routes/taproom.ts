import type { FakeRoute } from '../router';

export const taproomRoutes: FakeRoute[] = [];
