import cardValidator from 'card-validator';

/** A card as it is typed. */
export type CardFields = { number: string; expiry: string; cvc: string };

const DEFAULT_GAPS = [4, 8, 12, 16];
const MAX_NUMBER_LENGTH = 19;

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Null until the digits identify one brand. */
export function detectCardBrand(number: string) {
  return cardValidator.number(extractDigits(number)).card;
}

/** Groups the digits as the brand prints them. */
export function formatCardNumber(text: string): string {
  const digits = extractDigits(text).slice(0, MAX_NUMBER_LENGTH);
  const gaps = detectCardBrand(digits)?.gaps ?? DEFAULT_GAPS;
  return [...digits].map((digit, index) => (gaps.includes(index) ? ` ${digit}` : digit)).join('');
}

/** Turns `829`, `8/29`, `0829` or an autofilled `08/2029` into `08/29`. */
export function formatExpiry(text: string): string {
  const hasSingleDigitMonth = /^\s*([2-9]|1\D)/.test(text);
  const digits = (hasSingleDigitMonth ? '0' : '') + extractDigits(text);
  const year = digits
    .slice(2)
    .replace(/^20(\d\d)$/, '$1')
    .slice(0, 2);
  return year ? `${digits.slice(0, 2)}/${year}` : digits;
}

export function isExpiryComplete(expiry: string): boolean {
  return /^(0[1-9]|1[0-2])\/\d\d$/.test(expiry);
}

/** A card is valid through the last day of its month. `today` is a day such as `2027-01-11`. */
export function isExpiryPast(expiry: string, today: string): boolean {
  const [month, year] = expiry.split('/');
  return `20${year}-${month}` < today.slice(0, 7);
}

export function isCardNumberValid(number: string): boolean {
  return cardValidator.number(extractDigits(number)).isValid;
}

export function isCvcValid(cvc: string, number: string): boolean {
  return cardValidator.cvv(cvc, detectCardBrand(number)?.code.size ?? [3, 4]).isValid;
}

export function toCardDetails({ number, expiry, cvc }: CardFields) {
  const [month, year] = expiry.split('/');
  return {
    number: extractDigits(number),
    expMonth: Number(month),
    expYear: 2000 + Number(year),
    cvc,
  };
}
