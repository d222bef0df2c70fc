import { kegRoutes } from './taproomKegs';
import { happyHourRoutes, productRoutes } from './taproomProducts';
import { stationRoutes } from './taproomStations';

export const taproomRoutes = [...productRoutes, ...happyHourRoutes, ...kegRoutes, ...stationRoutes];
