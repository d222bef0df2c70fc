import { useFormat } from '../../hooks/useFormat';
import type { VenueListItem } from '../../services/discovery';

/** Returns a function that formats a venue's city and, when it is known, its distance. */
export function useVenueLocationLabel() {
  const format = useFormat();
  return ({ city, distanceMetres }: Pick<VenueListItem, 'city' | 'distanceMetres'>) =>
    distanceMetres === null ? city : `${city} · ${format.distance(distanceMetres)}`;
}
