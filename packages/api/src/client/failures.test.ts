import { expect, test } from 'vitest';
import { failureOf, refusal, UnreachableError } from './failures';

test.each([
  ['a rate limit', 'unanswered', refusal('TOO_MANY_TRIES', { retryAfterSeconds: 60 })],
  ['a stale token', 'unanswered', refusal('UNAUTHORIZED')],
  ['silence', 'unanswered', new UnreachableError()],
  ['a definite no', 'refused', refusal('NOT_FOUND')],
  ["the session's end", 'signedOut', refusal('SESSION_ENDED')],
])('an outbox takes %s as %s', (_name, failure, error) => {
  expect(failureOf(error)).toBe(failure);
});
