import type { FakeRoute } from '../router';

export const peopleRoutes: FakeRoute[] = [];
