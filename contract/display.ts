/** Only these are ever shown as links: any other scheme could run code or start another app. */
export const isWebLink = (url: string): boolean => /^https?:\/\/[^\s/?#]\S*$/i.test(url);

/** A price has no currency. It is written whole, or with two decimals. */
export function formatPrice(price: number, language: string, options?: Intl.NumberFormatOptions): string {
  const decimals = Number.isInteger(price) ? 0 : 2;
  return price.toLocaleString(language, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
    ...options,
  });
}
