import type { Language } from '@/translation/languages';

// Hermes has neither constructor.
Reflect.deleteProperty(Intl, 'Locale');
Reflect.deleteProperty(Intl, 'PluralRules');
const { i18n, setLanguage } = jest.requireActual('@/translation/i18n');

test.each<[Language, string[]]>([
  ['en', ['_other', '_one', '_other']],
  ['fr', ['_one', '_one', '_other']],
  ['de', ['_other', '_one', '_other']],
  ['es', ['_other', '_one', '_other']],
  ['pt', ['_other', '_one', '_other']],
])('%s selects its plural forms for 0, 1 and 2 on Hermes', (language, expectedSuffixes) => {
  setLanguage(language);

  const suffixes = [0, 1, 2].map((count) =>
    i18n.services.pluralResolver.getSuffix(i18n.language, count),
  );

  expect(suffixes).toEqual(expectedSuffixes);
});
