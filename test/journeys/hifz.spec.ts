import { portionsOf } from '../../apps/server/test/hifz';
import { goTo, signInToConsole } from '../support/console';
import { DESKTOP, expect, PHONE, test } from '../support/fixtures';
import { MICROPHONE, overhear, speak } from '../support/review';
import { goOffline, goOnline, press, record, shown, signIn } from '../support/student-app';

const DAY_MS = 86_400_000;

/** So that the date doesn't turn during the journey. */
function zoneAtNoon() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

const follow = (page, name) => page.getByRole('link', { name }).click();

test('journey hifz: slips heard in person and by recording reach the map and the next revision', async ({
  site,
  newBrowser,
}) => {
  const room = await site.newClassroom();
  await site.newStudent({ code: room.code, displayName: 'Yusuf' });
  const { id } = await room.teacher.api.institute.institute();
  await site.db
    .updateTable('institute')
    .set({ timeZone: zoneAtNoon() })
    .where('id', '=', id)
    .execute();
  const [desk, phone] = await Promise.all([
    newBrowser({ ...DESKTOP, ...MICROPHONE }),
    newBrowser({ ...PHONE, ...MICROPHONE }),
  ]);
  const heard = await overhear(phone);
  await Promise.all([
    signInToConsole(desk, room.teacher, `classes/${room.classId}`),
    signIn(phone, room.student),
  ]);
  const maryam = desk.getByRole('listitem', { name: 'Maryam' });
  const wordsIn = (name) => desk.getByRole('group', { name }).last().getByRole('button');

  await test.step('plans are set, a portion is adjusted, and the week is confirmed', async () => {
    await press(desk, 'Manage class');
    await desk.getByRole('menuitem', { name: 'Turn on memorisation' }).click();
    await press(desk, 'Plan for Maryam');
    await desk.getByRole('combobox', { name: 'Suras' }).fill('78');
    await desk.getByRole('option', { name: /An-Naba/ }).click();
    await desk.getByRole('heading', { name: 'Plan for Maryam' }).click();
    await press(desk, 'Save');
    await expect(desk.getByRole('dialog')).toBeHidden();
    await press(desk, 'Plan for Yusuf');
    await press(desk, 'Save');
    await expect(desk.getByRole('dialog')).toBeHidden();

    await maryam.getByRole('button', { name: /Sabaq.*Nas\s1\W+6/ }).click();
    await desk.getByRole('combobox', { name: 'To aya' }).click();
    await desk.getByRole('option', { name: '4', exact: true }).click();
    await press(desk, 'Save');
    await expect(maryam).toContainText(/Nas\s1\W+4.*Naba\s1\W+40/);

    await expect(shown(phone, 'Your teacher will set your next portions.')).toBeVisible();
    const hasText = phone
      .waitForResponse(/quran\/juz\/30/)
      .then(() => phone.waitForResponse(/\/hifz$/));
    await press(desk, 'Confirm the week');
    await hasText;
  });

  await test.step('the sabaq is heard in person, and the next student comes up', async () => {
    await follow(desk, 'Hear students');
    await wordsIn(/Nas\s1\W+4/)
      .nth(1)
      .click();
    await press(desk, 'Good');
    await expect(desk.getByRole('heading', { name: 'Yusuf' })).toBeVisible();
    await expect(phone.getByRole('link', { name: /sabaq.*Good/ })).toBeVisible();
  });

  await test.step('offline, the manzil is practised, then recorded in two takes', async () => {
    await goOffline(phone);
    await phone.reload();
    await follow(phone, /manzil/);
    await phone.getByRole('switch', { name: 'First words' }).click();
    const firstAya = phone.getByRole('button', { name: /^\S+ Show the next word of aya 1$/ });
    await expect(firstAya).toBeVisible();
    await press(phone, 'Next word');
    await expect(firstAya).toBeHidden();

    await press(phone, 'Recite for my teacher');
    await record(phone, 1_200);
    await phone.reload();
    await expect(shown(phone, 'Part 2 of 2')).toBeVisible();
    await record(phone, 1_200);
    await press(phone, 'Send');
    await expect(phone.getByRole('link', { name: /manzil.*Waiting to send/ })).toBeVisible();
    await goOnline(phone);
  });

  await test.step('the takes play on as one, and a word in the second gets a voice', async () => {
    await goTo(desk, 'Review');
    await expect(desk.getByText('1 answer is waiting')).toBeVisible();
    await desk.getByRole('button', { name: /Naba\s1\W/ }).click();
    await expect(desk.getByRole('button', { name: /Naba\s\d+\W+40/ })).toHaveAttribute(
      'aria-current',
      'true',
    );
    await wordsIn(/Choose a word/)
      .last()
      .click();
    await speak(desk);
    await desk.keyboard.press('Enter');
    await expect(phone.getByRole('link', { name: /manzil.*Excellent/ })).toBeVisible();
  });

  await test.step('both words are in the map, and in the next revision', async () => {
    await press(phone, 'My map');
    await expect(phone.getByRole('button', { name: 'Juz 30, Firm: 30, Weak: 14' })).toBeVisible();
    await expect(phone.getByRole('group', { name: /Nas\s1$/ })).toBeVisible();
    await phone
      .getByRole('group', { name: /Naba\s40$/ })
      .getByRole('button')
      .click();
    await expect.poll(heard).toHaveLength(1);

    const [, { date: tomorrow }] = await portionsOf(room, 'sabaq');
    const next = (await portionsOf(room)).filter(({ date }) => date === tomorrow);
    expect(next.map(({ watched }) => watched)).toEqual([[], [114_001_001], [78_040_014]]);
  });

  await test.step('a week later and still offline, the day has its portions and their text', async () => {
    const { ranges } = (await portionsOf(room, 'sabaq')).at(-1);
    await goOffline(phone);
    await phone.clock.setSystemTime(Date.now() + 7 * DAY_MS);
    await phone.goto('/');
    await follow(phone, new RegExp(`sabaq.*${ranges[0].suraName.latin}`));
    await expect(shown(phone, `سورة ${ranges[0].suraName.arabic}`)).toBeVisible();
  });
});
