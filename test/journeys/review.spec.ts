import { openLesson, withLesson } from '../../apps/server/test/lessons';
import { download, nameRecording, upload } from '../../apps/server/test/media';
import { recite, worth } from '../../dev/lessons';
import { signInToConsole } from '../support/console';
import { DESKTOP, expect, PHONE, test } from '../support/fixtures';
import { feedbackOn, MICROPHONE, overhear, speak } from '../support/review';
import { press, record, signIn } from '../support/student-app';

const NAMES = [
  'Adam',
  'Bilal',
  'Dunya',
  'Farah',
  'Hamza',
  'Idris',
  'Jamila',
  'Karim',
  'Layla',
  'Musa',
];

async function withTenRecitations(site) {
  const classroom = await site.newClassroom();
  const { passage } = await classroom.teacher.api.quran.passage({ sura: 114, from: 1, to: 6 });
  const lesson = await withLesson(classroom, {
    title: { en: 'Surat an-Nas' },
    exercises: [worth(10, recite({ en: 'Recite the whole sura.' }, passage))],
  });
  const students = await Promise.all(
    NAMES.map((displayName) => site.newStudent({ code: classroom.code, displayName })),
  );
  const rooms = students.map((student) => ({ ...lesson, student }));
  for (const room of rooms)
    await upload(room.student, 'recording', 'tones.mp3', await nameRecording(room));
  return rooms;
}

/** No upload of this page ends until the returned function is called. */
async function stallUploads(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/purpose=voiceNote/, async (route) => {
    await released;
    // A reload may have ended the request meanwhile.
    await route.continue().catch(() => undefined);
  });
  return release;
}

const attemptsIn = (rooms) =>
  Promise.all(rooms.map(async (room) => (await openLesson(room)).attempts[0]));

test('journey review: ten students are graded by keyboard over stalled uploads, and each gets their own', async ({
  site,
  newBrowser,
}) => {
  const rooms = await withTenRecitations(site);
  const [desk, phone] = await Promise.all([
    newBrowser({ ...DESKTOP, ...MICROPHONE }),
    newBrowser({ ...PHONE, ...MICROPHONE }),
  ]);
  const releaseUploads = await stallUploads(desk);
  const heard = await overhear(phone);
  await Promise.all([
    signInToConsole(desk, rooms[0].teacher, 'review'),
    signIn(phone, rooms[0].student),
  ]);

  const { keyboard } = desk;
  const turnOf = (name) => expect(desk.getByRole('heading', { name })).toBeVisible();
  const words = desk.getByRole('group', { name: /Choose a word/ }).getByRole('button');

  await test.step('a word is pinned with a voice note, which is saved, and the piece handed back', async () => {
    await turnOf('Adam');
    await keyboard.press('Space');
    await expect(desk.getByRole('group', { name: "Student's recording" })).toContainText(
      /0:0[1-9] \//,
    );
    await words.nth(3).click();
    await press(desk, 'Tajweed');
    await press(desk, 'Which rule?');
    await desk.getByRole('menuitem', { name: 'Ghunna', exact: true }).click();
    await desk.getByRole('textbox', { name: /A few words/ }).fill('Hold the ghunna');
    await desk.getByRole('heading', { name: 'Adam' }).click();
    await speak(desk);
    await keyboard.press('KeyR');
    await expect(desk.getByRole('button', { name: 'Remove the voice note' })).toBeVisible();
    await press(desk, 'Save to use again');
    await keyboard.press('KeyH');
  });

  await test.step('a hasty pass is undone, and gets the saved correction from a French keyboard', async () => {
    await turnOf('Bilal');
    await keyboard.press('Enter');
    await turnOf('Dunya');
    await desk.dispatchEvent('body', 'keydown', { code: 'KeyU', key: 'ع' });
    await turnOf('Bilal');
    await words.nth(5).click();
    await desk.dispatchEvent('body', 'keydown', { code: 'Digit1', key: '&' });
    await keyboard.press('ArrowDown');
    await keyboard.press('Enter');
  });

  await test.step('a note that is running stays with the student who is skipped', async () => {
    const note = desk.getByRole('button', { name: 'Remove the voice note' });
    await turnOf('Dunya');
    await speak(desk);
    await keyboard.press('KeyN');
    await turnOf('Farah');
    await expect(desk.getByRole('meter').or(note)).toHaveCount(0);
    await press(desk, 'Dunya');
    await note.click();
  });

  await test.step('a mark that the disk refuses is told, and returns to the queue as it was', async () => {
    await desk.evaluate(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = () => {
        IDBObjectStore.prototype.put = put;
        throw new DOMException('The disk is full', 'QuotaExceededError');
      };
    });
    await keyboard.press('ArrowDown');
    await keyboard.press('Enter');
    await expect(desk.getByRole('alert')).toContainText("couldn't store your mark for Dunya");
    await turnOf('Farah');
    await press(desk, 'Dunya');
    await turnOf('Dunya');
    await expect(desk.getByRole('button', { name: 'Send 9 of 10' })).toBeVisible();
    await keyboard.press('ArrowUp');
  });

  await test.step('the others get a mark and a reply each', async () => {
    for (const [place, name] of [...NAMES.entries()].slice(2)) {
      await turnOf(name);
      for (let lost = 0; lost < place; lost++) await keyboard.press('ArrowDown');
      if (place < 5) await speak(desk);
      await keyboard.press('KeyT');
      await keyboard.insertText(`For ${name}`);
      await keyboard.press('Control+Enter');
    }
    await turnOf('All caught up');
    // On a slow machine, the first stalled upload has timed out by now.
    await expect(desk.getByText(/Marks (on their way|kept here, retrying): 5/)).toBeVisible();
  });

  await test.step('the waiting marks survive a reload, and reach only their own students', async () => {
    desk.on('dialog', (dialog) => dialog.accept());
    await desk.reload();
    await turnOf('All caught up');
    releaseUploads();
    const scores = async () =>
      (await attemptsIn(rooms)).map(({ score, outcome }) => score ?? outcome);
    await expect.poll(scores).toEqual(['handedBack', 9, 8, 7, 6, 5, 4, 3, 2, 1]);

    const [adams, bilals, ...others] = (await attemptsIn(rooms)).map(({ feedback }) => feedback);
    const saved = { rule: 'ghunna', text: 'Hold the ghunna', voice: adams.pins[0].voice };
    expect(adams.pins).toMatchObject([{ ...saved, word: { sura: 114, aya: 1, position: 3 } }]);
    expect(bilals.pins).toMatchObject([{ ...saved, word: { sura: 114, aya: 2, position: 1 } }]);
    expect(others.map(({ text }) => text)).toEqual(NAMES.slice(2).map((name) => `For ${name}`));
    for (const [index, { voice }] of others.slice(0, 3).entries()) {
      const fetches = await Promise.all(
        rooms.map(({ student }) => download(student, voice.mediaId)),
      );
      expect(NAMES.filter((_name, place) => fetches[place].status === 200)).toEqual([
        NAMES[index + 2],
      ]);
    }
  });

  await test.step('the student hears their moment and the teacher, and does it again', async () => {
    await phone.getByRole('link', { name: /To do again/ }).click();
    await feedbackOn(phone).getByRole('link').click();
    await expect.poll(heard).toHaveLength(2);
    await press(phone, 'Do it again');
    await record(phone);
    await press(phone, 'Send');

    await turnOf('Adam');
    await expect(desk.getByRole('group', { name: 'Take 1' })).toContainText('Hold the ghunna');
    await keyboard.press('Enter');
    await expect(feedbackOn(phone)).toContainText(/10.+10/);
    await press(phone, 'Earlier takes');
    await expect(feedbackOn(phone).last()).toContainText('Hold the ghunna');
  });
});
