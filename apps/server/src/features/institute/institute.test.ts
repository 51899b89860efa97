import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { textBlock, withLesson } from '../../../test/lessons';
import { correctionOf } from '../../../test/review';
import { refusedWith, startWorld } from '../../../test/world';

const world = await startWorld();

const brand = { primary: '#ffd400', secondary: '#123456', fontHeading: 'amiri', fontBody: 'cairo' };

const save = (teacher, stored, changes) =>
  teacher.api.institute.saveInstitute({
    ...stored,
    ...changes,
    version: randomUUID(),
    basedOn: [stored.version],
  });

test("a saved theme reaches the institute's students, and a stale save is refused", async () => {
  const { teacher, student, studentId } = await world.newClassroom();
  const stored = await teacher.api.institute.institute();
  await save(teacher, stored, { brand });

  expect(await refusedWith(save(teacher, stored, { name: 'Other' }))).toBe('STALE_VERSION');
  expect((await student.api.classes.home({ studentId })).classes[0].institute).toMatchObject({
    brand,
    name: 'Al-Noor',
  });
});

test("the workplace lists the running classes, the courses and the teacher's saved corrections", async () => {
  const { teacher, classId, courseId } = await world.newClassroom();
  const { classes, institute, review, terms } = teacher.api;
  const { id: sundayId } = await classes.createClass({ courseId, name: 'Sunday' });
  await terms.archiveClass({ classId, archived: true });
  const savedCorrections = [correctionOf(), correctionOf({ text: 'Lengthen the madd' })];
  for (const correction of savedCorrections) await review.saveCorrection({ correction });

  expect(await institute.workplace()).toMatchObject({
    institute: await institute.institute(),
    classes: [{ id: sundayId, studentCount: 0 }],
    courses: [{ id: courseId, classCount: 2 }],
    savedCorrections,
  });
});

test('the checklist follows what has been done', async () => {
  const stepsDone = async (teacher) =>
    Object.values((await teacher.api.institute.workplace()).checklist);
  expect(await stepsDone(await world.newTeacher())).not.toContain(true);

  const { teacher } = await withLesson(await world.newClassroom(), { blocks: [textBlock()] });
  await save(teacher, await teacher.api.institute.institute(), { brand });
  expect(await stepsDone(teacher)).not.toContain(false);
});
