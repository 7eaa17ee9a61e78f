/** Only these are ever shown as links: any other scheme could run code or start another app. */
export const isWebLink = (url: string): boolean => /^https?:\/\/[^\s/?#]\S*$/i.test(url);

// Making a format costs far more than using it, and a page writes up to 300 prices.
const priceFormats = new Map<string, Intl.NumberFormat>();

/** A price has no currency. It is written whole, or with two decimals. */
export function formatPrice(price: number, language: string, { useGrouping = true } = {}): string {
  const decimals = Number.isInteger(price) ? 0 : 2;
  const key = `${language} ${decimals} ${useGrouping}`;
  const format =
    priceFormats.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
      useGrouping,
    });
  priceFormats.set(key, format);
  return format.format(price);
}
