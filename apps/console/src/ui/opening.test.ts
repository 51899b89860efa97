import { expect, test } from 'vitest';
import { openingOf } from './opening';

test('a short text is shown whole', () => {
  expect(openingOf('ما الفرق بين الحاء والهاء؟')).toBe('ما الفرق بين الحاء والهاء؟');
});

test('a long text ends between words', () => {
  expect(openingOf('كِتَابٌ '.repeat(80))).toBe(`${'كِتَابٌ '.repeat(12).trim()}\u00a0…`);
});

test.each(['?', '👍'])('a message of "%s" alone is still shown', (text) => {
  expect(openingOf(text)).toBe(text);
});
