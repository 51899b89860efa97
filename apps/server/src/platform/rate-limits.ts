import { createHash } from 'node:crypto';
import { refusal } from '@icc/api';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

export interface RateLimit {
  name: string;
  times: number;
  minutes: number;
}

/** Hashed, so that the table holds nobody's address. */
const keyOf = (subject: string) => createHash('sha256').update(subject).digest('base64url');

export function createRateLimits(pool: Pool) {
  function counter({ name, times, minutes }: RateLimit, subject: string) {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rateLimit',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: times,
      duration: minutes * 60,
    });
    return { limiter, key: keyOf(subject) };
  }

  async function count(limit: RateLimit, subject: string): Promise<void> {
    const { limiter, key } = counter(limit, subject);
    await limiter.consume(key).catch((reason: unknown) => {
      if (!(reason instanceof RateLimiterRes)) throw reason;
      throw refusal('TOO_MANY_TRIES', { retryAfterSeconds: Math.ceil(reason.msBeforeNext / 1000) });
    });
  }

  return {
    count,

    /** Counts first and refunds a success, so that guesses sent all at once can't slip past. */
    async countFailure<T>(limit: RateLimit, subject: string, attempt: () => Promise<T>) {
      await count(limit, subject);
      const result = await attempt();
      const { limiter, key } = counter(limit, subject);
      await limiter.reward(key);
      return result;
    },

    async forgive(limit: RateLimit, subject: string): Promise<void> {
      const { limiter, key } = counter(limit, subject);
      await limiter.delete(key);
    },

    /** Drops every count kept of these subjects, under any limit. */
    async forget(subjects: string[]): Promise<void> {
      await pool.query(`delete from "rateLimit" where split_part(key, ':', 2) = any($1)`, [
        subjects.map(keyOf),
      ]);
    },
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
