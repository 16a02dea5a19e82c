import { languages } from '@/translation/languages';

/** Lists each key with its sorted placeholders. A singular may spell out its count. */
function listKeySignatures(resources: object, prefix = ''): string[] {
  return Object.entries(resources).flatMap(([name, value]) => {
    if (typeof value === 'object') return listKeySignatures(value, `${prefix}${name}.`);
    const placeholders = new Set<string>(value.match(/{{\w+}}/g));
    if (name.endsWith('_one')) placeholders.delete('{{count}}');
    return `${prefix}${name} ${[...placeholders].sort()}`;
  });
}

test.each(Object.entries(languages))(
  '%s has the keys and placeholders of English',
  (_, language) => {
    const expected = listKeySignatures(languages.en.translation).sort();

    expect(listKeySignatures(language.translation).sort()).toEqual(expected);
  },
);
