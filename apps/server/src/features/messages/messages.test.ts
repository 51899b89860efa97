import { expect, test } from 'vitest';
import { openHomework, withHomework } from '../../../test/homework';
import { testQuestion, textBlock, withLesson } from '../../../test/lessons';
import { download, upload } from '../../../test/media';
import { announce, ask, questionOf, reply } from '../../../test/messages';
import { listenAs } from '../../../test/sockets';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

const addressOf = ({ student, classId }) => ({ studentId: student.id, classId });
const threadOf = (room, before?) =>
  room.student.api.messages.thread({ ...addressOf(room), before });
const bodiesOf = async (room) => (await threadOf(room)).messages.map(({ body }) => body);
const withClassmate = async (room) => ({
  ...room,
  student: await world.newStudent({ code: room.code }),
});

async function unreadOf({ student, teacher }) {
  const [card] = (await student.api.classes.home({ studentId: student.id })).classes;
  const [thread] = (await teacher.api.messages.inbox({})).threads;
  const { unreadThreads: threads } = await teacher.api.institute.workplace();
  return { student: card.unreadMessages, teacher: thread?.unread, threads };
}

test("a question is tagged with its lesson's number and title, and its exercise", async () => {
  const first = await withLesson(await world.newClassroom(), { blocks: [textBlock()] });
  await first.teacher.api.courses.createLesson({ courseId: first.courseId, title: {} });
  const exercises = [true, false, false].map((isTest) => testQuestion({ isTest }));
  const room = await withLesson(first, { exercises });

  await ask(room, 'Why?', { lessonRevisionId: room.revisionId, exerciseId: exercises[2].id });

  const { messages } = await room.teacher.api.messages.classThread(addressOf(room));
  expect(messages[0].tag).toEqual({
    type: 'lesson',
    id: room.lessonId,
    number: 2,
    title: room.draft.title,
    exercise: { id: exercises[2].id, number: 2 },
  });
  const elsewhere = ask(await world.newClassroom(), 'And?', { lessonRevisionId: room.revisionId });
  expect(await refusedWith(elsewhere)).toBe('NOT_FOUND');
});

test('a question is tagged with a homework only if it was set to that student', async () => {
  const classroom = await world.newClassroom();
  const classmate = await withClassmate(classroom);
  const recipients = [{ classId: classroom.classId, studentIds: [classroom.student.id] }];
  const room = await withHomework(classroom, {}, recipients);
  const { id, revisionId, title, exercises } = await openHomework(room);
  const about = { homeworkRevisionId: revisionId, exerciseId: exercises[0].id };

  await ask(room, 'Why?', about);

  const exercise = { id: exercises[0].id, number: 1 };
  const [{ tag }] = (await threadOf(room)).messages;
  expect(tag).toEqual({ type: 'homework', id, number: null, title, exercise });
  expect(await refusedWith(ask(classmate, 'And me?', about))).toBe('NOT_FOUND');
});

test('a thread is private, and an announcement is stored once and shown in each', async () => {
  const room = await world.newClassroom();
  const other = await withClassmate(room);
  await ask(room, 'Mine');
  await announce(room, 'For all');
  await reply(room, 'Yours');

  expect(await bodiesOf(room)).toEqual(['Yours', 'For all', 'Mine']);
  expect(await bodiesOf(other)).toEqual(['For all']);
  const stored = world.db.selectFrom('message').where('classId', '=', room.classId).select('id');
  expect(await stored.execute()).toHaveLength(3);
});

test('a message that is sent twice is stored once, and an empty one never', async () => {
  const room = await world.newClassroom();
  const question = questionOf(room, 'Once');
  await Promise.all([1, 2].map(() => room.student.api.messages.askQuestion(question)));
  await reply(room, 'Once too', { id: await reply(room, 'Once too') });

  expect(await refusedWith(reply(room, ' '))).toBe('INVALID_INPUT');
  expect(await bodiesOf(room)).toEqual(['Once too', 'Once']);
});

test('each side counts what it has not read, and an old marker undoes nothing', async () => {
  const room = await world.newClassroom();
  const questions = [await ask(room, 'One'), await ask(room, 'Two')];
  const answers = [await reply(room, 'Yes'), await announce(room, 'News')];
  async function bothRead(index) {
    const address = addressOf(room);
    await room.teacher.api.messages.readQuestions({ ...address, messageId: questions[index] });
    await room.student.api.messages.readThread({ ...address, messageId: answers[index] });
    return unreadOf(room);
  }

  expect(await unreadOf(room)).toEqual({ student: 2, teacher: 2, threads: 1 });
  expect(await bothRead(0)).toEqual({ student: 1, teacher: 1, threads: 1 });
  expect(await bothRead(1)).toEqual({ student: 0, teacher: 0, threads: 0 });
  expect(await bothRead(0)).toEqual({ student: 0, teacher: 0, threads: 0 });
  expect(await unreadOf(await withClassmate(room))).toMatchObject({ student: 0 });
});

test('a student is told of a hundred unread messages at most, and a newcomer of new ones alone', async () => {
  const room = await world.newClassroom();
  await Promise.all(Array.from({ length: 105 }, () => announce(room, 'Old news')));
  await reply(room, 'Welcome back');
  const newcomer = await withClassmate(room);
  await announce(room, 'News');

  expect(await unreadOf(room)).toMatchObject({ student: 100 });
  expect(await unreadOf(newcomer)).toMatchObject({ student: 1 });
});

test('paging skips and repeats nothing while more messages arrive', async () => {
  const room = await world.newClassroom();
  const sent = await Promise.all(
    Array.from({ length: 70 }, (_, turn) => [ask, reply, announce][turn % 3](room, `${turn}`)),
  );

  const seen = [];
  for (let hasOlder = true; hasOlder; await reply(room, 'Meanwhile')) {
    const page = await threadOf(room, seen.at(-1));
    seen.push(...page.messages.map(({ id }) => id));
    hasOlder = page.hasOlder;
  }
  expect(seen.sort()).toEqual(sent.sort());
});

test('a voice reply plays for its student alone, and a spoken announcement for the class', async () => {
  const room = await world.newClassroom();
  const listeners = [room.student, (await withClassmate(room)).student];
  async function statusesAfter(send) {
    const voice = await upload(room.teacher, 'voiceNote', 'tones.mp3');
    await send(room, '', { voice });
    return Promise.all(listeners.map(async (each) => (await download(each, voice.mediaId)).status));
  }

  expect(await statusesAfter(reply)).toEqual([200, 404]);
  expect(await statusesAfter(announce)).toEqual([200, 200]);
});

test('each side hears of the other at once', async () => {
  const room = await world.newClassroom();
  const teacher = await listenAs(world, room.teacher);
  await ask(room, 'Hello');
  await teacher.hears({ topic: 'messages' });

  const student = await listenAs(world, room.student);
  await announce(room, 'Hello');
  await student.hears({ topic: 'messages' });
});

test('after a removal, only a question that was written beforehand is taken', async () => {
  const room = await world.newClassroom();
  await room.teacher.api.classes.removeStudent({ ...addressOf(room), removed: true });

  const queued = questionOf(room, 'An hour ago', { sentAt: 3_600_000 });
  expect(await room.student.api.messages.askQuestion(queued)).toEqual({ history: null });
  for (const send of [ask, reply]) expect(await refusedWith(send(room, 'Now'))).toBe('NOT_FOUND');
  expect((await room.teacher.api.messages.inbox({})).threads).toMatchObject([
    { student: { status: 'removed' }, latest: { body: 'An hour ago' } },
  ]);
});
