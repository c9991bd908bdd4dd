const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case, diacritics and surrounding spaces, so that "lodz" equals "Łódź". */
export function foldSearchText(text: string): string {
  // Unicode has no decomposition for ł.
  return text.trim().toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '').replace(/ł/g, 'l');
}

/** True when `text` contains every word of `query`. An empty query matches any text. */
export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldSearchText(text);

  return foldSearchText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
