// Three fraction digits are refused, because "1,200" can also mean 1200.
const DECIMAL_PATTERN = /^\d+([.,]\d{0,2})?$/;

/** Accepts a decimal point or comma. Returns null for blank `text` and NaN for a non-number. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!trimmedText) return null;
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : Number.NaN;
}

/** The inverse of `parseDecimal`, with the decimal separator of `locale`. */
export function formatDecimal(value: number | null, locale: string): string {
  return value?.toLocaleString(locale, { useGrouping: false, maximumFractionDigits: 2 }) ?? '';
}
