import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { scriptedDrafter } from '../../../../../dev/stand-ins/models';
import {
  approve,
  draftFor,
  editDraft,
  pendingOf,
  readDraft,
  reasonFor,
} from '../../../test/assistant';
import { listOf } from '../../../test/homework';
import { listenAs } from '../../../test/sockets';
import { refusedWith, startWorld } from '../../../test/world';
import { sweepDrafts } from './drafts';

const world = await startWorld({ drafter: scriptedDrafter });

const HOMEWORK = 'Homework: recite al-Ikhlas, due Friday';
const MESSAGE = 'Tell them that class is off';

/** How much of each kind has reached the student. */
async function received({ student, studentId, classId }) {
  const { classes, courses, messages } = student.api;
  const notifications = world.db
    .selectFrom('notification')
    .where('classId', '=', classId)
    .selectAll();
  return {
    homework: (await listOf(student)).length,
    session: (await classes.home({ studentId })).classes[0].liveSessions.length,
    message: (await messages.thread({ studentId, classId })).messages.length,
    lesson: (await courses.lessonsByCourse({ studentId, classId })).lessons.length,
    notifications: (await notifications.execute()).length,
  };
}

const NOTHING = { homework: 0, session: 0, message: 0, lesson: 0, notifications: 0 };

test.each([
  { kind: 'homework', words: HOMEWORK, topic: 'homework', notifications: 1 },
  { kind: 'session', words: 'A live class tomorrow at 10:00', topic: 'live', notifications: 0 },
  { kind: 'message', words: MESSAGE, topic: 'messages', notifications: 1 },
  { kind: 'lesson', words: 'A lesson on al-Kawthar', topic: 'course', notifications: 0 },
])(
  'a pending $kind gives students no row, event or notification, and approval gives it once',
  async ({ kind, words, topic, notifications }) => {
    const room = await world.newClassroom();
    const { changes, hears } = await listenAs(world, room.student);
    const draft = await editDraft(room, await draftFor(room, words), {});

    // Events keep their order, so anything sent about the draft would come before this.
    world.services.bus.announce([room.studentId], { topic: 'profile' });
    await hears({ topic: 'profile' });
    expect(changes.filter((change) => !['classes', 'profile'].includes(change.topic))).toEqual([]);
    expect(await received(room)).toEqual(NOTHING);

    const results = await Promise.all([1, 2, 3].map(() => approve(room, draft)));
    expect(results).toEqual(Array(3).fill(await approve(room, draft)));
    await hears(expect.objectContaining({ topic }));
    expect(await received(room)).toEqual({ ...NOTHING, [kind]: 1, notifications });
    expect(await pendingOf(room)).toEqual([]);
  },
);

test('approval of a version that has since changed sends nothing', async () => {
  const room = await world.newClassroom();
  const seen = await draftFor(room, MESSAGE);
  await editDraft(room, seen, { body: 'Class is on' });

  expect(await refusedWith(approve(room, seen))).toBe('STALE_VERSION');
  expect(await received(room)).toEqual(NOTHING);
});

test('approval makes the same checks as doing it by hand, and a refusal leaves the draft pending', async () => {
  const room = await world.newClassroom();
  const colleague = await world.newColleague(room.teacher);
  const theirs = await colleague.api.classes.createClass({
    courseId: room.courseId,
    name: 'Sunday',
  });
  const refusalOf = async (words, changes) =>
    refusedWith(approve(room, await editDraft(room, await draftFor(room, words), changes)));

  expect(
    await refusalOf(HOMEWORK, { recipients: [{ classId: theirs.id, studentIds: null }] }),
  ).toBe('NOT_FOUND');
  expect(await refusalOf(HOMEWORK, { recipients: [] })).toBe('INVALID_INPUT');
  expect(await refusalOf('Homework with no due time', {})).toBe('NOT_PUBLISHABLE');
  expect(await refusalOf(MESSAGE, { classIds: [room.classId, theirs.id] })).toBe('NOT_FOUND');
  expect(await refusalOf('A live class', {})).toBe('INVALID_INPUT');
  expect(await refusalOf('A live class', { localStart: '2020-01-01T10:00' })).toBe('TIME_PASSED');

  expect(await received(room)).toEqual(NOTHING);
  expect(await pendingOf(room)).toHaveLength(6);
  expect((await room.teacher.api.homework.homeworkList({})).homework).toEqual([]);
});

test("a draft is its teacher's alone, and may name only their institute's files", async () => {
  const room = await world.newClassroom();
  const draft = await draftFor(room, HOMEWORK);
  const teacher = await world.newColleague(room.teacher);
  const homework = { ...draft.content.homework, voice: { mediaId: randomUUID(), durationMs: 1 } };

  expect(await pendingOf({ teacher })).toEqual([]);
  expect(await refusedWith(readDraft(teacher, draft.draftId))).toBe('NOT_FOUND');
  expect(await refusedWith(editDraft(room, draft, { homework }))).toBe('INVALID_INPUT');
});

test("a discarded draft can't be approved, but can be brought back until it is swept", async () => {
  const room = await world.newClassroom();
  const [kept, swept] = [await draftFor(room, MESSAGE), await draftFor(room, HOMEWORK)];
  const discard = ({ draftId }, discarded) =>
    room.teacher.api.assistant.discardDraft({ draftId, discarded });
  await Promise.all([discard(kept, true), discard(swept, true)]);
  expect(await refusedWith(approve(room, kept))).toBe('NOT_FOUND');

  const longAgo = { settledAt: new Date('2020-01-01') };
  await world.db
    .updateTable('assistantDraft')
    .set(longAgo)
    .where('id', '=', swept.draftId)
    .execute();
  await sweepDrafts.perform(world.services);

  await discard(kept, false);
  expect(await refusedWith(discard(swept, false))).toBe('NOT_FOUND');
  expect(await pendingOf(room)).toMatchObject([{ id: kept.draftId }]);
});

test('a server with no transcriber says so', async () => {
  const { api } = await world.newTeacher();
  expect((await api.assistant.assistant({})).transcriber).toBeNull();
  expect(await reasonFor(api.assistant.transcribe({ speech: 'AAAA', language: 'en' }))).toBe(
    'notSetUp',
  );
});
