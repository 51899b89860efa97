import {
  acceptedIn,
  DICTATION_FIELD,
  glyphText,
  localise,
  passageText,
  recitationSource,
  type Exercise,
  type Kind,
  type Localised,
  type Reader,
} from '@icc/domain';
import type { ContentOf } from './editor';

const listed = (items: { text: Localised }[], reader: Reader) =>
  items
    .map(({ text }) => localise(text, reader))
    .filter(Boolean)
    .join(' · ');

const gists: { [K in Kind]: (content: ContentOf<K>, reader: Reader) => string } = {
  multipleChoice: ({ question }, reader) => listed(question.choices, reader),
  trueFalse: () => '',
  fillBlanks: ({ question }) => question.pieces.map(({ text }) => text ?? '____').join(''),
  matching: ({ question }, reader) => listed(question.items, reader),
  reordering: ({ question, key }, reader) => key.sentence || listed(question.tiles, reader),
  sorting: ({ question }, reader) => listed(question.targets, reader),
  dictation: ({ key }) => acceptedIn(key, DICTATION_FIELD)[0] ?? '',
  writtenAnswer: () => '',
  letterRecognition: ({ key }) => glyphText(key),
  tableCompletion: ({ question }, reader) => listed(question.headers, reader),
  tracing: ({ question }) => glyphText(question),
  numeric: ({ question, key }, reader) => `${key.value ?? ''} ${localise(question.unit, reader)}`,
  findWord: ({ question }) => question.text,
  listenRepeat: ({ question }) => question.text,
  recitation(content) {
    const { passage, text } = recitationSource(content);
    return passage ? passageText(passage) : text;
  },
  vowelling: ({ key }) => key.text,
  tajweedSpotting: ({ question }) => question.text,
  wordBuilding: ({ key }) => key.word,
  memoryRecall: ({ key }) => key.text,
};

/** What tells an exercise from others of its kind, apart from its prompt. */
export const gistOf = <K extends Kind>(exercise: Exercise<K>, reader: Reader): string =>
  gists[exercise.kind](exercise, reader);
