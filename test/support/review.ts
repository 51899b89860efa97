import { upload } from '../../apps/server/test/media';
import { expect } from './fixtures';

export const MICROPHONE = { permissions: ['microphone'] };

export const modelAudio = (teacher) => upload(teacher, 'lessonAudio', 'tones.mp3');

/** Starts a voice note with its key, and leaves it running once the microphone has heard something. */
export async function speak(page) {
  await page.keyboard.press('KeyR');
  await expect(page.getByRole('meter', { name: 'Microphone level' })).toBeVisible();
  await page.waitForTimeout(700);
}

/** Gives a function that lists the length, in seconds, of each sound that has really played. */
export async function overhear(page) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.heard = [];
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => void window.heard.push(this.duration));
    };
  });
  return () => page.evaluate(() => window.heard);
}

export const feedbackOn = (page) =>
  page.getByRole('group', { name: 'From your teacher' }).filter({ visible: true });
