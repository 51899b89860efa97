import writeExcelFile from 'write-excel-file/node';
import { openLesson } from '../../apps/server/test/lessons';
import { DESKTOP, expect, test } from '../support/fixtures';
import { button, openNewLesson, publish } from '../support/lesson-editor';

test('a vocabulary workbook is previewed, and becomes exercises that can be published', async ({
  site,
  newBrowser,
}) => {
  const room = await site.newClassroom();
  const desk = await newBrowser(DESKTOP);
  const dialog = desk.getByRole('dialog');
  const lessonId = await openNewLesson(desk, room);

  const sheet = [['Unit 3'], ['Meaning', 'Arabic'], ['book', 'كِتَاب'], ['pen', 'قَلَم'], ['window']];
  const buffer = await writeExcelFile(sheet).toBuffer();
  await button(desk, 'Import exercises').click();
  await dialog
    .locator('input[type=file]')
    .setInputFiles({ name: 'words.xlsx', mimeType: 'application/zip', buffer });

  await expect(dialog.getByText(/5.*It has no Arabic word/)).toBeVisible();
  await button(dialog, 'Add 5 exercises').click();
  await publish(desk);

  const { exercises } = await openLesson({ ...room, lessonId });
  expect(exercises.map(({ kind }) => kind)).toEqual([
    'matching',
    'multipleChoice',
    'multipleChoice',
    'fillBlanks',
    'fillBlanks',
  ]);
});
