import { randomUUID } from 'node:crypto';
import { fullCell } from '@icc/domain';
import { expect, test } from 'vitest';
import {
  draftOf,
  republish,
  RIGHT,
  sitTest,
  testQuestion,
  textBlock,
  withLesson,
  workOf,
  WRONG,
} from '../../../test/lessons';
import { startWorld } from '../../../test/world';

const world = await startWorld();

const newLesson = async (content) => withLesson(await world.newClassroom(), content);

const view = ({ student, classId, revisionId }, ...blocks) =>
  student.api.progress.viewBlocks({
    studentId: student.id,
    classId,
    lessonRevisionId: revisionId,
    blockIds: blocks.map(({ id }) => id),
  });

const standing = async ({ student }) =>
  (await student.api.progress.progressForUser({ studentId: student.id })).classes[0].lessons[0];

const rowsOf = async ({ teacher, classId }) =>
  (await teacher.api.progress.progressTable({ classId })).students.map((row) => ({
    ...row,
    cells: row.cells.map(fullCell),
  }));

test('a lesson is completed by viewing every block, from any device, and sitting its test', async () => {
  const [a, b, c] = [textBlock(), textBlock(), textBlock()];
  const room = await newLesson({ blocks: [a, b, c], exercises: [testQuestion()] });
  expect(await standing(room)).toMatchObject({ status: 'notStarted', percent: 0, score: null });

  await Promise.all([view(room, a), view(room, a, b, { id: randomUUID() })]);
  expect(await standing(room)).toMatchObject({ status: 'inProgress', percent: 67 });

  await sitTest(room, [RIGHT]);
  expect(await standing(room)).toMatchObject({ status: 'inProgress', score: { percent: 100 } });

  await view(room, c);
  expect(await standing(room)).toMatchObject({ status: 'completed', percent: 100 });
});

test('viewing every block completes only a lesson that has no test', async () => {
  const block = textBlock();
  const [plain, tested] = [
    await newLesson({ blocks: [block] }),
    await newLesson({ blocks: [block], exercises: [testQuestion()] }),
  ];
  await view(plain, block);
  await view(tested, block);

  expect((await standing(plain)).status).toBe('completed');
  expect((await standing(tested)).status).toBe('inProgress');
});

test('a lesson finished offline is completed, though the teacher has since added to it', async () => {
  const block = textBlock();
  const room = await newLesson({ blocks: [block] });
  await republish(
    room.teacher,
    room.lessonId,
    draftOf({ blocks: [block, textBlock()], exercises: [testQuestion()] }),
  );
  await view(room, block);
  expect(await standing(room)).toMatchObject({ status: 'completed', percent: 100 });
});

test('removing the one block that a student lacked completes their lesson', async () => {
  const block = textBlock();
  const room = await newLesson({ blocks: [block, textBlock()] });
  await view(room, block);
  await republish(room.teacher, room.lessonId, draftOf({ blocks: [block] }));
  expect((await rowsOf(room))[0].cells).toEqual([['completed', null, false]]);
});

test("the teacher sees every student's cells, and a student only their own", async () => {
  const room = await newLesson({ exercises: [testQuestion()] });
  await withLesson(room, { blocks: [textBlock()] });
  const classmate = {
    ...room,
    student: await world.newStudent({ code: room.code, displayName: 'Yusuf' }),
  };
  await sitTest(room, [RIGHT]);
  await sitTest(classmate, [WRONG]);

  expect(await rowsOf(room)).toMatchObject([
    { displayName: 'Maryam', cells: [['completed', 100, false], null] },
    { displayName: 'Yusuf', cells: [['completed', 0, false], null] },
  ]);
  expect((await standing(classmate)).score.percent).toBe(0);
});

test('progress and tries follow a move, while each class keeps its own answers', async () => {
  const before = await newLesson({
    exercises: [testQuestion()],
    test: { tries: 2, minutes: null },
  });
  const { student, studentId, courseId } = before;
  await sitTest(before, [WRONG]);
  await student.api.classes.leaveClass({ studentId, classId: before.classId });

  const teacher = await world.newColleague(before.teacher);
  const { id: classId, code } = await teacher.api.classes.createClass({ courseId, name: 'Sunday' });
  await student.api.classes.joinClass({ studentId, code });
  const after = { ...before, teacher, classId };
  expect(await workOf(after)).toMatchObject({
    triesLeft: 1,
    sittings: [{ score: { percent: 0 }, items: [] }],
  });

  await sitTest(after, [RIGHT]);
  expect((await rowsOf(after))[0].cells).toEqual([['completed', 100, false]]);
  expect(await rowsOf(before)).toMatchObject([
    { status: 'left', cells: [['completed', 0, false]] },
  ]);
  expect((await workOf(before)).sittings).toHaveLength(1);
});
