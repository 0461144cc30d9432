const ACCENTS = /[\u0300-\u036f]/g;

/** Text as searches compare it, so that "pena" finds Peña. */
export function searchable(...texts: string[]): string {
  return texts.join(' ').normalize('NFD').replace(ACCENTS, '').toLowerCase().replaceAll('đ', 'd');
}

export function searchWords(search: string): string[] {
  return searchable(search).split(/\s+/).filter(Boolean);
}

/** Whether the texts hold every word of the search, in any order. */
export function matchesSearch(search: string, ...texts: string[]): boolean {
  const haystack = searchable(...texts);
  return searchWords(search).every((word) => haystack.includes(word));
}
