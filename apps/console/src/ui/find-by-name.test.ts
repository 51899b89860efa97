import { expect, test } from 'vitest';
import { findByName } from './find-by-name';

const CLASS = ['Zayd Khan', 'Élise Martin', 'adam 10', 'Adam 2', 'فَاطِمَة', 'أحمد علي'];

const find = (typed) =>
  findByName(
    CLASS.map((displayName) => ({ displayName })),
    typed,
    'en',
  ).map(({ displayName }) => displayName);

test('students are listed alphabetically, whatever their case and accents', () => {
  expect(find('')).toEqual(['Adam 2', 'adam 10', 'Élise Martin', 'Zayd Khan', 'أحمد علي', 'فَاطِمَة']);
});

test.each([
  ['elise', 'Élise Martin'],
  [' khan  ZAY', 'Zayd Khan'],
  ['احمد', 'أحمد علي'],
  ['علی', 'أحمد علي'],
  ['فاطمہ', 'فَاطِمَة'],
])('"%s" finds %s', (typed, name) => {
  expect(find(typed)).toEqual([name]);
});
