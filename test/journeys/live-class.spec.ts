import { readFile } from 'node:fs/promises';
import { expectAccessible } from '../support/axe';
import { signInToConsole } from '../support/console';
import { expect, test } from '../support/fixtures';
import { endLiveClass, joinLiveClass, WITH_CAMERA } from '../support/live';
import { STAND_INS } from '../support/production';
import { press, shown, signIn } from '../support/student-app';
import { expectUsable } from '../support/usable';

test.use({ program: STAND_INS });

test('a class is scheduled, held with a recitation, and its attendance corrected', async ({
  site,
  newBrowser,
}) => {
  const { teacher, student } = await site.newClassroom();
  const desk = await newBrowser(WITH_CAMERA);
  const phone = await newBrowser();
  await Promise.all([signIn(phone, student), signInToConsole(desk, teacher, 'live')]);

  await press(desk, 'Schedule a class');
  await desk.getByLabel('Topic').fill('Madd, part one');
  await desk.getByLabel('Date and time').fill('2090-03-25T10:00');
  await desk.getByLabel('Repeat').selectOption('Weekly, for 2 weeks');
  await press(desk, 'Schedule');

  const download = phone.waitForEvent('download');
  await phone.getByRole('button', { name: /^Add to calendar.*1 April/ }).click();
  const calendar = await readFile(await (await download).path(), 'utf8');
  expect(calendar).toContain('DTSTART:20900401T080000Z');
  expect(calendar).toContain('SUMMARY:Madd\\, part one');

  await desk.getByRole('link', { name: 'Open', exact: true }).click();
  await expect(desk.getByLabel('Your camera')).toBeVisible();
  await expectUsable(desk, 'device check');
  await press(desk, 'Open the class');
  await joinLiveClass(phone);
  await expect(shown(phone, "Teacher's camera")).toBeVisible();
  await phone.getByRole('switch', { name: 'Audio only' }).click();
  await expect(shown(phone, "Teacher's camera")).toBeHidden();

  await press(desk, 'Quran passage');
  await desk.getByRole('combobox', { name: 'Sura' }).fill('112');
  await desk.getByRole('option', { name: /^112/ }).click();
  await expectUsable(desk, 'passage for the board');
  await press(desk, 'Show to the class');
  const words = desk.getByRole('region', { name: 'Board' }).locator('[aria-pressed]');
  await words.first().click();
  await desk.keyboard.press('ArrowLeft');
  await expect(shown(phone, await words.nth(1).innerText(), { exact: true })).toBeVisible();

  await press(phone, 'Raise my hand');
  await press(desk, 'Give Maryam the floor');
  await press(phone, 'Speak');
  await expect(desk.getByText('The class is listening')).toBeVisible();
  await Promise.all([expectAccessible(phone, 'live room'), expectUsable(desk, 'live room')]);
  await press(desk, 'End the turn');
  await expect(shown(phone, 'Raise my hand')).toBeVisible();

  await endLiveClass(desk);
  await expectUsable(desk, 'class ended');
  await expect(shown(phone, 'Class ended')).toBeVisible();
  await press(phone, 'Go to Home');
  await expect(shown(phone, 'Coming live classes')).toBeVisible();
  await expect(shown(phone, 'Join the live class')).toBeHidden();

  await desk.getByRole('link', { name: 'See the attendance' }).click();
  await expect(desk.getByRole('radio', { name: 'Present' })).toBeChecked();
  await desk.getByText('Late', { exact: true }).click();
  await expect(desk.getByText('Corrected')).toBeVisible();
});
