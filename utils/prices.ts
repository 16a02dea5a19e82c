export const MAX_PRICE_CENTS = 10_000_000;

// A separator before three digits groups thousands, which is unambiguous only next to decimals.
const PLAIN_AMOUNT = /^(\d+)(?:[.,](\d{0,2}))?$/;
const GROUPED_AMOUNTS = [/^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/, /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/];

/** Reads `19,99`, `19.99`, `19,99 €` or `1.299,00`. Returns null for anything else, such as `1.299`. */
export function parsePriceCents(text: string): number | null {
  const amount = text.replace(/\s|€|eur/gi, '');
  const match = [PLAIN_AMOUNT, ...GROUPED_AMOUNTS].map((form) => form.exec(amount)).find(Boolean);
  if (!match) return null;
  const [, euros = '', decimals = ''] = match;
  return Number(euros.replace(/\D/g, '')) * 100 + Number(decimals.padEnd(2, '0'));
}
