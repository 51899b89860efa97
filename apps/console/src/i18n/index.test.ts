import { t } from 'i18next';
import { beforeAll, expect, test } from 'vitest';
import { setLanguage, startI18n } from '.';

beforeAll(startI18n);

test('the page is mirrored for Urdu, and back again for French', async () => {
  await setLanguage('ur');
  expect(document.documentElement).toMatchObject({ lang: 'ur', dir: 'rtl' });
  await setLanguage('fr');
  expect(document.documentElement).toMatchObject({ lang: 'fr', dir: 'ltr' });
});

test('a name that runs the other way is isolated from its sentence', async () => {
  await setLanguage('en');
  expect(t('actionsFor', { name: 'الدرس 1' })).toBe('Actions for \u2068الدرس 1\u2069');
  await setLanguage('ar');
  expect(t('actionsFor', { name: 'Lesson 1' })).toBe('إجراءات \u2068Lesson 1\u2069');
});

test.each(["<b>O'Neil</b> & $& co", '$t(close)', '{{name}}'])(
  'the name %s stays text',
  async (name) => {
    await setLanguage('en');
    expect(t('actionsFor', { name })).toBe(`Actions for ${name}`);
  },
);
