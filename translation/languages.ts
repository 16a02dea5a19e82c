import { de } from './resources/de';
import { en } from './resources/en';
import { es } from './resources/es';
import { fr } from './resources/fr';
import { pt } from './resources/pt';

/** `formatLocale` chooses the date, number and euro formats. */
export const languages = {
  en: { nativeName: 'English', formatLocale: 'en-GB', translation: en },
  fr: { nativeName: 'Français', formatLocale: 'fr-FR', translation: fr },
  de: { nativeName: 'Deutsch', formatLocale: 'de-DE', translation: de },
  es: { nativeName: 'Español', formatLocale: 'es-ES', translation: es },
  pt: { nativeName: 'Português', formatLocale: 'pt-PT', translation: pt },
};

export type Language = keyof typeof languages;

export function isLanguage(code: string | null | undefined): code is Language {
  return code != null && code in languages;
}
