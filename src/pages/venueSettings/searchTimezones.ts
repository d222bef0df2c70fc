import type { TimezoneOption } from '../../services/venues';
import { createSearchKey } from '../../domain/searchKey';

/** Matches the city, the country and the IANA name, ignoring case and diacritics. */
export function searchTimezones(timezones: TimezoneOption[], searchText: string) {
  const searchKey = createSearchKey(searchText);
  return timezones.filter(({ city, country, name }) =>
    createSearchKey(`${city} ${country} ${name}`).includes(searchKey),
  );
}
