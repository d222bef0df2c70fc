function toSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Whether one of `texts` contains `query`, ignoring case and diacritics. */
export function matchesSearch(query: string | null | undefined, ...texts: (string | null)[]) {
  return texts.some((text) => toSearchKey(text ?? '').includes(toSearchKey(query ?? '')));
}
