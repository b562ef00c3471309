const CURRENCY_SYMBOLS: Record<string, string> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  EUR: '€',
  GBP: '£',
  ILS: '₪',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  USD: '$',
};
const MAGNITUDE_SUFFIXES = ['', 'K', 'M', 'B', 'T'];
const SIGNIFICANT_DIGIT_COUNT = 3;

/** Formats as "750K" or "2.5M". Hermes has no compact number notation on iOS. */
export function formatCompactNumber(value: number): string {
  let scaledValue = Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  let suffixIndex = 0;
  while (Math.abs(scaledValue) >= 1000 && suffixIndex < MAGNITUDE_SUFFIXES.length - 1) {
    scaledValue /= 1000;
    suffixIndex += 1;
  }
  return `${Number(scaledValue.toFixed(2))}${MAGNITUDE_SUFFIXES[suffixIndex]}`;
}

/** Formats as "€750K" or "SEK 18M". */
export function formatAmount(amount: number, currency: string): string {
  return `${CURRENCY_SYMBOLS[currency] ?? `${currency}\u00A0`}${formatCompactNumber(amount)}`;
}
