import { randomUUID } from 'node:crypto';
import { question, withHomework } from '../../apps/server/test/homework';
import { sampleExercise, withLesson, workOf } from '../../apps/server/test/lessons';
import { upload } from '../../apps/server/test/media';
import { expect, test } from '../support/fixtures';
import {
  goOffline,
  goOnline,
  openNextLesson,
  openTab,
  press,
  sendTest,
  shown,
  signIn,
  startTest,
} from '../support/student-app';

const prompt = { text: { en: 'Try this' } };

/** The addresses of the replies that a page has had. */
function repliesTo(page) {
  const addresses = [];
  page.on('requestfinished', (request) => addresses.push(request.url()));
  return () => addresses.join(' ');
}

test('check 5: a test submitted offline is queued, and has its score on reconnecting', async ({
  site,
  newBrowser,
}) => {
  const room = await withLesson(await site.newClassroom(), {
    exercises: [sampleExercise('multipleChoice', { isTest: true })],
  });
  const app = await newBrowser();
  await signIn(app, room.student);
  await openNextLesson(app);
  await startTest(app);
  const otherTab = await app.context().newPage();
  await otherTab.goto('/unsent');
  await expect(shown(otherTab, 'Everything is sent')).toBeVisible();

  await goOffline(app);
  await app.getByRole('radio', { name: 'كِتَابٌ' }).click();
  await sendTest(app);
  await expect(shown(otherTab, 'Waiting to send')).toBeVisible();
  await app.reload();
  await expect(shown(app, 'Your test is saved')).toBeVisible();
  expect((await workOf(room)).sittings).toEqual([]);

  await goOnline(app);
  await expect(shown(app, '100%')).toBeVisible();
  await expect(shown(otherTab, 'Everything is sent')).toBeVisible();
  expect((await workOf(room)).sittings).toHaveLength(1);
});

test('unopened tabs, due homework and a downloaded course work from a cold start offline', async ({
  site,
  newBrowser,
}) => {
  const classroom = await site.newClassroom();
  const image = await upload(classroom.teacher, 'lessonImage', 'photo.jpg');
  const blocks = [{ id: randomUUID(), kind: 'image', image, caption: { en: 'A door' } }];
  const room = await withHomework(await withLesson(classroom, { blocks }), {
    exercises: [question({ prompt })],
  });
  const app = await newBrowser();
  const replies = repliesTo(app);
  await signIn(app, room.student);
  await expect.poll(replies).toContain(room.homeworkId);
  await app.goto(`/classes/${room.classId}`);
  await press(app, 'Download course');
  await app.getByRole('button', { name: /^Download .*MB/ }).click();
  await expect(shown(app, 'Downloaded.')).toBeVisible();

  await goOffline(app);
  await app.goto(`/classes/${room.classId}/homework/${room.homeworkId}`);
  await expect(shown(app, 'Try this')).toBeVisible();
  await app.goto('/messages');
  await expect(shown(app, 'Saturday').first()).toBeVisible();
  await app.goto('/progress');
  await shown(app, 'The letter ba').click();
  await expect(app.locator('img[src^="blob:"]')).toBeVisible();

  await app.goto('/');
  await openTab(app, 'Profile');
  await app.getByRole('button', { name: /^Free space/ }).click();
  await press(app, 'Remove downloads');
  await expect(shown(app, 'No sounds, pictures or videos are stored')).toBeVisible();

  for (const path of ['/console/', '/api/health', '/media/any']) {
    const page = await app.context().newPage();
    await expect(page.goto(path)).rejects.toThrow('ERR_INTERNET_DISCONNECTED');
  }
});

test('a reload in the middle of a recording keeps the take', async ({ site, newBrowser }) => {
  const exercises = [sampleExercise('recitation', { prompt })];
  const room = await withLesson(await site.newClassroom(), { exercises });
  const app = await newBrowser();
  await app.context().grantPermissions(['microphone']);
  await signIn(app, room.student);
  await openNextLesson(app);
  await app.getByRole('button', { name: 'Try this' }).click();
  await press(app, 'Record');
  await expect(shown(app, /0:(0[4-9]|[1-5]\d)/).first()).toBeVisible();

  await app.reload();
  await press(app, 'Send');
  await expect
    .poll(async () => (await workOf(room)).practice)
    .toMatchObject([{ attempt: { status: 'awaitingReview' } }]);
});
