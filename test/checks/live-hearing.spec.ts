import { mapFor, withHifz } from '../../apps/server/test/hifz';
import { expect, test } from '../support/fixtures';
import { joinLiveClass, openLiveClass, WITH_CAMERA } from '../support/live';
import { STAND_INS } from '../support/production';
import { press, signIn } from '../support/student-app';

test.use({ program: STAND_INS });

test("a slip heard in a live class lands in the student's record", async ({ site, newBrowser }) => {
  const room = await withHifz(await site.newClassroom());
  const [desk, phone] = await Promise.all([newBrowser(WITH_CAMERA), newBrowser()]);
  await Promise.all([openLiveClass(desk, room), signIn(phone, room.student)]);
  await joinLiveClass(phone);
  await press(desk, 'Give Maryam the floor');

  await desk.getByRole('switch', { name: 'Hear their memorisation' }).check();
  await desk
    .getByRole('group', { name: /An-Nas/ })
    .getByRole('button')
    .nth(2)
    .click();
  await press(desk, 'Shaky');
  await expect.poll(async () => (await mapFor(room)).words).toMatchObject([{ key: 114_001_002 }]);
});
