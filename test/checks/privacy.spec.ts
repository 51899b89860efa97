import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { sampleExercise, textBlock, withLesson } from '../../apps/server/test/lessons';
import { goTo, signInToConsole } from '../support/console';
import { DESKTOP, expect, test } from '../support/fixtures';
import { startProduction } from '../support/production';
import { field, openNextLesson, press, shown, signIn } from '../support/student-app';

const [LESSON, ANSWER, PASSWORD] = ['planted-lesson', 'planted-answer', 'planted-password'];

const content = {
  blocks: [textBlock(LESSON)],
  exercises: [sampleExercise('writtenAnswer', { prompt: { text: { en: 'Write' } } })],
};

/** Throws an error that quotes the whole page, as a careless one might. */
const crash = (page) =>
  page.evaluate((password) => {
    setTimeout(() => {
      throw new Error(`${password} ${document.body.innerText}`);
    });
  }, PASSWORD);

test('with no DSN, neither app contacts any other host, even when it crashes', async ({
  site,
  browser,
}) => {
  const room = await withLesson(await site.newClassroom(), content);
  const context = await browser.newContext({ ...DESKTOP, baseURL: site.url });
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  const page = await context.newPage();
  page.on('websocket', (socket) => origins.add(new URL(socket.url().replace('ws', 'http')).origin));
  const crashAndAsk = () =>
    Promise.all([page.waitForResponse('**/api/crash-reports'), crash(page)]);

  await page.goto('/privacy');
  await expect(page.getByRole('heading', { name: 'What is kept' })).toBeVisible();
  await signIn(page, room.student);
  await openNextLesson(page);
  await expect(shown(page, LESSON)).toBeVisible();
  await crashAndAsk();

  await signInToConsole(page, room.teacher, `lessons/${room.lessonId}`);
  await crashAndAsk();
  await goTo(page, 'Theme');
  await expect(page.frameLocator('iframe').getByText('The letters')).toBeVisible();
  await context.close();

  expect([...origins]).toEqual([site.url]);
});

test('crash reports and logs hold no lesson text, answer or password', async ({ browser }) => {
  let reports = '';
  const sentry = createServer(async (request, response) => {
    const body = await text(request);
    reports += JSON.stringify([request.url, request.headers]) + body;
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  }).listen(0, '127.0.0.1');
  await once(sentry, 'listening');
  const site = await startProduction(
    { SENTRY_DSN: `http://key@127.0.0.1:${sentry.address().port}/1` },
    { isQuiet: true },
  );
  const page = await browser.newPage({ ...DESKTOP, baseURL: site.url });

  try {
    const room = await withLesson(await site.newClassroom(), content);
    // PostgreSQL's refusals then quote the whole failing row.
    await sql`alter table attempt add check (false) not valid; alter table account add check (false) not valid`.execute(
      site.db,
    );
    await expect(site.newStudent({ password: PASSWORD })).rejects.toMatchObject({ status: 500 });

    await signIn(page, room.student);
    await openNextLesson(page);
    await shown(page, 'Write', { exact: true }).click();
    await field(page, 'Your answer').fill(ANSWER);
    await press(page, 'Send');
    await expect.poll(site.log).toContain('work.submitAttempt');
    await crash(page);
    await expect.poll(() => reports).toContain('"app":"student"');

    await signInToConsole(page, room.teacher, `lessons/${room.lessonId}`);
    await expect(shown(page, LESSON)).toBeVisible();
    await crash(page);
    await expect.poll(() => reports).toContain('"app":"console"');
    await expect.poll(() => reports).toMatch(/"app":"server".*"lineno"/);

    expect(reports + site.log()).not.toContain('planted');
  } finally {
    await page.close();
    await site.close();
    sentry.close();
  }
});
