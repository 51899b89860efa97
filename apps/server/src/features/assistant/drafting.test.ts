import { once } from 'node:events';
import { MAX_SPEECH_SAMPLES } from '@icc/api';
import { homeworkProblems, lessonProblems, passagesIn } from '@icc/domain';
import { beforeEach, expect, test, vi } from 'vitest';
import {
  createPuppet,
  draftFor,
  editDraft,
  exercise,
  followed,
  homeworkReply,
  pendingOf,
  readDraft,
  reasonFor,
} from '../../../test/assistant';
import { RIGHT, sitTest, testQuestion, withLesson } from '../../../test/lessons';
import { refusedWith, startWorld } from '../../../test/world';
import { prose } from '../../../../../dev/lessons';
import { passageOf } from '../quran/text';

const { drafter, prompts, willReply } = createPuppet();
const transcriber = { provider: { name: 'ears', host: null }, transcribe: vi.fn() };
const world = await startWorld({ drafter, transcriber });

beforeEach(() => willReply());

const statement = (prompt) => exercise('trueFalse', { prompt, answers: ['true'] });
const unanswerable = exercise('multipleChoice', { prompt: 'Which?', options: ['One', 'Two'] });
const kindsIn = (items) => items.map(({ kind }) => kind);

test('a sentence becomes homework for the classes named, with verified text, due on their Friday', async () => {
  const blocks = [prose({ en: 'The letter ba has one dot. The letter ta has two dots.' })];
  const room = await withLesson(await world.newClassroom(), { blocks });
  const { teacher, courseId } = room;
  const evening = await teacher.api.classes.createClass({ courseId, name: 'Saturday evening' });
  await teacher.api.classes.createClass({ courseId, name: 'Sunday' });

  const words =
    'Homework for both Saturday classes: recite al-Ikhlas and two questions on lesson 1, due Friday';
  const { content, stages, omissions, misquotes } = await draftFor(room, words);

  expect(stages).toEqual(['reading', 'writing', 'done']);
  expect(content.recipients.map(({ classId }) => classId)).toEqual([room.classId, evening.id]);
  expect(kindsIn(content.homework.exercises)).toEqual(['recitation', 'fillBlanks', 'fillBlanks']);
  expect(passagesIn(content)).toEqual([await passageOf(112, 1, 4)]);
  const inParis = { timeZone: 'Europe/Paris', weekday: 'long', hour: 'numeric', minute: 'numeric' };
  expect(new Date(content.homework.dueAt).toLocaleString('en-GB', inParis)).toMatch(
    /Friday.* 18:00/,
  );
  expect([homeworkProblems(content.homework), omissions, misquotes]).toEqual([[], [], []]);
  expect(await pendingOf(room)).toMatchObject([{ kind: 'homework', words }]);
});

test('every kind of block and exercise that the model may write can be published', async () => {
  const block = (kind, fields) => ({
    kind,
    keep: null,
    quran: '',
    text: '',
    caption: '',
    ...fields,
  });
  const practice = [
    exercise('multipleChoice', { prompt: 'Ba?', answers: ['ب'], options: ['ب', 'ت'] }),
    exercise('fillBlanks', { text: 'A [door] is bab.' }),
    exercise('matching', { options: ['باب', 'بيت'], answers: ['door', 'house'] }),
    exercise('sorting', { prompt: 'Sort', options: ['ب', 'ت', 'ن'], answers: ['1', '2', '1'] }),
    exercise('reordering', { text: 'هذا بيت كبير' }),
    exercise('vowelling', { text: 'كَتَبَ' }),
    exercise('wordBuilding', { prompt: 'Door', text: 'باب' }),
    exercise('letterRecognition', { text: 'ب', answers: ['Ba'] }),
    exercise('findWord', { prompt: 'Find the house', text: 'هذا بيت', answers: ['بيت'] }),
    exercise('tableCompletion', { options: ['One', 'Many'], text: 'بيت | [بيوت]' }),
    exercise('tracing', { text: 'ب' }),
    exercise('numeric', { prompt: 'Letters?', answers: ['٢٨'] }),
    exercise('writtenAnswer', { prompt: 'Explain {{112:2}}', answers: ['He needs nothing.'] }),
    exercise('recitation', { text: 'هذا بيت' }),
    exercise('recitationByHeart', { quran: '112:1-2' }),
    exercise('memoryRecall', { quran: '112' }),
  ];
  const blocks = [
    block('text', { text: '# One God\nWe say {{112:1}}.' }),
    block('arabicText', { text: 'بَابٌ', caption: 'A door' }),
    block('quran', { quran: '112' }),
  ];
  willReply({ title: 'Everything', blocks, practice, test: [statement('Ba has one dot.')] });
  const { content, omissions, misquotes } = await draftFor(await world.newClassroom(), 'A lesson');

  expect([omissions, misquotes, lessonProblems(content.lesson)]).toEqual([[], [], []]);
  expect(content.lesson.exercises.map(({ isTest }) => isTest)).toEqual([
    ...practice.map(() => false),
    true,
  ]);
  expect(JSON.stringify(content.lesson.blocks[0])).toContain(
    (await passageOf(112, 1, 1)).ayat[0].text,
  );
});

test('a long sura is recited whole, over several recordings', async () => {
  const { content } = await draftFor(await world.newClassroom(), 'Homework: recite al-Mulk');
  expect(content.homework.exercises.length).toBeGreaterThan(3);
  expect(passagesIn(content).flatMap(({ ayat }) => ayat)).toEqual(
    (await passageOf(67, 1, 30)).ayat,
  );
});

test("a prompt holds the teacher's own classes and lessons, and nothing of students or tests", async () => {
  const secret = testQuestion({ prompt: { text: { en: 'A test question' } } });
  const content = { blocks: [prose({ en: 'Ba has one dot.' })], exercises: [secret] };
  const room = await withLesson(await world.newClassroom(), content);
  const student = await world.newStudent({ code: room.code, displayName: 'Zubayda' });
  await sitTest({ ...room, student, studentId: student.id }, [RIGHT]);
  const colleague = await world.newColleague(room.teacher);
  await colleague.api.classes.createClass({ courseId: room.courseId, name: 'Dawn circle' });

  const draft = await draftFor(room, 'Homework on this', { lessonId: room.lessonId });
  const recipients = [{ classId: room.classId, studentIds: [student.id] }];
  const { draftId, version } = await editDraft(room, draft, { recipients });
  await followed(room.teacher.api.assistant.reviseDraft({ draftId, version, words: 'Due Monday' }));

  const sent = JSON.stringify(prompts);
  expect(
    ['Saturday', 'Ba has one dot.', 'Due Monday'].filter((text) => !sent.includes(text)),
  ).toEqual([]);
  const withheld = ['Zubayda', student.id, student.email, 'A test question', 'Dawn circle'];
  expect(withheld.filter((text) => sent.includes(text))).toEqual([]);
});

test.each(['Homework', 'A live class', 'A message', 'A lesson'])(
  'the schema for "%s" is closed, has no optional field, and is repeated in the prompt',
  async (words) => {
    await draftFor(await world.newClassroom(), words);
    expect(prompts).toHaveLength(2);
    for (const { turns, format } of prompts) {
      const json = JSON.stringify(format.schema, (_name, node) => {
        if (node?.type === 'object') {
          expect(node).toMatchObject({
            additionalProperties: false,
            required: Object.keys(node.properties),
          });
        }
        return node;
      });
      expect(json).not.toMatch(/\$ref|oneOf|maxLength/);
      expect(turns[0].content).toContain(json);
    }
  },
);

test('an invalid reply is sent back with its problems, and the mended one is used', async () => {
  willReply(
    homeworkReply({ exercises: [unanswerable] }),
    homeworkReply({ exercises: [statement('Yes?')] }),
  );
  const { content, stages, omissions } = await draftFor(await world.newClassroom(), 'Homework');

  expect(stages).toEqual(['reading', 'writing', 'mending', 'done']);
  expect(prompts.at(-1).turns.at(-1).content).toMatch(/exercises\[0].*noRightAnswer/);
  expect([kindsIn(content.homework.exercises), omissions]).toEqual([['trueFalse'], []]);
});

const flawed = homeworkReply({
  classes: [1, 9],
  day: '02-30',
  exercises: [unanswerable, statement('Yes?'), exercise('recitation', { quran: '112:1-9' }), null],
});

test.each([
  ['is no better', flawed],
  ['is worse', 'Sorry!'],
  ['never comes', { failure: 'timeout' }],
])(
  'when the second reply %s, the teacher gets the usable part and what was left out',
  async (_case, second) => {
    const room = await world.newClassroom();
    willReply(flawed, second);
    const { content, omissions } = await draftFor(room, 'Homework');

    expect(prompts).toHaveLength(3);
    expect(content).toMatchObject({
      recipients: [{ classId: room.classId }],
      homework: { dueAt: null, exercises: [{ kind: 'trueFalse' }] },
    });
    expect(omissions).toEqual([
      { part: 'classes', excerpt: '' },
      { part: 'time', excerpt: '02-30' },
      { part: 'exercise', excerpt: 'Which?' },
      { part: 'exercise', excerpt: '112:1-9' },
      { part: 'exercise', excerpt: '' },
    ]);
  },
);

test.each([
  ...['timeout', 'busy', 'refused', 'cutOff'].map((failure) => [
    failure,
    'Homework',
    [{ failure }],
  ]),
  ['malformed', 'Homework', ['{"title":', '{}']],
  ['notUnderstood', 'What is the weather like?', []],
])('the teacher is told "%s", and no draft is left', async (reason, words, replies) => {
  const room = await world.newClassroom();
  willReply(...replies);
  expect(await reasonFor(draftFor(room, words))).toBe(reason);
  expect(await pendingOf(room)).toEqual([]);
});

test('cancelling stops the model, and leaves no draft', async () => {
  const room = await world.newClassroom();
  const cancel = new AbortController();
  const stopped = new Promise((resolve) =>
    willReply(async (signal) => {
      cancel.abort();
      resolve(await once(signal, 'abort'));
      return { text: JSON.stringify(homeworkReply()) };
    }),
  );
  const request = room.teacher.api.assistant.createDraft(
    { words: 'Homework' },
    { signal: cancel.signal },
  );

  await expect(followed(request)).rejects.toThrow();
  await stopped;
  expect(await pendingOf(room)).toEqual([]);
});

test("a change keeps the teacher's own edits", async () => {
  const room = await world.newClassroom();
  const draft = await draftFor(room, 'Homework: recite al-Ikhlas, due Friday at 9:30');
  const { homework } = draft.content;
  const edits = {
    recipients: [{ classId: room.classId, studentIds: [room.studentId] }],
    homework: {
      ...homework,
      title: { ...homework.title, fr: 'La pureté' },
      exercises: [...homework.exercises, testQuestion({ isTest: false, points: 7 })],
    },
  };
  const { draftId, version } = await editDraft(room, draft, edits);

  const words = 'Add al-Falaq, and make it due Monday';
  await followed(room.teacher.api.assistant.reviseDraft({ draftId, version, words }));

  const { content } = await readDraft(room.teacher, draftId);
  const falaq = { question: { citation: { sura: 113 } } };
  expect(content).toMatchObject({
    recipients: edits.recipients,
    homework: { title: edits.homework.title, exercises: [...edits.homework.exercises, falaq] },
  });
  const due = new Date(content.homework.dueAt);
  expect([due.getUTCDay(), due.getUTCMinutes()]).toEqual([1, 30]);
});

test('a change never overwrites what was saved while the model wrote', async () => {
  const room = await world.newClassroom();
  const draft = await draftFor(room, 'Tell them that class is off');
  willReply(async () => {
    await editDraft(room, draft, { body: 'From another tab' });
    return { text: '{"text":"Shorter","classes":[]}' };
  });
  const { draftId, version } = draft;
  const change = followed(
    room.teacher.api.assistant.reviseDraft({ draftId, version, words: 'Less' }),
  );

  expect(await refusedWith(change)).toBe('STALE_VERSION');
  expect((await readDraft(room.teacher, draftId)).content.body).toBe('From another tab');
});

test('an aya that the model wrote itself is flagged, and the verified text can take its place', async () => {
  const room = await world.newClassroom();
  const written = 'قل هو الله واحد';
  willReply(
    homeworkReply({
      text: `Learn ${written}.`,
      exercises: [exercise('reordering', { text: written })],
    }),
  );
  const { draftId, version, misquotes } = await draftFor(room, 'Homework');
  const [{ text: verified }] = (await passageOf(112, 1, 1)).ayat;
  expect(misquotes).toMatchObject([{ written, verified, citation: { sura: 112, from: 1 } }]);

  await room.teacher.api.assistant.correctQuote({ draftId, version, written });

  const { content, ...corrected } = await readDraft(room.teacher, draftId);
  expect(corrected.misquotes).toEqual([]);
  expect(content.homework.instructions.en).toBe(`Learn ${verified}.`);
  expect(content.homework.exercises[0].question.tiles.map(({ text }) => text.ar).join(' ')).toBe(
    verified,
  );
});

test("a teacher's thirty-first request in an hour is refused, and a colleague's isn't", async () => {
  const room = await world.newClassroom();
  for (let asked = 0; asked < 30; asked++) await reasonFor(draftFor(room, 'Hello'));

  expect(await refusedWith(draftFor(room, 'A lesson'))).toBe('TOO_MANY_TRIES');
  const teacher = await world.newColleague(room.teacher);
  expect((await draftFor({ teacher }, 'A lesson')).content.kind).toBe('lesson');
});

test('the longest voice note is transcribed and stored nowhere, and silence is told as such', async () => {
  const { api } = await world.newTeacher();
  const hear = (bytes) =>
    followed(
      api.assistant.transcribe({ speech: Buffer.alloc(bytes).toString('base64'), language: 'fr' }),
    );
  transcriber.transcribe
    .mockResolvedValueOnce({ text: ' Un devoir\n pour vendredi' })
    .mockResolvedValueOnce({ text: ' [BLANK_AUDIO]\n' });

  expect((await hear(MAX_SPEECH_SAMPLES * 2)).transcript).toBe('Un devoir pour vendredi');
  const [{ samples, ...speech }] = transcriber.transcribe.mock.lastCall;
  expect([samples.length, speech]).toEqual([3_840_000, { sampleRate: 16_000, language: 'fr' }]);
  expect(await world.db.selectFrom('media').select('id').execute()).toEqual([]);
  expect(await reasonFor(hear(32_000))).toBe('nothingHeard');
  expect(await refusedWith(hear(MAX_SPEECH_SAMPLES * 2 + 6))).toBe('INVALID_INPUT');
});
