/** Drops the case, diacritics and extra whitespace of `text`, which depend on the keyboard. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s_]+/g, ' ')
    .trim()
    .toLowerCase();
}
