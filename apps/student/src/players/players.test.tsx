import { KINDS, newExercise, parseAnswer, vowellingFrom } from '@icc/domain';
import { screen, within } from '@testing-library/react-native';
import { practised, samples, tested } from '../../test/lessons';
import { play, renderWithMedia, tap, type } from '../../test/play';
import { AnswerView, Correction, correctionFor, isAnswered, markOnDevice } from '.';

const textsOf = (items) => items.map(({ text }) => text.ar);
const { question: choosing } = samples.multipleChoice.exercise;
const RECALLED = samples.memoryRecall.right.words;

async function fillIn({ fields }) {
  for (const [index, { text }] of fields.entries()) await type(`Blank ${index + 1}`, text);
}

/** How a student reaches each sample's right answer. Tracing and recording have their own tests. */
const MOVES = {
  multipleChoice: () => tap('radio', textsOf(choosing.choices)[0]),
  trueFalse: () => tap('radio', 'False', 'True'),
  fillBlanks: fillIn,
  tableCompletion: fillIn,
  matching: () => tap('button', /^Moon$/, /: Moon$/, /^Sun$/, /^Moon$/, /^Star$/),
  sorting: () =>
    tap('button', ...['Sun', 'Sun', 'Moon', 'Moon'].map((name) => `Put in ${name} letters`)),
  reordering: () => tap('button', ...textsOf(samples.reordering.exercise.question.tiles)),
  wordBuilding: () => tap('button', 'شـ', 'شـ', 'سـ', 'ـلا', 'م'),
  dictation: ({ fields }) => type('Your answer', fields[0].text),
  writtenAnswer: ({ text }) => type('Your answer', text),
  numeric: ({ text }) => type('Your answer (letters)', text),
  letterRecognition: () => tap('radio', 'ع'),
  findWord: () => tap('checkbox', /^ذ/, /^إ/, /^ذ/),
  vowelling: () => tap('checkbox', 'Fatha', 'Fatha', 'Fatha'),
  memoryRecall: () => tap('button', ...RECALLED),
  async tajweedSpotting() {
    await tap('button', /^مِن/);
    await tap('radio', 'Ikhfa');
    await tap('button', /^خ/);
    await tap('radio', 'Qalqala');
  },
};

test.each(Object.keys(MOVES))('%s takes its right answer through its controls', async (kind) => {
  const answer = await play(practised(kind));
  await MOVES[kind](samples[kind].right);

  expect(answer()).toEqual(samples[kind].right);
  expect(parseAnswer(kind, answer())).toMatchObject({ value: answer() });
  expect(isAnswered(practised(kind), answer())).toBe(true);
});

describe.each(KINDS)('%s', (kind) => {
  test('is drawn without its key, in a mirrored interface', async () => {
    await play(tested(kind), { language: 'ar' });
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(/\p{L}/u);
  });

  test('is drawn as a blank draft, under its standard instruction', async () => {
    await play({ ...newExercise(kind, 'draft', false), revisionId: 'draft' });
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(/^[A-Z].+[.?]$/);
  });
});

const MARKED_BY_PARTS = KINDS.filter((kind) => samples[kind].wrong && kind !== 'tracing');

test.each(MARKED_BY_PARTS)('%s names what was wrong, and shows the right answer', async (kind) => {
  const exercise = practised(kind);
  const marked = markOnDevice(exercise, samples[kind].wrong);
  const solution = correctionFor(exercise, marked);
  await renderWithMedia(
    <>
      <AnswerView exercise={exercise} answer={marked.answer} marks={marked.parts} />
      {solution && <Correction exercise={exercise} solution={solution} />}
    </>,
  );

  expect(screen.getAllByLabelText(/, Wrong$/)).not.toHaveLength(0);
  expect(
    within(screen.getAllByLabelText(/Right answer$/).at(-1)).getAllByText(/\S/),
  ).not.toHaveLength(0);
  expect(correctionFor(tested(kind), marked)).toBeNull();
});

test('a kind newer than the app asks for an update', async () => {
  await play({ ...practised('trueFalse'), kind: 'calligraphy' });
  expect(screen.getByText('Update the app to open this part.')).toBeOnTheScreen();
});

test('an ambiguous number is questioned, and is not yet an answer', async () => {
  const answer = await play(practised('numeric'));
  await type('Your answer (letters)', '1,250');

  expect(screen.getByText(/Write 1250 or 1\.250/)).toBeOnTheScreen();
  expect(isAnswered(practised('numeric'), answer())).toBe(false);
});

test('a blank is drawn the same, whatever its answer', async () => {
  await play(practised('fillBlanks'));
  const withKey = JSON.stringify(screen.toJSON());
  await play(tested('fillBlanks'));
  expect(JSON.stringify(screen.toJSON())).toBe(withKey);
});

test('memory recall corrects a step in practice, and keeps the first choice', async () => {
  const answer = await play(practised('memoryRecall'));
  await tap('button', RECALLED[2]);

  expect(screen.getByText(/^The word was/)).toHaveTextContent(RECALLED[0], { exact: false });
  expect(screen.queryByRole('button', { name: 'Take back the last word' })).toBeNull();
  expect(answer()).toEqual({ words: [RECALLED[2]] });
});

test('memory recall confirms no step in a test, and lets a word be taken back', async () => {
  const answer = await play(tested('memoryRecall'));
  await tap('button', RECALLED[2]);
  expect(screen.queryByText(/^(The word was|Yes)/)).toBeNull();

  await tap('button', 'Take back the last word');
  expect(answer()).toEqual({ words: [] });
});

test('a shadda waits for its vowel, and a long text is vowelled page by page', async () => {
  const answer = await play(practised('vowelling', vowellingFrom('رَبِّ '.repeat(20), 'endings')));
  await tap('checkbox', 'Shadda', 'Kasra');
  await tap('button', 'Later words');
  await tap('checkbox', 'Damma');

  const [first, later] = answer().letters;
  expect(first).toEqual({ id: '1', harakat: '\u0651\u0650' });
  expect(Number(later.id)).toBeGreaterThan(7);
});
