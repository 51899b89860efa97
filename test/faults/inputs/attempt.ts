import fc from 'fast-check';
import { expect, inject } from 'vitest';
import { variantsOf } from './odd-values';
import { send } from './requests';

const SEED = 1;

export function someOf(all) {
  const length = Math.min(all.length, inject('variantsPerInput'));
  const some = fc.shuffledSubarray(all, { minLength: length, maxLength: length });
  return fc.sample(some, { seed: SEED, numRuns: 1 })[0];
}

export const someVariantsOf = (schema, value) => someOf([...variantsOf(schema, value, SEED)]);

/** Whether the request succeeded. Any refusal will do, but never a fault of the server's. */
export async function attempt(person, route, input, { path, odd, isPastLimit } = {}) {
  const token = await person.session.accessToken();
  const { status, text } = await send(person.serverUrl, route, input, token);
  const asked = `${route.name} with ${path} = ${JSON.stringify(odd)?.slice(0, 60)}`;
  expect.soft(status, asked).toBeLessThan(500);
  // A stream has sent its status before it can fail.
  expect.soft(text, asked).not.toContain('INTERNAL_SERVER_ERROR');
  if (isPastLimit) expect.soft([400, 413, 414, 431], asked).toContain(status);
  return status === 200;
}
