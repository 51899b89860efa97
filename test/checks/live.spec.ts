import { layCable } from '../support/cable';
import { expect, PHONE, test as base } from '../support/fixtures';
import { joinLiveClass, openLiveClass, roomStatus, stage, WITH_CAMERA } from '../support/live';
import { STAND_INS } from '../support/production';
import { press, shown, signIn } from '../support/student-app';

const test = base.extend({
  async cable({ site }, provide) {
    const cable = await layCable(site);
    await provide(cable);
    cable.close();
  },
});
test.use({ program: STAND_INS });

test('check 10: a live room resumes after a 20-second cut, and fills the screen in landscape', async ({
  site,
  cable,
  newBrowser,
}) => {
  const room = await site.newClassroom();
  const desk = await newBrowser(WITH_CAMERA);
  const phone = await newBrowser({ ...PHONE, baseURL: cable.url });
  await Promise.all([signIn(phone, room.student), openLiveClass(desk, room)]);
  await joinLiveClass(phone);
  await press(phone, 'Raise my hand');
  await expect(desk.getByText('1 hand up')).toBeVisible();
  const address = phone.url();

  cable.cut();
  await Promise.all([
    expect(roomStatus(phone, 'Reconnecting…')).toBeVisible(),
    phone.waitForTimeout(20_000),
  ]);
  await expect(desk.getByText('0 of 1 here')).toBeVisible();
  await expect(roomStatus(phone, 'Reconnecting…')).toBeVisible();
  cable.mend();

  await expect(desk.getByText('1 hand up')).toBeVisible();
  await expect(roomStatus(phone, 'Live')).toBeVisible();
  await expect(shown(phone, "Teacher's camera")).toBeVisible();
  expect(phone.url()).toBe(address);

  const landscape = { width: 740, height: 360 };
  await phone.setViewportSize(landscape);
  await expect.poll(() => stage(phone).boundingBox()).toEqual({ x: 0, y: 0, ...landscape });
});
