import type { ExerciseReply } from '../../../apps/server/src/features/assistant/reading/replies';

export const exercise = (
  kind: ExerciseReply['kind'],
  fields: Partial<ExerciseReply>,
): ExerciseReply => ({
  kind,
  keep: null,
  quran: '',
  prompt: '',
  text: '',
  answers: [],
  options: [],
  ...fields,
});

const QURAN_KINDS = ['fillBlanks', 'reordering', 'memoryRecall', 'vowelling'] as const;

export const questionsOnPassage = (quran: string) =>
  QURAN_KINDS.map((kind) => exercise(kind, { quran }));

function withLongestWordHidden(sentence: string) {
  const [longest = ''] = (sentence.match(/[\p{L}\p{M}]+/gu) ?? []).sort(
    (a, b) => b.length - a.length,
  );
  return exercise('fillBlanks', { text: sentence.replace(longest, '[$&]') });
}

/** Gaps in a lesson's own sentences, then exercises on the passages that it cites. */
export function questionsOnLesson(content: string): ExerciseReply[] {
  const sentences = [...content.matchAll(/^text: (.*)/gm)]
    .flatMap(([, prose = '']) => prose.split(/ \| |(?<=[.۔]) /))
    .filter((sentence) => /[.۔]$/.test(sentence) && sentence.split(' ').length > 3);
  const references = new Set(content.match(/(?<=\{\{)[^}]+/g));
  return [...sentences.map(withLongestWordHidden), ...[...references].flatMap(questionsOnPassage)];
}
