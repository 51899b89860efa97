import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '@icc/domain';
import { describe, expect, test } from 'vitest';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) => flatten(child, `${key}.${name}`));

function stringsOf(app, language) {
  const folder = `apps/${app}/src/i18n/${language}`;
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  return new Map(
    files.flatMap((file) => flatten(JSON.parse(readFileSync(`${folder}/${file}`, 'utf8')), file)),
  );
}

/** "One lesson" and "two lessons" are single words in Arabic, so a plural may leave out its count. */
const placeholdersIn = (key, text) =>
  [...new Set(text.match(/(?<=\{\{\s*)\w+|<\w+>/g))]
    .filter((name) => name !== 'count' || !PLURAL.test(key))
    .sort();

describe.each(['student', 'console'])('the %s app', (app) => {
  const english = stringsOf(app, 'en');

  describe.each(LANGUAGES)('in %s', (language) => {
    const strings = stringsOf(app, language);

    test('has every string, in each plural form of the language', () => {
      const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
      const wanted = new Set(
        [...english.keys()].flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`))),
      );
      expect([...wanted].filter((key) => !strings.get(key)?.trim())).toEqual([]);
      expect([...strings.keys()].filter((key) => !wanted.has(key))).toEqual([]);
    });

    test('keeps the placeholders of the English', () => {
      const differing = [...strings].filter(([key, text]) => {
        const source = english.get(key.replace(PLURAL, '_other')) ?? '';
        return String(placeholdersIn(key, text)) !== String(placeholdersIn(key, source));
      });
      expect(differing).toEqual([]);
    });

    // The console's bundler finds its files by itself.
    if (app === 'console') return;

    test('loads every file of strings', () => {
      const index = readFileSync(`apps/${app}/src/i18n/${language}/index.ts`, 'utf8');
      const files = new Set([...english.keys()].map((key) => key.replace(/(?<=\.json).*/, '')));
      expect([...files].filter((file) => !index.includes(`./${file}`))).toEqual([]);
    });
  });

  test.each(['ar', 'ur'])('leaves no English sentence in %s', (language) => {
    const untranslated = [...stringsOf(app, language)].filter(
      ([key, text]) =>
        text === english.get(key) && /[a-z]{2} [a-z]{2}/.test(text.replace(/\{\{.*?\}\}/g, '')),
    );
    expect(untranslated).toEqual([]);
  });
});
