import { HARAKAT, kinds, lookAlikes, recallWords, splitWords } from '@icc/domain';
import type { AnswerOf, Exercise, FieldsKey, Kind } from '@icc/domain';
import { readWords } from '../../packages/domain/src/arabic/read-words';
import { withoutHarakat } from '../../packages/domain/src/arabic/signs';
import { everydaySpelling } from '../../packages/domain/src/arabic/spelling/readings';

// What a student might send. Each takes an exercise as it was published, with its key.

type Answers = { [K in Kind]?: (exercise: Exercise<K>) => AnswerOf<K> };

const solutionOf = <K extends Kind>(exercise: Exercise<K>) =>
  kinds[exercise.kind].solution?.(exercise) ?? null;

/** Few students type the harakat, and fewer the spelling of a mushaf. */
const asTyped = (written: string) =>
  readWords(written)
    .map(({ text }) => withoutHarakat(everydaySpelling(text)))
    .join(' ');

const typed =
  (change: (text: string) => string) =>
  ({ key }: { key: FieldsKey }) => ({
    fields: key.fields.map(({ id, accepted: [right = ''] }) => ({
      id,
      text: change(asTyped(right)),
    })),
  });

const typedWell = typed((text) => text);
const misspelt = typed((text) =>
  text.replace(/[بت-ضعغفقمن]/, (letter) => lookAlikes(letter)[0] ?? ''),
);

const rotated = <T>(items: T[] = []) => [...items.slice(1), ...items.slice(0, 1)];

const otherThan = <T>(right: T[], all: T[]) =>
  all.filter((item) => !right.includes(item)).slice(0, 1);

const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

function mislinked({ question, key }: Exercise<'matching' | 'sorting'>) {
  const targets = idsOf(question.targets);
  const next = (id: string) => rotated(targets)[targets.indexOf(id)] ?? id;
  return { links: key.links.map((link) => ({ ...link, targetId: next(link.targetId) })) };
}

const [{ sign: FATHA }, { sign: KASRA }] = HARAKAT;

const RIGHT: Answers = {
  fillBlanks: typedWell,
  dictation: typedWell,
  tableCompletion: typedWell,
  writtenAnswer: ({ key }) => ({ text: key.modelAnswer }),
};

const WRONG: Answers = {
  multipleChoice: ({ question, key }) => ({
    choiceIds: otherThan(key.choiceIds, idsOf(question.choices)),
  }),
  letterRecognition: ({ question, key }) => ({
    choiceId: otherThan([key.choiceId], idsOf(question.choices)).join(),
  }),
  trueFalse: ({ key }) => ({ value: !key.value }),
  numeric: ({ key }) => ({ text: String(Number(key.value) + key.tolerance + 1) }),
  fillBlanks: misspelt,
  dictation: misspelt,
  tableCompletion: misspelt,
  matching: mislinked,
  sorting: mislinked,
  reordering: ({ key }) => ({ order: rotated(key.order) }),
  wordBuilding: (exercise) => ({ order: rotated(solutionOf(exercise)?.order) }),
  tracing: () => ({ strokes: [[40, 40, 280, 280]] }),
  findWord: ({ question, key }) => ({
    positions: otherThan(key.positions, [...splitWords(question.text).keys()]),
  }),
  tajweedSpotting: ({
    question: {
      text,
      rules: [rule = 'ghunna'],
    },
    key,
  }) => ({
    spots: otherThan(
      key.spots.map(({ position }) => position),
      [...splitWords(text).keys()].reverse(),
    ).map((position) => ({ position, rule })),
  }),
  vowelling: (exercise) => ({
    letters: (solutionOf(exercise)?.letters ?? []).map(({ id, harakat }) => ({
      id,
      harakat: harakat === FATHA ? KASRA : FATHA,
    })),
  }),
  memoryRecall: ({ question, key }) => ({
    words: recallWords(key).flatMap((word, step) =>
      otherThan([word], question.steps[step]?.options ?? []),
    ),
  }),
};

/** Earns every point, or goes to the teacher. Null for the kinds that are answered by voice. */
export const rightAnswer = <K extends Kind>(exercise: Exercise<K>): AnswerOf<K> | null =>
  RIGHT[exercise.kind]?.(exercise) ?? solutionOf(exercise);

/** Mistaken in every part. What a teacher marks has no wrong answer, and gets the right one. */
export const wrongAnswer = <K extends Kind>(exercise: Exercise<K>): AnswerOf<K> | null =>
  WRONG[exercise.kind]?.(exercise) ?? rightAnswer(exercise);
