import { expect, test } from 'vitest';
import { newPerson, startWorld } from '../../../test/world';
import { sweepTokens } from './sweep';

const world = await startWorld();
const { db } = world;

test('expired sessions, codes and counts are removed, and live ones stay', async () => {
  const [present, absent] = [await world.newStudent(), await world.newStudent()];
  await present.auth.requestCode({ ...newPerson(), purpose: 'signUp' });
  const expiresAt = new Date(0);
  await db
    .updateTable('session')
    .set({ expiresAt })
    .where('accountId', '=', absent.tokens.account.id)
    .execute();
  await db.updateTable('emailCode').set({ expiresAt }).execute();
  await db.updateTable('rateLimit').set({ expire: 0 }).execute();

  await sweepTokens.perform(world.services);

  expect(await db.selectFrom('session').select('accountId').execute()).toEqual([
    { accountId: present.tokens.account.id },
  ]);
  expect(await db.selectFrom('emailCode').execute()).toEqual([]);
  expect(await db.selectFrom('rateLimit').execute()).toEqual([]);
});
