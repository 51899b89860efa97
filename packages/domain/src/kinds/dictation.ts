import { audioSchema } from '../content/media';
import { problemsWhere } from '../content/problems';
import { record } from '../validation/fields';
import { defineKind } from './kind';
import { DEFAULT_TEXT_RULES, textFields } from './markers/text-fields';

/** The id of a dictation's one typed field. */
export const DICTATION_FIELD = 'text';

export const dictation = defineKind(
  { question: record({ audio: audioSchema.optional() }), ...textFields.schemas },
  {
    ...textFields.logic(() => [DICTATION_FIELD]),
    needsPrompt: false,

    blank: () => ({
      question: {},
      key: { rules: DEFAULT_TEXT_RULES, fields: [{ id: DICTATION_FIELD, accepted: [''] }] },
    }),

    problems: ({ question, key }) =>
      problemsWhere({
        noAudio: !question.audio,
        emptyAnswer: textFields.lacksAnswer([DICTATION_FIELD], key),
      }),
  },
);
