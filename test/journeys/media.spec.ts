import { fixture } from '../support/chromium';
import { DESKTOP, expect, test } from '../support/fixtures';
import {
  attach,
  box,
  button,
  openCard,
  openNewLesson,
  publish,
  untilAttached,
} from '../support/lesson-editor';
import { openNextLesson, signIn } from '../support/student-app';

test('journey media: a recording, a photo and a video go from the console to the app', async ({
  site,
  newBrowser,
}) => {
  const room = await site.newClassroom();
  const desk = await newBrowser({ ...DESKTOP, permissions: ['microphone'] });
  const card = openCard(desk);
  await openNewLesson(desk, room);

  await button(desk, 'Add: Audio').click();
  await button(card, 'Record').click();
  await expect(card.getByText('0:04')).toBeVisible();

  await test.step('a take whose upload failed outlasts the page', async () => {
    await desk.route('**/media/*', (route) => route.abort(), { times: 1 });
    await card.getByRole('button', { name: /^Stop/ }).click();
    await expect(card.getByText('Not uploaded')).toBeVisible();
    desk.once('dialog', (dialog) => dialog.accept());
    await desk.reload();

    await desk.getByRole('button', { name: /^1\. /, expanded: false }).click();
    await button(card, 'Upload it here').click();
    await untilAttached(card, 'Audio');
  });

  await button(desk, 'Add: Picture').click();
  await attach(card, 'Picture', fixture('photo.jpg'));
  await box(card, 'Caption').fill('Our classroom');

  await button(desk, 'Add: Video').click();
  await attach(card, 'Video', fixture('video.mp4'));
  await publish(desk);

  const app = await newBrowser();
  const servedTypes = new Set();
  app.context().on('response', (reply) => servedTypes.add(reply.headers()['content-type']));
  await signIn(app, room.student);
  await openNextLesson(app);

  await test.step("the browser's Opus arrives as AAC, and plays and seeks", async () => {
    const bar = app.getByRole('slider', { name: 'Position' });
    const position = async () => Number(await bar.getAttribute('aria-valuenow'));
    await button(app, 'Play').click();
    await expect.poll(position, { intervals: [50] }).toBeGreaterThan(0);
    await expect(button(app, 'Play')).toBeVisible();

    await bar.click();
    const middle = Number(await bar.getAttribute('aria-valuemax')) / 2;
    await expect.poll(position).toBeCloseTo(middle, -3);
    await button(app, 'Play').click();
    await expect.poll(position, { intervals: [50] }).toBeGreaterThan(middle + 200);
    expect(servedTypes).toContain('audio/mp4');

    await expect(button(app, 'Play')).toBeVisible();
    await bar.tap();
    await expect.poll(position).toBeCloseTo(middle, -3);
    await bar.dragTo(button(app, 'Play'));
    await expect.poll(position).toBe(0);
  });

  await test.step('the photo, taken sideways, stands upright', async () => {
    const photo = app.getByRole('img', { name: 'Our classroom' }).locator('img');
    await photo.scrollIntoViewIfNeeded();
    await expect
      .poll(() => photo.evaluate((image) => image.naturalHeight > image.naturalWidth))
      .toBe(true);
  });

  await test.step('the video plays, and seeks back', async () => {
    await button(app, 'Play the video').click();
    const video = app.locator('video');
    await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(1);

    const reached = await video.evaluate(async (element) => {
      element.pause();
      element.currentTime = 0.5;
      await new Promise((resolve) => element.addEventListener('seeked', resolve));
      return { time: element.currentTime, hasPicture: element.videoWidth > 0 };
    });
    expect(reached).toEqual({ time: 0.5, hasPicture: true });
  });
});
