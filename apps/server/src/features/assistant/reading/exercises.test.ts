import { passageText } from '@icc/domain';
import { expect, test } from 'vitest';
import { exercise } from '../../../../test/assistant';
import { passageOf } from '../../quran/text';
import { gistOf } from '../prompting/describe';
import { readExercise } from './exercises';
import { Unusable } from './salvage';

const read = async (kind, fields) =>
  (await readExercise(exercise(kind, { prompt: 'Which?', ...fields }), [], 'en'))[0];

test("a table's cells keep their columns, with or without bars at the ends", async () => {
  const text = 'بيت | [بيوت]\n\n| [قلم] | أقلام |';
  const { question, key } = await read('tableCompletion', { options: ['One', 'Many'], text });
  const cells = question.rows.flatMap((row) => row.cells);
  expect(cells.map((cell) => cell.text)).toEqual(['بيت', null, null, 'أقلام']);
  expect(key.fields).toEqual([
    { id: cells[1].id, accepted: ['بيوت'] },
    { id: cells[2].id, accepted: ['قلم'] },
  ]);
});

test('a word to find is told from one that differs only in its vowels', async () => {
  const { key } = await read('findWord', { text: 'كَتَبَ الوَلَدُ فِي كُتُبٍ.', answers: ['كُتُبٍ'] });
  expect(key.positions).toEqual([3]);
});

test('a word of the Quran is found in the verified text by its everyday spelling', async () => {
  expect(await read('findWord', { quran: '1:2', answers: ['العالمين'] })).toMatchObject({
    isQuran: true,
    question: { text: passageText(await passageOf(1, 2, 2)) },
    key: { positions: [3] },
  });
});

test.each(['3.5', '3,5', '٣٫٥'])('%s is three and a half', async (answer) => {
  expect((await read('numeric', { answers: [answer] })).key.value).toBe(3.5);
});

test('what a question asks about is kept, though the model put it in the wrong field', async () => {
  const { prompt } = await read('multipleChoice', {
    text: 'باب',
    answers: ['door'],
    options: ['pen'],
  });
  expect(prompt.text.en).toBe('Which?\nباب');
});

test.each([
  ['numeric', { answers: ['0x10'] }],
  ['findWord', { text: 'هذا بيت كبير', answers: ['بيت', 'قلم'] }],
  ['tableCompletion', { options: ['One', 'Many'], text: 'a | [b] | c' }],
  ['tableCompletion', { options: ['One', 'Many'], text: 'a | [b]s' }],
  ['letterRecognition', { text: 'b', answers: ['Ba'] }],
  ['letterRecognition', { text: 'ب', answers: ['ب'] }],
])('%s with %j goes back to the model', async (kind, fields) => {
  await expect(read(kind, fields)).rejects.toThrow(Unusable);
});

test.each([
  ['tracing', { text: 'ج' }, 'ج'],
  ['wordBuilding', { text: 'قلم' }, 'قلم'],
  ['multipleChoice', { answers: ['door'], options: ['pen'] }, 'door'],
])('a model that is asked for a change is told the answer to %s', async (kind, fields, answer) => {
  expect(gistOf(await read(kind, fields), 'en')).toContain(`answer: ${answer}`);
});
