/** Returns uppercase hex without separators. The server settles the byte order of the UID. */
export function normalizeTagUid(input: string): string {
  return input.replace(/[\s:-]/g, '').toUpperCase();
}
