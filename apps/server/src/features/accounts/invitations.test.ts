import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { acceptInvitation } from '../../../../../dev/people';
import { linkIn } from '../../../../../dev/stand-ins/inbox';
import { credentialsOf, newPerson, refusedWith, startWorld } from '../../../test/world';
import { createInstitute } from '../institute/create-institute';

const world = await startWorld();

const inviteOwner = ({ email }, name = 'Dar al-Ilm') =>
  world.inbox.mailAfter(
    () =>
      createInstitute(world.services, { name, timeZone: 'UTC', language: 'en', ownerEmail: email }),
    email,
  );

const accept = (mail, person) => acceptInvitation(world.url, linkIn(mail), person);

test('the mailed link makes its holder the owner, once', async () => {
  const person = newPerson();
  const mail = await inviteOwner(person);
  const owner = await accept(mail, person);

  expect(await owner.api.institute.institute()).toMatchObject({
    name: 'Dar al-Ilm',
    isOwner: true,
  });
  expect(await refusedWith(accept(mail, person))).toBe('NOT_FOUND');
});

test('a link expires, and inviting again makes no second institute', async () => {
  const person = newPerson();
  const expired = await inviteOwner(person, 'Slow to answer');
  await world.db
    .updateTable('invitation')
    .set({ expiresAt: sql`"expiresAt" - interval '7 days'` })
    .execute();
  expect(await refusedWith(accept(expired, person))).toBe('NOT_FOUND');

  await accept(await inviteOwner(person, 'Slow to answer'), person);
  expect(
    await world.db.selectFrom('institute').where('name', '=', 'Slow to answer').execute(),
  ).toHaveLength(1);
});

test('an address that has an account accepts only with its password', async () => {
  const person = newPerson(credentialsOf(await world.newStudent()));
  const mail = await inviteOwner(person);
  expect(await refusedWith(accept(mail, { ...person, password: 'not their password' }))).toBe(
    'WRONG_CREDENTIALS',
  );
  expect(await refusedWith(accept(mail, person))).toBeUndefined();
});

test('a teacher of one institute is told why they cannot join another', async () => {
  const person = newPerson(credentialsOf(await world.newTeacher()));
  expect(await refusedWith(accept(await inviteOwner(person), person))).toBe('ALREADY_A_TEACHER');
});

test("an institute's name stays text in the mail", async () => {
  const { html } = await inviteOwner(newPerson(), '<a href="x">Noor</a>');
  expect(html).toContain('&lt;a href=&quot;x&quot;&gt;Noor&lt;/a&gt;');
});
