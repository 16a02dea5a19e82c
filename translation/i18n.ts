// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/pt-PT.js';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isLanguage, languages, type Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof languages.en.translation };
  }
}

export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  );
}

export const i18n = createInstance();

// Registered by format locale, because Portugal's plural rules differ from those of plain `pt`.
void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.values(languages).map(({ formatLocale, translation }) => [
      formatLocale,
      { translation },
    ]),
  ),
  lng: languages[getDeviceLanguage()].formatLocale,
  fallbackLng: languages.en.formatLocale,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language) {
  void i18n.changeLanguage(languages[language].formatLocale);
}
