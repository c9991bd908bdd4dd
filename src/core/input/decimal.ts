type DecimalNotation = {
  pattern: RegExp;
  groupSeparator: RegExp;
};

const NOTATIONS: readonly DecimalNotation[] = [
  // 120,5 and 120.5. A bare leading or trailing separator occurs while the user types.
  { pattern: /^-?(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/, groupSeparator: /\s/g },
  // 4 500,50. \s also matches no-break spaces.
  { pattern: /^-?\d{1,3}(\s\d{3})+([.,]\d{0,2})?$/, groupSeparator: /\s/g },
  // 1.200,50 and 1.200.000
  { pattern: /^-?[1-9]\d{0,2}((\.\d{3})+,\d{0,2}|(\.\d{3}){2,})$/, groupSeparator: /\./g },
  // 1,200.50 and 1,200,000
  { pattern: /^-?[1-9]\d{0,2}((,\d{3})+\.\d{0,2}|(,\d{3}){2,})$/, groupSeparator: /,/g },
];

const AMBIGUOUS_PATTERN = /^-?\d*[.,]\d{3,}$/;

/** Parses a number typed in Polish or English notation with at most two decimals, else null. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  const notation = NOTATIONS.find(({ pattern }) => pattern.test(trimmedText));
  if (!notation) {
    return null;
  }

  const value = Number(trimmedText.replace(notation.groupSeparator, '').replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** True when more than two digits follow the only separator: 34.900 may be 34.9 or 34900. */
export function isAmbiguousDecimal(text: string): boolean {
  return AMBIGUOUS_PATTERN.test(text.trim());
}
