import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { textBlock, withLesson } from '../../../test/lessons';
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

test('the checklist follows what has been done', async () => {
  const stepsDone = async (teacher) =>
    Object.values((await teacher.api.institute.institute()).checklist);
  expect(await stepsDone(await world.newTeacher())).not.toContain(true);

  const { teacher } = await withLesson(await world.newClassroom(), { blocks: [textBlock()] });
  await save(teacher, await teacher.api.institute.institute(), { brand });
  expect(await stepsDone(teacher)).not.toContain(false);
});
