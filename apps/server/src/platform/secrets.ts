import { createHmac, createSecretKey, hkdfSync, randomInt } from 'node:crypto';
import { Signer } from '@fastify/cookie';
import type { Random } from '@icc/domain';

/** For class codes and shuffled tests, which `Math.random` would let someone predict. */
export const secureRandom: Random = () => randomInt(2 ** 47) / 2 ** 47;

/** Derives a key for each purpose from the one secret, so that no token serves as another. */
export function createSecrets(secret: string) {
  const keyFor = (purpose: string) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));

  return {
    accessKey: createSecretKey(keyFor('access')),
    digest: (purpose: string, text: string) =>
      createHmac('sha256', keyFor(purpose)).update(text).digest(),

    /** A URL-safe token that holds `text` in the clear and can't be forged. */
    seal: (purpose: string, text: string) =>
      Buffer.from(new Signer(keyFor(purpose)).sign(text)).toString('base64url'),

    /** The sealed text; null for a token that we didn't make. */
    unseal: (purpose: string, token: string) =>
      new Signer(keyFor(purpose)).unsign(Buffer.from(token, 'base64url').toString()).value,
  };
}

export type Secrets = ReturnType<typeof createSecrets>;
