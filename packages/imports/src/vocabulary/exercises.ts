import { LIMITS, readsTheSame, shuffled, type Language, type Random } from '@icc/domain';
import { choosing, exerciseOf, filling, pairing, type Content } from '../contents';
import type { Report, Target } from '../report';
import type { Columns } from './columns';
import { entriesOf, type Entry } from './entries';

export const VOCABULARY_KINDS = ['matching', 'multipleChoice', 'fillBlanks'] as const;
export type VocabularyKind = (typeof VOCABULARY_KINDS)[number];

/** As many as fit a small phone without scrolling. */
const MOST_PAIRS = 5;
const DECOYS = 3;

const PROMPTS: Record<Language, Record<'meaningOf' | 'arabicFor', (text: string) => string>> = {
  en: {
    meaningOf: (word) => `What does ${word} mean?`,
    arabicFor: (meaning) => `Write the Arabic for “${meaning}”.`,
  },
  fr: {
    meaningOf: (word) => `Que signifie ${word} ?`,
    arabicFor: (meaning) => `Écris « ${meaning} » en arabe.`,
  },
  ar: {
    meaningOf: (word) => `ما معنى «${word}»؟`,
    arabicFor: (meaning) => `اكتب الكلمة التي معناها «${meaning}».`,
  },
  ur: {
    meaningOf: (word) => `«${word}» کا مطلب کیا ہے؟`,
    arabicFor: (meaning) => `عربی میں لکھیں: «${meaning}»`,
  },
};

interface Draft {
  line: number;
  prompt: string;
  content: Content;
}

const synonymsOf = (entry: Entry, entries: Entry[]) =>
  entries.filter(({ meaning }) => readsTheSame(meaning, entry.meaning));

const DRAFTERS: Record<
  VocabularyKind,
  (entries: Entry[], language: Language, random: Random) => Draft[]
> = {
  matching(entries, language) {
    // Groups of equal size, so that none is left with a single pair.
    const groups = Math.ceil(entries.length / MOST_PAIRS);
    const startOf = (group: number) => Math.round((group * entries.length) / groups);
    return Array.from({ length: groups }, (_, group) =>
      entries.slice(startOf(group), startOf(group + 1)),
    )
      .filter((pairs) => pairs.length > 1)
      .map((pairs) => ({
        line: pairs[0]?.line ?? 0,
        prompt: '',
        content: pairing(
          pairs.map(({ word, meaning }) => [word, meaning]),
          language,
        ),
      }));
  },

  multipleChoice(entries, language, random) {
    const distinct = entries.filter((entry) => synonymsOf(entry, entries)[0] === entry);
    return entries.flatMap(({ line, word, meaning }) => {
      // Another meaning of the same word would be a right answer marked wrong.
      const right = entries.filter((other) => readsTheSame(other.word, word));
      const wrong = distinct.filter((other) => synonymsOf(other, right).length === 0);
      const decoys = shuffled(wrong, random).slice(0, DECOYS);
      if (decoys.length === 0) return [];

      const options = [meaning, ...decoys.map((decoy) => decoy.meaning)].map((text, index) => ({
        text,
        isRight: index === 0,
      }));
      return {
        line,
        prompt: PROMPTS[language].meaningOf(word),
        content: choosing(shuffled(options, random), language),
      };
    });
  },

  fillBlanks: (entries, language) =>
    entries.map((entry) => {
      const words = new Set([entry, ...synonymsOf(entry, entries)].map(({ word }) => word));
      const content = filling([...words].slice(0, LIMITS.acceptedAnswers));
      return { line: entry.line, prompt: PROMPTS[language].arabicFor(entry.meaning), content };
    }),
};

export function readVocabulary(
  rows: string[][],
  {
    columns,
    kinds,
    random,
  }: { columns: Columns; kinds: readonly VocabularyKind[]; random: Random },
  target: Target,
): Report {
  const { entries, leftOut } = entriesOf(rows, columns);
  const surplus = entries.splice(LIMITS.exercisesPerLesson);
  return {
    made: kinds
      .flatMap((kind) => DRAFTERS[kind](entries, target.language, random))
      .map(({ line, prompt, content }) => ({
        line,
        notes: [],
        exercise: exerciseOf(content, prompt, target),
      })),
    leftOut: [
      ...leftOut,
      ...surplus.map(({ line, word }) => ({ line, text: word, reason: 'noRoom' as const })),
    ],
  };
}
