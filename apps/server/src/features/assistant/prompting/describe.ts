import type { DraftContent } from '@icc/api';
import {
  citationOf,
  kinds,
  localise,
  passagesIn,
  type Block,
  type Exercise,
  type Kind,
  type Language,
} from '@icc/domain';
import { wallTimeOf } from '@icc/domain/wall-time';
import { textsIn } from '../quotes/texts';
import type { Setting } from './teaching';

const GIST_CHARACTERS = 600;

function rightAnswerOf<K extends Kind>(exercise: Exercise<K>, language: Language) {
  const { solution, summarise } = kinds[exercise.kind];
  if (!solution || exercise.isQuran) return [];
  const reader = { language, courseLanguage: language };
  return [`answer: ${summarise(exercise.question, solution(exercise), reader)}`];
}

/** What a block or an exercise says. The Quran appears by reference, as the model must cite it. */
export function gistOf(item: Block | Exercise, language: Language): string {
  const references = passagesIn(item)
    .map(citationOf)
    .map(({ sura, from, to }) => `{{${sura}:${from}-${to}}}`);
  const texts = textsIn('isQuran' in item && item.isQuran ? item.prompt : item, language);
  const answer = 'key' in item ? rightAnswerOf(item, language) : [];
  return [...references, ...texts, ...answer].join(' | ');
}

/** A draft as it stands, for the model to change. Of its recipients, only classes are told. */
export function describeDraft(content: DraftContent, { course, classes, timeZone }: Setting) {
  const { language } = course;
  const reader = { language, courseLanguage: language };
  const classNumbers = (ids: string[]) =>
    classes.flatMap(({ id }, index) => (ids.includes(id) ? index + 1 : []));
  const listed = (items: (Block | Exercise)[]) =>
    items.map((item, index) => ({
      keep: index + 1,
      kind: item.kind,
      isTest: 'isTest' in item && item.isTest ? true : undefined,
      gist: gistOf(item, language).slice(0, item.kind === 'text' ? undefined : GIST_CHARACTERS),
    }));

  switch (content.kind) {
    case 'homework': {
      const { title, instructions, exercises, dueAt } = content.homework;
      return {
        title: localise(title, reader),
        text: localise(instructions, reader),
        classes: classNumbers(content.recipients.map(({ classId }) => classId)),
        due: dueAt && wallTimeOf(dueAt, timeZone),
        exercises: listed(exercises),
      };
    }
    case 'lesson': {
      const { title, blocks, exercises } = content.lesson;
      return {
        title: localise(title, reader),
        blocks: listed(blocks),
        exercises: listed(exercises),
      };
    }
    case 'session': {
      const { title, classId, localStart, minutes, weeks } = content;
      return { title, classes: classNumbers([classId]), start: localStart, minutes, weeks };
    }
    case 'message':
      return { text: content.body, classes: classNumbers(content.classIds) };
  }
}
