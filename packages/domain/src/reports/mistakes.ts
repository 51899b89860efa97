import type { Exercise } from '../content/exercise';
import type { Reader } from '../content/localised';
import {
  acceptedIn,
  kinds,
  recallWords,
  ruleAt,
  targetOf,
  typedIn,
  vowellingWords,
  type AnswerOf,
  type Content,
  type FieldsAnswer,
  type FieldsKey,
  type KeyOf,
  type Kind,
  type PartMark,
  type QuestionOf,
} from '../kinds';
import { labelOf } from '../kinds/markers/items';
import { bareWords } from '../kinds/markers/words';
import type { TajweedRule } from '../letters';

/** One wrong thing in an answer, small enough that other students will have made it too. */
export interface Mistake {
  /** Empty where the answer is wrong as a whole. */
  partId: string;
  /** The item that was put in the wrong place. */
  item?: string;
  given: string;
  /** Empty where words can't show it. */
  expected: string;
  /** The rule that the student put on the given word. */
  rule?: TajweedRule;
}

type Finder<K extends Kind> = (
  content: Content<QuestionOf<K>, KeyOf<K>>,
  answer: AnswerOf<K>,
  wrongIds: string[],
  reader: Reader,
) => Mistake[];

const typedFields = ({ key }: { key: FieldsKey }, answer: FieldsAnswer, wrongIds: string[]) =>
  wrongIds.map((partId) => ({
    partId,
    given: typedIn(answer, partId).trim(),
    expected: acceptedIn(key, partId)[0] ?? '',
  }));

const linkedPairs: Finder<'matching' | 'sorting'> = ({ question, key }, answer, wrongIds, reader) =>
  wrongIds
    .filter((partId) => targetOf(answer, partId))
    .map((partId) => ({
      partId,
      item: labelOf(question.items, partId, reader),
      given: labelOf(question.targets, targetOf(answer, partId), reader),
      expected: labelOf(question.targets, targetOf(key, partId), reader),
    }));

const finders: { [K in Kind]?: Finder<K> } = {
  fillBlanks: typedFields,
  dictation: typedFields,
  tableCompletion: typedFields,
  matching: linkedPairs,
  sorting: linkedPairs,
  // One has only one way to be wrong, and the other is never wrong twice in the same way.
  trueFalse: () => [],
  tracing: () => [],
  memoryRecall: ({ key }, { words }, wrongIds) =>
    wrongIds.map((partId) => ({
      partId,
      given: words[Number(partId)] ?? '',
      expected: recallWords(key)[Number(partId)] ?? '',
    })),
  tajweedSpotting: ({ question }, answer, wrongIds) =>
    wrongIds.flatMap((partId) => {
      const rule = ruleAt(answer, Number(partId));
      const given = bareWords(question.text)[Number(partId)] ?? '';
      return rule ? { partId, given, expected: '', rule } : [];
    }),
  vowelling({ question, key }, answer, wrongIds) {
    const rightWords = vowellingWords({ ...question, text: key.text }, null);
    return vowellingWords(question, answer).flatMap(({ text, letters }, place) =>
      letters.some(({ id }) => wrongIds.includes(id))
        ? { partId: String(place), given: text, expected: rightWords[place]?.text ?? '' }
        : [],
    );
  },
};

/** What went wrong in an answer that the app marked. A part left empty is no mistake to learn from. */
export function mistakesIn<K extends Kind>(
  exercise: Exercise<K>,
  { answer, parts }: { answer: AnswerOf<K>; parts: readonly PartMark[] },
  reader: Reader,
): Mistake[] {
  const { solution, summarise } = kinds[exercise.kind];
  const wrongIds = parts.filter(({ verdict }) => verdict !== 'right').map(({ id }) => id);
  if (!solution || wrongIds.length === 0) return [];

  const inWords = (whole: AnswerOf<K>) => summarise(exercise.question, whole, reader);
  const found = finders[exercise.kind]?.(exercise, answer, wrongIds, reader) ?? [
    { partId: '', given: inWords(answer), expected: inWords(solution(exercise)) },
  ];
  return found.filter(({ given }) => given !== '');
}
