import { passwordSchema, refusal, REFUSALS, UnreachableError } from '@icc/api';
import { LANGUAGES } from '@icc/domain';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { loadAllWords, setLanguage, startI18n } from '../i18n';
import { errorMessage, problemWith } from './error-message';

beforeAll(() => startI18n().then(loadAllWords));
beforeEach(() => setLanguage('en'));

test.each(LANGUAGES)('every refusal has words in %s', async (language) => {
  await setLanguage(language);
  for (const code of Object.keys(REFUSALS)) {
    expect(errorMessage(refusal(code))).not.toMatch(/refusals\.|rules\.|\{\{/);
  }
});

test('a refusal names its limit', () => {
  expect(errorMessage(refusal('TOO_LARGE', { limit: 2 * 1024 * 1024 }))).toContain('2 MB');
  expect(errorMessage(refusal('TOO_MANY_TRIES', { retryAfterSeconds: 61 }))).toContain('2 minutes');
  expect(problemWith(passwordSchema, 'short')).toBe('Too short: the minimum is 8.');
});

test("a dead network is told apart from a fault, whose own text isn't shown", () => {
  expect(errorMessage(new UnreachableError())).toContain('Check your connection');
  expect(errorMessage(new TypeError('secret'))).toBe(
    'Something went wrong. Try again in a moment.',
  );
});
