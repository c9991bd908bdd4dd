import type { Language } from './i18n';

export const LOCALES: Record<Language, string> = { pl: 'pl-PL', en: 'en-GB' };

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';

export type NumberFormatter = {
  /** Up to `maxFractionDigits` decimals, without trailing zeros. */
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** A number and its unit, which never wrap apart. */
  formatQuantity: (value: number, unit: string, maxFractionDigits?: number) => string;
  /** An exact amount: grosze appear when there are any. */
  formatMoney: (amountPln: number) => string;
  /** An estimate or a headline, in whole złoty. */
  formatRoundedMoney: (amountPln: number) => string;
  /** Watts as kilowatts with one or two decimals. */
  formatPower: (powerW: number, unit?: 'kW' | 'kWp') => string;
  /** A value as the user would type it, to prefill a field. */
  formatInputNumber: (value: number) => string;
  formatPhone: (phone: string) => string;
  formatFileSize: (sizeBytes: number) => string;
};

export function createNumberFormatter(language: Language): NumberFormatter {
  // Constructing an Intl formatter costs milliseconds on Hermes.
  const formats = new Map<string, Intl.NumberFormat>();

  function formatDecimal(value: number, minDigits: number, maxDigits: number): string {
    const key = `${minDigits}-${maxDigits}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(LOCALES[language], {
        minimumFractionDigits: minDigits,
        maximumFractionDigits: maxDigits,
      });
    formats.set(key, format);

    const digits = format.format(Math.abs(value)).replace(/\s/g, NO_BREAK_SPACE);
    return value < 0 && /[1-9]/.test(digits) ? MINUS_SIGN + digits : digits;
  }

  function formatQuantity(value: number, unit: string, maxFractionDigits = 0): string {
    return formatDecimal(value, 0, maxFractionDigits) + NO_BREAK_SPACE + unit;
  }

  return {
    formatNumber: (value, maxFractionDigits = 0) => formatDecimal(value, 0, maxFractionDigits),
    formatQuantity,
    formatMoney: (amountPln) => {
      const digitCount = Number.isInteger(amountPln) ? 0 : 2;
      return `${formatDecimal(amountPln, digitCount, digitCount)}${NO_BREAK_SPACE}zł`;
    },
    formatRoundedMoney: (amountPln) => formatQuantity(amountPln, 'zł'),
    formatPower: (powerW, unit = 'kW') =>
      formatDecimal(powerW / 1000, 1, 2) + NO_BREAK_SPACE + unit,
    formatInputNumber: (value) => String(value).replace('.', language === 'pl' ? ',' : '.'),
    formatPhone: (phone) => phone.replace(/(\d{3})(?=\d)/g, `$1${NO_BREAK_SPACE}`),
    formatFileSize: (sizeBytes) =>
      sizeBytes < 1_000_000
        ? formatQuantity(Math.ceil(sizeBytes / 1000), 'kB')
        : formatQuantity(sizeBytes / 1_000_000, 'MB', 1),
  };
}
