import { DRAFT_KINDS } from '@icc/api';
import { oneOf, record } from '@icc/domain';
import { array, number, string, type InferType, type ISchema } from 'yup';

// Flat, with every field required, as model servers need. Bounds on length would swell llama.cpp's
// grammar, so they are left to the content's own schemas.

const words = () => string().defined();
const whole = () => number().required().integer();
const many = <T>(item: ISchema<T>) => array(item).required();

export const briefSchema = record({
  type: oneOf([...DRAFT_KINDS, 'none']),
  course: whole(),
  lessons: many(whole()),
});

export const exerciseReply = record({
  kind: oneOf([
    'multipleChoice',
    'trueFalse',
    'fillBlanks',
    'tableCompletion',
    'findWord',
    'matching',
    'sorting',
    'reordering',
    'vowelling',
    'wordBuilding',
    'letterRecognition',
    'tracing',
    'numeric',
    'writtenAnswer',
    'recitation',
    'recitationByHeart',
    'memoryRecall',
    'keep',
  ]),
  keep: whole().nullable(),
  quran: words(),
  prompt: words(),
  text: words(),
  answers: many(words()),
  options: many(words()),
});
export type ExerciseReply = InferType<typeof exerciseReply>;

export const blockReply = record({
  kind: oneOf(['text', 'arabicText', 'quran', 'keep']),
  keep: whole().nullable(),
  quran: words(),
  text: words(),
  caption: words(),
});
export type BlockReply = InferType<typeof blockReply>;

export const classNumber = whole();
export const titled = record({ title: words() });
export const worded = record({ text: words() });
export const timed = record({ day: words(), daysLater: whole(), time: words() });
const lasting = record({ minutes: whole(), weeks: whole() });
export type TimeReply = InferType<typeof timed>;

const classes = many(classNumber);
const exercises = many(exerciseReply);

export const REPLIES = {
  homework: record({ ...titled.fields, ...worded.fields, classes, ...timed.fields, exercises }),
  session: record({ ...titled.fields, classes, ...timed.fields, ...lasting.fields }),
  message: record({ ...worded.fields, classes }),
  lesson: record({
    ...titled.fields,
    blocks: many(blockReply),
    practice: exercises,
    test: exercises,
  }),
};
