/**
 * Returns an IANA name for the device's time zone. A phone set to a fixed offset reports a name
 * such as `GMT+02:00`. `offsetMinutes` is positive west of Greenwich, as in `Etc/GMT` names.
 */
export function toIanaTimeZone(
  name: string,
  offsetMinutes = new Date().getTimezoneOffset(),
): string {
  if (name.includes('/')) return name;
  const offsetHours = Math.round(offsetMinutes / 60);
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}
