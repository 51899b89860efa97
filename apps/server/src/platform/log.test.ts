import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startWorld } from '../../test/world';
import { describeError } from './log';

const { db } = await startWorld();

test.each([
  [
    'a failing row',
    () => sql`insert into institute (name) values (${'a private answer'})`.execute(db),
  ],
  ['a refused value', () => sql`select ${'a "private"\n    at answer'}::uuid`.execute(db)],
  ['unreadable JSON', async () => JSON.parse('private')],
])('the log of %s holds none of its content', async (_name, fail) => {
  const logged = await fail().catch(describeError);
  expect(logged.stack).toContain('log.test.ts');
  expect(JSON.stringify(logged)).not.toContain('private');
});
