import { randomUUID } from 'node:crypto';
import { MAX_REQUEST_BYTES, MAX_SPEECH_BASE64 } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { afterAll, expect, test } from 'vitest';
import { draftOf, openLesson, sittingOf, withLesson } from '../../apps/server/test/lessons';
import { addVowels, match } from '../../dev/lessons';
import { exercise } from '../../dev/lessons/exercise';
import { startProduction } from '../support/production';
import { routeNamed, routes, send } from './inputs/requests';

const site = await startProduction({ NODE_OPTIONS: '--max-old-space-size=200' });
afterAll(site.close);
const classroom = await site.newClassroom();

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

/** Words with many spellings each, all different, so that none is read from memory. */
function hardText(serial, length) {
  const stem = (number) => [...String(number)].map((digit) => 'بتثجحخسشصض'[digit]).join('');
  const words = times(length / 16, (at) => `يَـٰٓـَٔ${stem(serial * 1_000 + at)}ىٰؤُا۟`);
  return words.join(' ').slice(0, length);
}

function longestTable(keys, length) {
  const ids = times(LIMITS.fields, String);
  const { tableColumns: columns, tableRows } = LIMITS;
  const cellsOf = (row) => times(columns, (at) => ({ id: ids[row * columns + at], text: null }));
  const ending = (id, last) => `${hardText(Number(id), length - 2)} ${last}`;
  const table = exercise(
    'tableCompletion',
    { en: 'Complete the table.' },
    {
      question: {
        headers: times(columns, (at) => ({ id: `h${at}`, text: { en: 'Word' } })),
        rows: times(tableRows, (row) => ({ id: `r${row}`, cells: cellsOf(row) })),
      },
      key: {
        rules: { vowels: 'required', spelling: 'lenient' },
        fields: ids.map((id) => ({ id, accepted: times(keys, (key) => ending(id, key)) })),
      },
    },
  );
  const typed = (id) => `${ending(id, 'ن')} ${hardText(Number(id) + 500, LIMITS.shortAnswer)}`;
  const fields = ids.map((id) => ({ id, text: typed(id).slice(0, LIMITS.shortAnswer) }));
  return { exercises: [table], answerTo: () => ({ fields }) };
}

function longestMatchings(count) {
  const pairs = times(LIMITS.tiles, (at) => [hardText(at, 96), hardText(at + 100, 96)]);
  return {
    exercises: times(count, () => match({}, pairs)),
    answerTo({ question: { items, targets } }) {
      const idOf = (shown, text) => shown.find((item) => item.text.ar === text).id;
      const links = pairs.map(([item], at) => ({
        itemId: idOf(items, item),
        targetId: idOf(targets, pairs.at(at - 1)[1]),
      }));
      return { links };
    },
  };
}

/** The share of a request's time for which it kept another student waiting, at the worst. */
async function shareStalled(request) {
  const { student, studentId } = classroom;
  const answeredAt = [performance.now()];
  let isPending = true;
  const reply = request().finally(() => (isPending = false));
  while (isPending) {
    await student.api.classes.home({ studentId });
    answeredAt.push(performance.now());
  }
  const waits = answeredAt.slice(1).map((time, at) => time - answeredAt[at]);
  return { reply: await reply, share: Math.max(...waits) / (answeredAt.at(-1) - answeredAt[0]) };
}

test.each([
  ['the longest keys that a lesson can hold', longestTable(4, LIMITS.shortAnswer)],
  ['the most keys', longestTable(LIMITS.acceptedAnswers, 800)],
  ['the largest matchings', longestMatchings(20)],
])('others are served while the longest answers meet %s', async (_title, paper) => {
  const exercises = paper.exercises.map((written) => ({ ...written, isTest: true }));
  const room = await withLesson(classroom, { exercises });
  const lesson = await openLesson(room);
  const sitting = sittingOf(room, lesson, lesson.exercises.map(paper.answerTo));

  const { reply, share } = await shareStalled(() => room.student.api.work.submitTest(sitting));
  expect(reply.submission.score).toEqual({ percent: 0, isFinal: true });
  expect(share).toBeLessThan(0.5);
});

test('others are served while the lesson that is slowest to check is published', async () => {
  const { courses } = classroom.teacher.api;
  const { lessonId } = await withLesson(classroom, { exercises: [addVowels({}, 'كَتَبَ')] });
  const exercises = times(LIMITS.exercisesPerLesson, (at) =>
    addVowels({}, hardText(at, LIMITS.prompt)),
  );
  const basedOn = [(await courses.lessonDraft({ lessonId })).version];
  const saved = { lessonId, version: randomUUID() };
  await courses.saveLessonDraft({ ...saved, basedOn, draft: draftOf({ exercises }) });

  const { share } = await shareStalled(() => courses.publishLesson(saved));
  expect(share).toBeLessThan(0.5);
});

test('every route refuses a body past the limit', async () => {
  const token = await classroom.teacher.session.accessToken();
  for (const route of routes.filter(({ method }) => method !== 'GET')) {
    const limit = route.name === 'transcribe' ? MAX_SPEECH_BASE64 * 1.1 : MAX_REQUEST_BYTES;
    const input = { padding: 'a'.repeat(limit) };
    expect((await send(site.url, route, input, token)).status, route.name).toBe(413);
  }
});

test('twenty of the densest lessons, each wrong at its very end, are refused within the cap', async () => {
  const paragraph = { style: 'body', spans: times(LIMITS.spansPerParagraph, () => ({ text: '' })) };
  const block = (paragraphs) => ({ id: randomUUID(), kind: 'text', text: { en: paragraphs } });
  const blocks = [
    ...times(3, () => block(times(280, () => paragraph))),
    block([{ ...paragraph, style: 'blinking' }]),
  ];
  const version = randomUUID();
  const input = { lessonId: version, version, basedOn: [version], draft: draftOf({ blocks }) };
  const token = await classroom.teacher.session.accessToken();

  const refusals = times(20, () => send(site.url, routeNamed('saveLessonDraft'), input, token));
  for (const { text } of await Promise.all(refusals)) {
    expect(JSON.parse(text).data).toEqual({
      path: 'draft.blocks[3].text.en[0].style',
      rule: 'oneOf',
    });
  }
});
