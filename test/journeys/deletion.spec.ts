import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { handIn, withHomework } from '../../apps/server/test/homework';
import { allIds, leftovers } from '../../apps/server/test/leftovers';
import {
  RIGHT,
  sampleExercise,
  sitTest,
  testQuestion,
  withLesson,
} from '../../apps/server/test/lessons';
import { download, nameRecording, upload } from '../../apps/server/test/media';
import { ask, reply } from '../../apps/server/test/messages';
import { expect, PHONE, test } from '../support/fixtures';
import { field, openNextLesson, press, record, shown, signIn } from '../support/student-app';

/** Every key and value in the browser's databases and web storage. */
const deviceContents = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const contents = [{ ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        contents.push(await Promise.all([store.getAllKeys(), store.getAll()].map(result)));
      }
    }
    return JSON.stringify(contents);
  });

// A site of its own, where no job left by another test makes ids while this one counts them.
test.use({ settings: {} });

test('journey deletion: a family takes its data, and nothing of it stays anywhere', async ({
  site,
  newBrowser,
}) => {
  const server = { db: site.db, filesDir: site.env.FILES_DIR };
  const recite = sampleExercise('recitation', { prompt: { text: { en: 'Recite this' } } });
  const room = await withLesson(await withHomework(await site.newClassroom()), {
    exercises: [recite, testQuestion()],
  });
  const before = await allIds(server);

  const parent = await site.newStudent({ code: room.code });
  const phone = await newBrowser({ ...PHONE, permissions: ['microphone'] });
  await signIn(phone, parent);
  await openNextLesson(phone);
  await phone.getByRole('button', { name: 'Recite this' }).click();
  // Never sent, so it is on the phone alone.
  await record(phone, 1_200);

  const sibling = { ...room, student: await site.newSibling(parent, { code: room.code }) };
  await sitTest(sibling, [RIGHT]);
  await handIn(sibling, [RIGHT]);
  await ask(sibling, 'How do I say it?');
  await reply(sibling, 'Like this.', {
    voice: await upload(room.teacher, 'voiceNote', 'tones.mp3'),
  });
  const target = await nameRecording(sibling);
  await upload(sibling.student, 'recording', 'microphone.wav', target);
  await download(room.teacher, target.id);
  await parent.auth.requestCode({ email: parent.email, purpose: 'signIn', language: 'en' });

  await test.step('the download holds the recording', async () => {
    await phone.goto('/profile');
    await press(phone, 'Download my data');
    await field(phone, "The account's password").fill(parent.password);
    const saving = phone.waitForEvent('download');
    await press(phone, 'Download');
    const files = unzipSync(await readFile(await (await saving).path()));
    expect(Object.keys(files)).toContain(`recordings/${target.id}.m4a`);
  });

  // Whatever id has appeared since the family came is theirs, in any table or file name.
  const names = [parent.email, ...[...(await allIds(server))].filter((id) => !before.has(id))];
  const onPhone = () =>
    deviceContents(phone).then((all) => names.filter((name) => all.includes(name)));
  expect(await onPhone()).toContain(parent.id);

  await test.step('the account is deleted at its own address, with no sign-in', async () => {
    const browser = await newBrowser();
    await browser.goto('/delete-account');
    await field(browser, 'Email address').fill(parent.email);
    await field(browser, 'Password').fill('a wrong guess');
    await press(browser, 'Delete for good');
    await expect(shown(browser, 'The email address or password is wrong.')).toBeVisible();
    await field(browser, 'Password').fill(parent.password);
    await press(browser, 'Delete for good');
    await expect(shown(browser, 'The account has been deleted')).toBeVisible();
  });

  await expect(shown(phone, 'The account has been deleted')).toBeVisible();
  await expect.poll(onPhone).toEqual([]);
  await expect.poll(() => leftovers(server, names)).toEqual([]);
  const { students } = await room.teacher.api.classes.roster({ classId: room.classId });
  expect(students).toMatchObject([{ id: room.studentId }]);
});
