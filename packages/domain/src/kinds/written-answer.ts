import { isFilled } from '../content/localised';
import { LIMITS } from '../limits';
import { record, text } from '../validation/fields';
import { defineKind } from './kind';

export const writtenAnswer = defineKind(
  {
    question: record({}),
    key: record({ modelAnswer: text(LIMITS.writtenAnswer) }),
    answer: record({ text: text(LIMITS.writtenAnswer) }),
  },
  {
    needsPrompt: true,
    blank: () => ({ question: {}, key: { modelAnswer: '' } }),
    problems: () => [],
    isComplete: (_question, answer) => isFilled(answer.text),
    mark: 'byTeacher',
    summarise: (_question, answer) => answer.text.trim().replace(/\s+/g, ' '),
  },
);
