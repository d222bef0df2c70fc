import { discoveryRoutes } from './customerDiscovery';
import { historyRoutes } from './customerHistory';

export const customerRoutes = [...discoveryRoutes, ...historyRoutes];
