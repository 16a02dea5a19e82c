import { validateIBAN, ValidationErrorsIBAN } from 'ibantools';

// ibantools' own list of SEPA countries is out of date.
const EEA_COUNTRIES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(
    ' ',
  );
const NON_EEA_SEPA_COUNTRIES = 'AD AL CH GB GI MC MD ME MK RS SM VA'.split(' ');

export type IbanErrorCode = 'iban_format' | 'iban_country' | 'iban_length' | 'iban_checksum';

/** Drops the separators and the "IBAN" label that a pasted value may have. */
function normalizeIban(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^IBAN/, '');
}

export function groupIban(text: string): string {
  return normalizeIban(text).replace(/(.{4})(?=.)/g, '$1 ');
}

/** Null until the text starts with the code of a SEPA country. */
export function getSepaCountry(ibanText: string): string | null {
  const country = normalizeIban(ibanText).slice(0, 2);
  return [...EEA_COUNTRIES, ...NON_EEA_SEPA_COUNTRIES].includes(country) ? country : null;
}

export function isNonEeaIban(text: string): boolean {
  return NON_EEA_SEPA_COUNTRIES.includes(normalizeIban(text).slice(0, 2));
}

export function findIbanError(text: string): IbanErrorCode | null {
  const iban = normalizeIban(text);
  if (!/^[A-Z]{2}\d{2}/.test(iban)) return 'iban_format';
  if (getSepaCountry(iban) === null) return 'iban_country';
  const { errorCodes } = validateIBAN(iban);
  if (errorCodes.includes(ValidationErrorsIBAN.WrongBBANLength)) return 'iban_length';
  if (errorCodes.includes(ValidationErrorsIBAN.WrongIBANChecksum)) return 'iban_checksum';
  return null;
}
