import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { codeIn } from '../../../../../dev/stand-ins/inbox';
import { credentialsOf, newPerson, refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();
const { auth } = world.newDevice('student');
const phone = { app: 'student', delivery: 'body' };

const mailFor = ({ email }, purpose, language = 'en') =>
  world.inbox.mailAfter(() => auth.requestCode({ email, purpose, language }), email);
const codeFor = async (person, purpose) => codeIn(await mailFor(person, purpose));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

describe('signing up', () => {
  test('no account exists until the address is proved', async () => {
    const person = newPerson();
    const code = await codeFor(person, 'signUp');
    expect(await refusedWith(auth.signUp({ ...person, ...phone, code: otherThan(code) }))).toBe(
      'WRONG_CODE',
    );
    expect(await refusedWith(auth.signIn({ ...person, ...phone }))).toBe('WRONG_CREDENTIALS');

    const { account } = await auth.signUp({ ...person, ...phone, code });
    expect(account).toMatchObject({ email: person.email, users: [{ displayName: 'Maryam' }] });
  });

  test('it makes a student, whom the console turns away', async () => {
    const student = await world.newStudent();
    expect(
      await refusedWith(auth.signIn({ ...credentialsOf(student), ...phone, app: 'console' })),
    ).toBe('NOT_A_TEACHER');
  });

  test.each(['password', 'Password1', '12345678', 'abababab'])(
    '%s is refused, and the code still works',
    async (password) => {
      const person = { ...newPerson(), ...phone };
      const code = await codeFor(person, 'signUp');
      expect(await refusedWith(auth.signUp({ ...person, code, password }))).toBe('COMMON_PASSWORD');
      expect(await refusedWith(auth.signUp({ ...person, code }))).toBeUndefined();
    },
  );

  test('the password is stored as an argon2id hash', async () => {
    const { email } = await world.newStudent();
    const account = await world.db
      .selectFrom('account')
      .where('email', '=', email)
      .selectAll()
      .executeTakeFirst();
    expect(account.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('an address that has an account is signed in to it, with its password unchanged', async () => {
    const student = await world.newStudent();
    const again = {
      ...newPerson({ email: student.email, password: 'another long one' }),
      ...phone,
    };
    const { account } = await auth.signUp({ ...again, code: await codeFor(again, 'signUp') });
    expect(account).toEqual(student.tokens.account);
    expect(await refusedWith(auth.signIn(again))).toBe('WRONG_CREDENTIALS');
  });

  test('forty children behind one IP address sign up and join, typos included', async () => {
    const { teacher, classId, code: classCode } = await world.newClassroom();
    const enrol = async () => {
      const device = world.newDevice('student');
      const person = { ...newPerson(), ...phone };
      const code = await codeFor(person, 'signUp');
      await refusedWith(auth.signUp({ ...person, code: otherThan(code) }));
      const tokens = await auth.signUp({ ...person, code });
      await device.session.begin(tokens);
      const studentId = tokens.account.users[0].id;
      await refusedWith(device.api.classes.joinClass({ studentId, code: 'AAAAAAAA' }));
      await device.api.classes.joinClass({ studentId, code: classCode });
    };
    await Promise.all(Array.from({ length: 40 }, enrol));
    expect((await teacher.api.classes.roster({ classId })).students).toHaveLength(41);
  });
});

describe('an emailed code', () => {
  test('signs in once, typed in any digits, to an address in any case', async () => {
    const { email } = await world.newStudent();
    const code = (await codeFor({ email }, 'signIn')).replace(
      /\d/g,
      (digit) => '٠١٢٣٤٥٦٧٨٩'[digit],
    );
    const signIn = () =>
      refusedWith(auth.signInWithCode({ email: email.toUpperCase(), code, ...phone }));
    expect((await Promise.all([signIn(), signIn()])).sort()).toEqual(['WRONG_CODE', undefined]);
  });

  test.each([
    [4, undefined],
    [5, 'WRONG_CODE'],
  ])('after %i wrong tries, the right one gets %s', async (wrongTries, expected) => {
    const { email } = await world.newStudent();
    const code = await codeFor({ email }, 'signIn');
    for (let count = 0; count < wrongTries; count++) {
      await refusedWith(auth.signInWithCode({ email, code: otherThan(code), ...phone }));
    }
    expect(await refusedWith(auth.signInWithCode({ email, code, ...phone }))).toBe(expected);
  });

  test('expires after ten minutes', async () => {
    const { email } = await world.newStudent();
    const code = await codeFor({ email }, 'signIn');
    await world.db
      .updateTable('emailCode')
      .set({ expiresAt: sql`"expiresAt" - interval '10 minutes'` })
      .execute();
    expect(await refusedWith(auth.signInWithCode({ email, code, ...phone }))).toBe('WRONG_CODE');
  });

  test('is not sent to an address with no account, though the reply is the same', async () => {
    const stranger = newPerson();
    expect(await mailFor(stranger, 'signIn')).toMatchObject({
      subject: 'This address has no account',
    });
    expect(await auth.requestCode({ ...stranger, purpose: 'signIn' })).toEqual({});
  });

  test('comes in the language and direction that was asked for', async () => {
    const mail = await mailFor(newPerson(), 'signUp', 'ar');
    expect(mail.subject).toBe(`رمزك: ${codeIn(mail)}`);
    expect(mail.html).toContain('dir="rtl"');
  });
});

test('ten wrong passwords lock an address, and a reset opens it and ends its other sessions', async () => {
  const student = await world.newStudent();
  const known = { ...credentialsOf(student), ...phone };
  for (let count = 0; count < 10; count++)
    await refusedWith(auth.signIn({ ...known, password: 'guess' }));
  expect(await refusedWith(auth.signIn(known))).toBe('TOO_MANY_TRIES');

  const changed = { ...known, password: 'nine quiet wells' };
  await auth.resetPassword({ ...changed, code: await codeFor(known, 'resetPassword') });
  expect(await refusedWith(auth.signIn(changed))).toBeUndefined();
  expect(await refusedWith(auth.signIn(known))).toBe('WRONG_CREDENTIALS');
  expect(await refusedWith(student.api.accounts.me())).toBe('SESSION_ENDED');
});

test('right passwords are never counted against the limit', async () => {
  const known = { ...credentialsOf(await world.newStudent()), ...phone };
  for (let count = 0; count < 12; count++)
    expect(await refusedWith(auth.signIn(known))).toBeUndefined();
});
