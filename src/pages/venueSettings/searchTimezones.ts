import type { TimezoneOption } from '../../services/venues';

function createSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s_]+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Matches the city, the country and the IANA name, ignoring case and diacritics. */
export function searchTimezones(timezones: TimezoneOption[], searchText: string) {
  const searchKey = createSearchKey(searchText);
  return timezones.filter(({ city, country, name }) =>
    createSearchKey(`${city} ${country} ${name}`).includes(searchKey),
  );
}
