import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { samples } from '../../../../../packages/domain/test/samples';
import { handIn, withHomework } from '../../../test/homework';
import { leftovers } from '../../../test/leftovers';
import { RIGHT, sampleExercise, sitTest, withLesson, workOf } from '../../../test/lessons';
import { download, nameRecording, upload } from '../../../test/media';
import { ask, reply } from '../../../test/messages';
import { grade } from '../../../test/review';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

const room = await withLesson(await withHomework(await world.newClassroom()), {
  exercises: [
    sampleExercise('recitation'),
    sampleExercise('numeric', { isTest: true, key: { value: 7654.321, tolerance: 0 } }),
  ],
});
const { student, teacher, code } = room;
const sibling = await world.newSibling(student, { code });
const classmate = await world.newStudent({ code, displayName: 'Zaynab' });
for (const each of [student, sibling, classmate]) {
  const own = { ...room, student: each };
  await sitTest(own, [samples.numeric.wrong]);
  await handIn(own, [RIGHT]);
  await ask(own, `This is ${each.displayName}.`);
  await reply(own, 'Well done.');
}
const { mediaId } = await upload(student, 'recording', 'microphone.wav', await nameRecording(room));
const { body: recording } = await download(student, mediaId);

const [{ attempt }] = (await workOf(room)).practice;
const voice = await upload(teacher, 'voiceNote', 'tones.mp3');
const mistaken = await grade(teacher, attempt, { grade: 0, text: 'Slower, Zaynab.', voice });
await grade(teacher, mistaken, { grade: 1, text: 'Beautifully read.' });

const linkOf = async ({ api, password }) =>
  world.url + (await api.family.dataLink({ password })).path;

async function dataOf(person) {
  const files = unzipSync(new Uint8Array(await (await fetch(await linkOf(person))).arrayBuffer()));
  const texts = Object.keys(files).filter((name) => name.endsWith('.json'));
  return {
    files,
    text: texts.map((name) => strFromU8(files[name])).join(),
    read: (name) => JSON.parse(strFromU8(files[`${name}.json`])),
  };
}

test('holds every table that names the family, with the questions and recordings', async () => {
  const { files, read } = await dataOf(student);
  const naming = await leftovers(world, [student.id, sibling.id]);
  const tables = new Set(naming.map((line) => line.replace(/\(.*/s, '')));
  tables.delete('rateLimit');

  expect([...tables].filter((table) => read(`records/${table}`).length === 0)).toEqual([]);
  expect(read('records/submission')).toHaveLength(4);
  expect(read('records/feedback')).toMatchObject([{ text: 'Beautifully read.' }]);
  expect(read('courses/class')).toMatchObject([{ name: 'Saturday' }]);
  expect(read('courses/exerciseRevision')).toHaveLength(3);
  expect(recording.equals(files[`recordings/${mediaId}.m4a`])).toBe(true);
});

test("holds no key, no credential and nobody else's data", async () => {
  const { text } = await dataOf(student);
  const secrets = ['7654.321', '"verdict"', '$argon2', classmate.id, 'Zaynab', teacher.id, code];
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});

test("a teacher's holds none of their students' work", async () => {
  const { text, read } = await dataOf(teacher);
  expect(read('records/classTeacher')).toHaveLength(1);
  expect(text).not.toContain(student.id);
});

test('needs the password, and its link ends with the session', async () => {
  expect(await refusedWith(linkOf({ ...classmate, password: 'a guess' }))).toBe('WRONG_PASSWORD');
  const link = await linkOf(classmate);
  await classmate.session.end();
  expect((await fetch(link)).status).toBe(401);
});

test('leaves out the voice of a mark that was changed', async () => {
  expect(Object.keys((await dataOf(student)).files).join()).not.toContain(voice.mediaId);
});
