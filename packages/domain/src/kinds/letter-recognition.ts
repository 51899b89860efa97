import type { InferType } from 'yup';
import { cueSchema, isEmptyCue, type Cue } from '../content/cue';
import { problemsWhere } from '../content/problems';
import { glyphText, LETTER_FORMS } from '../letters';
import { LIMITS } from '../limits';
import { newItemId, shuffled, type Random } from '../random';
import { itemId, list, oneOf, record, text } from '../validation/fields';
import { defineKind, type Content } from './kind';
import { markChoices } from './markers/choice';
import { findById } from './markers/items';
import { allOrNothing } from './markers/tally';

const schemas = {
  question: record({
    /** A sound, picture or name that calls for the letter. Null where a form is shown instead. */
    cue: cueSchema.nullable(),
    /** The joined form whose letter the student names. Empty where there is a cue. */
    shown: text(LIMITS.tile),
    choices: list(record({ id: itemId(), text: text(LIMITS.tile) }), LIMITS.choices),
  }),
  key: record({
    letter: text(2),
    form: oneOf(LETTER_FORMS),
    decoys: list(text(2), LIMITS.choices - 1),
    choiceId: itemId(),
  }),
  answer: record({ choiceId: itemId() }),
};

type Key = InferType<typeof schemas.key>;

/** With a cue, the choices are drawn in `form`. Without one, they stand alone and it is shown. */
export function letterRecognitionFrom(
  { letter, form, decoys, cue }: Omit<Key, 'choiceId'> & { cue: Cue | null },
  random: Random = Math.random,
): Content<InferType<typeof schemas.question>, Key> {
  const choiceOf = (offered: string) => ({
    id: newItemId(random),
    text: glyphText({ letter: offered, form: cue ? form : 'isolated' }),
  });
  const right = choiceOf(letter);
  const others = [...new Set(decoys)].filter((decoy) => decoy && decoy !== letter);
  return {
    question: {
      cue,
      shown: cue ? '' : glyphText({ letter, form }),
      choices: letter ? shuffled([right, ...others.map(choiceOf)], random) : [],
    },
    key: { letter, form, decoys: others, choiceId: right.id },
  };
}

export const letterRecognition = defineKind(schemas, {
  needsPrompt: false,
  blank: () =>
    letterRecognitionFrom({ letter: '', form: 'isolated', decoys: [], cue: { text: {} } }),

  problems: ({ question: { cue }, key: { letter, decoys } }) =>
    problemsWhere({
      noLetter: !letter,
      noCue: cue !== null && isEmptyCue(cue),
      tooFewChoices: letter !== '' && decoys.every((decoy) => !decoy || decoy === letter),
    }),

  disguise: ({ question: { cue }, key }, random) => letterRecognitionFrom({ ...key, cue }, random),
  isComplete: ({ choices }, { choiceId }) => findById(choices, choiceId) !== undefined,
  mark: ({ key }, { choiceId }) => allOrNothing(markChoices([key.choiceId], [choiceId])),
  solution: ({ key: { choiceId } }) => ({ choiceId }),
  summarise: ({ choices }, { choiceId }) => findById(choices, choiceId)?.text ?? '…',
});
