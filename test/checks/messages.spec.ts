import { testQuestion, textBlock, withLesson } from '../../apps/server/test/lessons';
import { goTo, signInToConsole } from '../support/console';
import { DESKTOP, expect, test } from '../support/fixtures';
import { field, goOffline, goOnline, openTab, press, shown, signIn } from '../support/student-app';

test('check 8: a question asked in lesson 3 reaches the console tagged with lesson 3', async ({
  site,
  newBrowser,
}) => {
  let room = await site.newClassroom();
  for (const en of ['Alif', 'Ba', 'Ta']) {
    room = await withLesson(room, { title: { en }, blocks: [textBlock(`All about ${en}`)] });
  }
  const app = await newBrowser();
  const desk = await newBrowser({ ...DESKTOP, permissions: ['microphone'] });
  await Promise.all([signIn(app, room.student), signInToConsole(desk, room.teacher)]);

  await app.goto(`/classes/${room.classId}/lessons/${room.lessonId}`);
  await press(app, 'Ask teacher');
  await field(app, 'Your question').fill('How many dots?');
  await press(app, 'Send');
  await expect(shown(app, 'Question sent')).toBeVisible();

  await goTo(desk, /Messages\s*1/);
  await desk.getByRole('link', { name: /Maryam/ }).click();
  const question = desk.getByRole('article').filter({ hasText: 'How many dots?' });
  await question.getByRole('button', { name: 'Lesson 3: Ta' }).click();
  await expect(desk.frameLocator('iframe').getByText('All about Ta')).toBeVisible();
  await desk.keyboard.press('Escape');

  await test.step('a reply that fails keeps its text and voice, and then arrives live', async () => {
    await press(app, 'Open Messages');
    await field(desk, 'Write a reply').fill('Two, above it.');
    await press(desk, 'Record a voice message');
    await expect(desk.getByRole('button', { name: 'Stop' })).toBeVisible();
    await desk.waitForTimeout(1_500);
    const isUpload = (url) => url.searchParams.get('purpose') === 'voiceNote';
    await desk.route(isUpload, (route) => route.abort());
    await desk.getByRole('button', { name: 'Stop' }).click();
    await press(desk, 'Send');
    await expect(desk.getByText('Not sent. Your message is still here.')).toBeVisible();
    desk.once('dialog', (leaving) => leaving.accept());
    await desk.reload();
    await desk.unroute(isUpload);
    await press(desk, 'Send');

    await expect(shown(app, 'Two, above it.')).toBeVisible();
    await press(app, 'Play');
    await expect(app.getByRole('button', { name: 'Pause' })).toBeVisible();
  });
});

test('a question written offline survives a restart, says that it waits, and arrives once', async ({
  site,
  newBrowser,
}) => {
  const exercise = testQuestion({ isTest: false });
  const room = await withLesson(await site.newClassroom(), { exercises: [exercise] });
  const { classId, studentId, lessonId } = room;
  const app = await newBrowser();
  await signIn(app, room.student);
  await openTab(app, 'Profile');
  await expect(shown(app, "Notifications aren't available here")).toBeVisible();

  await app.goto(`/classes/${classId}/lessons/${lessonId}/exercises/${exercise.id}`);
  await press(app, 'Ask teacher');
  await field(app, 'Your question').fill('Is this one true?');
  await goOffline(app);
  await app.reload();
  await press(app, 'Ask teacher');
  await expect(field(app, 'Your question')).toHaveValue('Is this one true?');
  await press(app, 'Send');
  await expect(shown(app, 'Your question is saved on this device')).toBeVisible();
  await press(app, 'Open Messages');
  await expect(shown(app, 'Waiting to send')).toBeVisible();

  await goOnline(app);
  await expect(shown(app, 'Lesson 1 · Exercise 1')).toBeVisible();
  const { messages } = await room.teacher.api.messages.classThread({ classId, studentId });
  expect(messages).toMatchObject([{ body: 'Is this one true?' }]);
});
