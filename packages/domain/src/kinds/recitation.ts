import type { InferType } from 'yup';
import { isFilled } from '../content/localised';
import { audioSchema } from '../content/media';
import { citationOf, citationSchema, passageSchema } from '../content/passage';
import { problemsWhere } from '../content/problems';
import { LIMITS } from '../limits';
import { flag, list, record, text } from '../validation/fields';
import { defineKind, type Content } from './kind';
import { recording, takesOf } from './markers/recording';

/** What is recited: the passage if there is one, and otherwise the text. */
const recited = record({ passage: passageSchema.optional(), text: text(LIMITS.blockText) });

const question = recited.shape({
  audio: audioSchema.optional(),
  /** The words are then in the key, and the question has only the passage's citation. */
  hideText: flag(),
  citation: citationSchema.optional(),
  /** In place of all that, a memorised portion: the passages of each recording that it takes. */
  parts: list(list(passageSchema, LIMITS.passagesPerPart), LIMITS.recitationParts).optional(),
});

const answer = recording.answer.shape({
  /** The recordings of the parts after the first. */
  later: list(recording.take, LIMITS.recitationParts).optional(),
});

type Recitation = Content<InferType<typeof question>, InferType<typeof recited>>;
export type RecitationSource = Omit<InferType<typeof question>, 'citation' | 'parts'>;

export function recitationFrom({ audio, hideText, ...words }: RecitationSource): Recitation {
  const [shown, hidden] = hideText ? [{ text: '' }, words] : [words, { text: '' }];
  const citation = words.passage && citationOf(words.passage);
  return { question: { ...shown, audio, hideText, citation }, key: hidden };
}

/** What the teacher chose, wherever it is kept. Without a key, a hidden text stays hidden. */
export const recitationSource = (content: {
  question: Recitation['question'];
  key: Recitation['key'] | null;
}): RecitationSource => ({
  passage: content.question.passage ?? content.key?.passage,
  text: content.question.text || (content.key?.text ?? ''),
  audio: content.question.audio,
  hideText: content.question.hideText,
});

export const recitation = defineKind(
  { question, key: recited, answer },
  {
    ...recording.logic,
    isComplete: ({ parts }, given) => takesOf(given).length === (parts?.length ?? 1),
    isUnclearAlone: ({ hideText, citation, audio }) => hideText && !citation && !audio,
    blank: () => recitationFrom({ text: '', hideText: false }),

    problems(content) {
      const source = recitationSource(content);
      return problemsWhere({ noText: !source.passage && !isFilled(source.text) });
    },

    disguise: (content) => recitationFrom(recitationSource(content)),
  },
);
