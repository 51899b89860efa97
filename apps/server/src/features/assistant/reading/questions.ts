import {
  ALPHABET,
  alternating,
  blanksFrom,
  choicesFrom,
  letterRecognitionFrom,
  linksFrom,
  lookAlikes,
  positionsOfWord,
  readNumber,
  recitationFrom,
  reorderingFrom,
  suggestDecoys,
  tableFrom,
  vowellingFrom,
  wordBuildingFrom,
  type Cue,
} from '@icc/domain';
import { tracingQuestion } from '@icc/domain/letter-shape';
import type { ExerciseReply } from './replies';
import { Unusable } from './salvage';

export type Written = ExerciseReply & { kind: Exclude<ExerciseReply['kind'], 'keep'> };

/** Gives the question and the key, which `exerciseSchema` has yet to check. */
type Builder = (reply: Written, cue: (text: string) => Cue) => object;

const GAP = /\[([^[\]]*)\]/;
const LETTER_DECOYS = 3;

const linking: Builder = ({ kind, answers, options }, cue) => {
  if (answers.length !== options.length) throw new Unusable('each option needs one answer');
  const targets = [...new Set(answers)];
  if (kind === 'matching' && targets.length < answers.length)
    throw new Unusable('answers must differ');
  const optionsOf = (target: string) => options.filter((_option, at) => answers[at] === target);
  return linksFrom(targets.map((target) => [cue(target), optionsOf(target).map(cue)]));
};

function cellsIn(row: string) {
  // Markdown's tables have a bar at each end too.
  const cells = row
    .trim()
    .replace(/^\||\|$/g, '')
    .split('|');
  return cells.map((cell) => {
    const [part = '', ...more] = alternating(cell.trim().split(GAP)).filter(Boolean);
    if (more.length > 0) throw new Unusable('a cell must be wholly shown or wholly missing');
    return part;
  });
}

export const BUILDERS: Record<Written['kind'], Builder> = {
  // Models often list the right answer among the options too.
  multipleChoice: ({ answers, options }, cue) =>
    choicesFrom(
      [...new Set([...answers, ...options])].map((text) => [cue(text), answers.includes(text)]),
    ),

  trueFalse({ answers: [answer = ''] }) {
    if (!/^(true|false)$/i.test(answer))
      throw new Unusable('answers must be ["true"] or ["false"]');
    return { question: {}, key: { value: /true/i.test(answer) } };
  },

  numeric({ answers: [answer = ''] }) {
    const read = readNumber(answer);
    if (read.status !== 'number') throw new Unusable('answers must hold a number such as 1234.5');
    return { question: { unit: {} }, key: { value: read.value.valueOf(), tolerance: 0 } };
  },

  tableCompletion({ text, options }, cue) {
    const rows = text.split(/\s*\n/).map(cellsIn);
    if (rows.some((cells) => cells.length !== options.length)) {
      throw new Unusable('each row needs one cell for each option');
    }
    const headers = options.map((header) => cue(header).text);
    return tableFrom(headers, rows);
  },

  findWord({ text, answers }) {
    const found = answers.map((word) => positionsOfWord(text, word));
    if (found.some(({ length }) => length === 0))
      throw new Unusable('each answer must be one word of the text');
    return { question: { text }, key: { positions: [...new Set(found.flat())] } };
  },

  letterRecognition({ text: letter, answers: [name = ''] }, cue) {
    if (!ALPHABET.includes(letter)) throw new Unusable('text must be one bare Arabic letter');
    if (name === letter) throw new Unusable("answers must hold the letter's name");
    const decoys = lookAlikes(letter).slice(0, LETTER_DECOYS);
    return letterRecognitionFrom({ letter, form: 'isolated', decoys, cue: cue(name) });
  },

  memoryRecall() {
    throw new Unusable('it needs "quran"');
  },

  matching: linking,
  sorting: linking,
  fillBlanks: ({ text }) => blanksFrom(alternating(text.split(GAP))),
  reordering: ({ text }) => reorderingFrom(text),
  vowelling: ({ text }) => vowellingFrom(text, 'all'),
  wordBuilding: ({ text }) => wordBuildingFrom({ word: text, decoys: suggestDecoys(text) }),
  tracing: ({ text }) => ({ question: tracingQuestion(text, 'isolated'), key: {} }),
  writtenAnswer: ({ answers: [modelAnswer = ''] }) => ({ question: {}, key: { modelAnswer } }),
  recitation: ({ text }) => recitationFrom({ text, hideText: false }),
  recitationByHeart: ({ text }) => recitationFrom({ text, hideText: true }),
};
