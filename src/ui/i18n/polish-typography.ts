const SPACE_AFTER_ONE_LETTER_WORD = /(?<=(?:^|[\s(„])[aiouwz]) /gi;

/** Polish typography forbids a one-letter word at the end of a line, so its space is no-break. */
export function bindOneLetterWords(text: string): string {
  return text.replace(SPACE_AFTER_ONE_LETTER_WORD, '\u00A0');
}
