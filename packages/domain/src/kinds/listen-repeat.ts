import { audioSchema } from '../content/media';
import { problemsWhere } from '../content/problems';
import { LIMITS } from '../limits';
import { record, text } from '../validation/fields';
import { defineKind } from './kind';
import { recording } from './markers/recording';

export const listenRepeat = defineKind(
  {
    question: record({ audio: audioSchema.optional(), text: text(LIMITS.prompt) }),
    key: record({}),
    answer: recording.answer,
  },
  {
    ...recording.logic,
    blank: () => ({ question: { text: '' }, key: {} }),
    problems: ({ question }) => problemsWhere({ noAudio: !question.audio }),
  },
);
