import { randomUUID } from 'node:crypto';
import { newPerson } from '../../apps/server/test/cast';
import { textBlock, withLesson } from '../../apps/server/test/lessons';
import { choose, signInToConsole } from '../support/console';
import { DESKTOP, expect, test } from '../support/fixtures';
import {
  enterCode,
  openNextLesson,
  openTab,
  press,
  shown,
  signIn,
  signUp,
} from '../support/student-app';

test('check 1: a new account sees the join prompt and no courses', async ({ site, newBrowser }) => {
  await withLesson(await site.newClassroom(), { blocks: [textBlock()] });
  const app = await newBrowser();
  await signUp(app, site.inbox, newPerson());

  await expect(app.getByRole('button', { name: 'Enter a class code' })).toBeVisible();
  await expect(app.getByText(/Reading|Al-Noor/)).toHaveCount(0);
});

test("check 2: a code in lower case opens the course in the institute's colours and fonts", async ({
  site,
  newBrowser,
}) => {
  const { teacher, code } = await withLesson(await site.newClassroom(), { blocks: [textBlock()] });
  const stored = await teacher.api.institute.institute();
  const brand = {
    primary: '#7a1f3d',
    secondary: '#d4a23c',
    fontHeading: 'amiri',
    fontBody: 'tajawal',
  };
  await teacher.api.institute.saveInstitute({
    ...stored,
    brand,
    version: randomUUID(),
    basedOn: [stored.version],
  });

  const app = await newBrowser();
  await signIn(app, await site.newStudent());
  await enterCode(app, code.toLowerCase());

  await expect(app.getByRole('button', { name: 'Start lesson 1' })).toHaveCSS(
    'background-color',
    'rgb(122, 31, 61)',
  );
  await expect(app.getByRole('heading', { name: 'Reading' })).toHaveCSS('font-family', /^"?amiri/i);
  await expect(shown(app, 'The letter ba')).toHaveCSS('font-family', /^"?tajawal/i);
  const loadedFonts = () =>
    [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family);
  await expect
    .poll(() => app.evaluate(loadedFonts))
    .toContainEqual(expect.stringMatching(/amiri/i));
});

test('check 3: a revoked code is not recognised, and makes no membership', async ({
  site,
  newBrowser,
}) => {
  const { teacher, classId, code, studentId } = await site.newClassroom();
  const desk = await newBrowser(DESKTOP);
  await signInToConsole(desk, teacher, `classes/${classId}`);
  await choose(desk, /^Actions for/, 'Revoke code');
  await press(desk.getByRole('dialog'), 'Revoke code');
  await expect(shown(desk, 'No active code')).toBeVisible();

  const app = await newBrowser();
  await signIn(app, await site.newStudent());
  await enterCode(app, code);

  await expect(shown(app, 'Code not recognised')).toBeVisible();
  expect((await teacher.api.classes.roster({ classId })).students).toMatchObject([
    { id: studentId },
  ]);
});

test('joining says when it needs a connection, and when it is already done', async ({
  site,
  newBrowser,
}) => {
  const { student, code } = await site.newClassroom();
  const app = await newBrowser();
  await signIn(app, student);
  await expect(shown(app, 'Saturday')).toBeVisible();

  await app.context().setOffline(true);
  await enterCode(app, code);
  await expect(shown(app, 'Connect to join')).toBeVisible();

  await app.context().setOffline(false);
  await press(app, 'Join');
  await expect(shown(app, 'Already joined')).toBeVisible();
});

test("leaving a class hides it, and the device's copies of its lessons", async ({
  site,
  newBrowser,
}) => {
  const { student } = await withLesson(await site.newClassroom(), {
    blocks: [textBlock('Ba has one dot.')],
  });
  const app = await newBrowser();
  await signIn(app, student);
  await openNextLesson(app);
  await expect(shown(app, 'Ba has one dot.')).toBeVisible();
  const lessonUrl = app.url();

  await app.goto('/profile');
  await app.getByRole('button', { name: /^Leave/ }).click();
  await press(app, 'Leave class');
  await openTab(app, 'Home');
  await expect(shown(app, 'Your class is one code away')).toBeVisible();

  await app.context().route('**/api/**', (route) => route.abort());
  await app.goto(lessonUrl);
  await expect(shown(app, 'No connection')).toBeVisible();
  await expect(app.getByText('Ba has one dot.')).toHaveCount(0);
});
