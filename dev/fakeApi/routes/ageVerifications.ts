import type { FakeRoute } from '../router';

export const ageVerificationRoutes: FakeRoute[] = [];
