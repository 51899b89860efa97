import { splitWords, toArabicDigits } from '../arabic';
import { exerciseProblems, newExercise, type Exercise } from '../content/exercise';
import type { Localised } from '../content/localised';
import { citationOf, type Passage } from '../content/passage';
import { memoryRecallFrom, recitationFrom, reorderingFrom, vowellingFrom } from '../kinds';
import type { Content, KeyOf, Kind, QuestionOf } from '../kinds';
import { shuffled, type Random } from '../random';
import { gapsIn } from './gaps';
import { passageText, phrasesOf, portionsOf, spreadOver } from './portions';

const MOST_PORTIONS = 3;
/** About a phone's screen, and all of al-Fatiha. */
const PORTION_WORDS = 32;
/** What a slow reader recites within one recording. */
const RECITATION_WORDS = 100;
const PHRASE_WORDS = { fewest: 4, most: 9 };

function titleOf(passage: Passage): Localised {
  const { suraName, from, to } = citationOf(passage);
  const ayat = from === to ? String(from) : `${from}–${to}`;
  const latin = `${suraName.latin} ${ayat}`;
  const arabic = `${suraName.arabic} ${toArabicDigits(ayat)}`;
  return { en: latin, fr: latin, ar: arabic, ur: arabic };
}

const drafting =
  (newId: () => string) =>
  <K extends Kind>(
    kind: K,
    portion: Passage,
    content: Content<QuestionOf<K>, KeyOf<K>>,
  ): Exercise<K> => ({
    ...newExercise(kind, newId(), false),
    ...content,
    prompt: { text: titleOf(portion) },
    isQuran: true,
  });

/** The whole passage, in as many recordings as it takes. */
export const recitationsOfPassage = (
  passage: Passage,
  { newId, hideText }: { newId: () => string; hideText: boolean },
): Exercise[] =>
  portionsOf(passage, RECITATION_WORDS).map((portion) =>
    drafting(newId)(
      'recitation',
      portion,
      recitationFrom({ passage: portion, text: '', hideText }),
    ),
  );

/** How far a phrase is from the length that suits tiles and vowelling. */
function misfitOf(phrase: { text: string }): number {
  const words = splitWords(phrase.text).length;
  return Math.max(PHRASE_WORDS.fewest - words, words - PHRASE_WORDS.most, 0);
}

/**
 * Practice drafts for the teacher to edit. A long passage is sampled at its start, middle and end.
 * A kind that the words can't support is left out, as reordering is for an aya of one word.
 */
export function exercisesFromPassage(
  passage: Passage,
  { newId, random }: { newId: () => string; random: Random },
): Exercise[] {
  const draft = drafting(newId);
  const portions = spreadOver(portionsOf(passage, PORTION_WORDS), MOST_PORTIONS);

  const written = portions.flatMap((portion): Exercise[] => {
    const text = passageText(portion);
    const phrases = shuffled(phrasesOf(portion), random).sort((a, b) => misfitOf(a) - misfitOf(b));
    const [toOrder = { text, aya: portion }, toVowel = toOrder] = phrases;
    const openingWords = splitWords(text).length > 1 ? 1 : 0;
    return [
      draft('fillBlanks', portion, gapsIn(text, random)),
      draft('reordering', toOrder.aya, reorderingFrom(toOrder.text, random)),
      draft('vowelling', toVowel.aya, vowellingFrom(toVowel.text, 'all')),
      draft('memoryRecall', portion, memoryRecallFrom({ text, openingWords }, random)),
    ];
  });
  const recitations = recitationsOfPassage(passage, { newId, hideText: false });
  const recited = spreadOver(recitations, MOST_PORTIONS);
  return [...written, ...recited].filter((exercise) => exerciseProblems(exercise).length === 0);
}
