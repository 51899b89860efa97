import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';
import { credentialsOf, refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();
const { auth } = world.newDevice('student');

const refresh = ({ refreshToken }, app = 'student') =>
  auth.refresh({ app, delivery: 'body', refreshToken });

const statusWith = async ({ accessToken }) =>
  (await fetch(`${world.url}/api/account`, { headers: { authorization: `Bearer ${accessToken}` } }))
    .status;

const post = (path, body, headers) =>
  fetch(`${world.url}/api/auth/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });

const letDaysPass = (days) =>
  world.db
    .updateTable('session')
    .set({ expiresAt: sql`"expiresAt" - make_interval(days => ${days})` })
    .execute();

afterEach(() => vi.useRealTimers());

test('a refresh whose reply was lost can be repeated days later', async () => {
  const { tokens } = await world.newStudent();
  const lost = await refresh(tokens);
  await letDaysPass(20);
  const repeated = await refresh(tokens);

  expect(lost.refreshToken).not.toBe(tokens.refreshToken);
  expect(await statusWith(await refresh(repeated))).toBe(200);
});

test('a token used after its successor ends the session for both holders', async () => {
  const { tokens: stolen } = await world.newStudent();
  const current = await refresh(await refresh(stolen));

  expect(await refusedWith(refresh(stolen))).toBe('SESSION_ENDED');
  expect(await refusedWith(refresh(current))).toBe('SESSION_ENDED');
  expect(await statusWith(current)).toBe(401);
});

test("an unused session lasts 90 days, and a teacher's 30", async () => {
  const [teacher, student, absent] = [
    await world.newTeacher(),
    await world.newStudent(),
    await world.newStudent(),
  ];
  await letDaysPass(30);
  expect(await refusedWith(refresh(teacher.tokens, 'console'))).toBe('SESSION_ENDED');
  expect(await refusedWith(refresh(student.tokens))).toBeUndefined();

  await letDaysPass(60);
  expect(await refusedWith(refresh(student.tokens))).toBeUndefined();
  expect(await refusedWith(refresh(absent.tokens))).toBe('SESSION_ENDED');
});

test('an access token lasts 15 minutes, and the client renews it unasked', async () => {
  const student = await world.newStudent();
  expect(await statusWith(student.tokens)).toBe(200);
  vi.setSystemTime(Date.now() + 15 * 60_000);

  expect(await statusWith(student.tokens)).toBe(401);
  expect((await student.api.accounts.me()).account.email).toBe(student.email);
});

test('signing out takes effect at once', async () => {
  const student = await world.newStudent();
  await student.session.end();
  expect(await statusWith(student.tokens)).toBe(401);
  expect(await refusedWith(refresh(student.tokens))).toBe('SESSION_ENDED');
});

test("a teacher's session in the student app reaches no teacher's route", async () => {
  const teacher = await world.newTeacher();
  const phone = world.newDevice('student');
  const tokens = await auth.signIn({ ...credentialsOf(teacher), ...phone.session.device });
  await phone.session.begin(tokens);

  expect(await phone.api.classes.home({ studentId: tokens.account.users[0].id })).toMatchObject({
    classes: [],
  });
  expect(await refusedWith(phone.api.courses.courses())).toBe('NOT_FOUND');
  expect(await refusedWith(refresh(tokens, 'console'))).toBe('SESSION_ENDED');
});

test('a browser holds its refresh token only as an httpOnly cookie, one for each app', async () => {
  const device = { app: 'console', delivery: 'cookie' };
  const response = await post('sign-in', { ...credentialsOf(await world.newTeacher()), ...device });
  const [cookie, ...attributes] = response.headers.get('set-cookie').split('; ');

  expect((await response.json()).refreshToken).toBeNull();
  expect(cookie).toMatch(/^icc_console=/);
  expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict']));
  expect((await post('refresh', device, { cookie })).status).toBe(200);
  expect((await post('refresh', { ...device, delivery: 'body' }, { cookie })).status).toBe(401);
});
