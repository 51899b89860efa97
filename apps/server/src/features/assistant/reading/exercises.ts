import { randomUUID } from 'node:crypto';
import {
  blanksFrom,
  choicesFrom,
  exerciseProblems,
  exerciseSchema,
  exercisesFromPassage,
  LIMITS,
  linksFrom,
  newExercise,
  recitationFrom,
  recitationsOfPassage,
  reorderingFrom,
  suggestDecoys,
  text as textSchema,
  toWesternDigits,
  vowellingFrom,
  wordBuildingFrom,
} from '@icc/domain';
import type { Cue, Exercise, Language } from '@icc/domain';
import { cited, withQuotations } from './references';
import type { ExerciseReply } from './replies';
import { numbered, Unusable, valid } from './salvage';

type Written = ExerciseReply & { kind: Exclude<ExerciseReply['kind'], 'keep'> };

const RECITED = ['recitation', 'recitationByHeart'];
const GENERATED = [...RECITED, 'memoryRecall', 'fillBlanks', 'reordering', 'vowelling'];

async function fromQuran({ kind, quran }: Written): Promise<Exercise[]> {
  const passage = await cited(quran);
  if (RECITED.includes(kind)) {
    return recitationsOfPassage(passage, { newId: randomUUID, hideText: kind !== 'recitation' });
  }
  const generated = exercisesFromPassage(passage, { newId: randomUUID, random: Math.random });
  const exercise = generated.find((made) => made.kind === kind);
  if (!exercise) throw new Unusable(`${quran} is too short for ${kind}`);
  return [exercise];
}

/** The question and the key, which `exerciseSchema` has yet to check. */
function contentOf({ kind, text, answers, options }: Written, cue: (text: string) => Cue) {
  const [answer = ''] = answers;
  switch (kind) {
    case 'multipleChoice': {
      // Models often list the right answer among the options too.
      const wrong = options.filter((option) => !answers.includes(option));
      return choicesFrom(answers.map(cue), wrong.map(cue));
    }
    case 'trueFalse':
      if (!/^(true|false)$/i.test(answer))
        throw new Unusable('answers must be ["true"] or ["false"]');
      return { question: {}, key: { value: /true/i.test(answer) } };
    case 'fillBlanks':
      return blanksFrom(text.split(/\[([^[\]]*)\]/));
    case 'matching':
    case 'sorting': {
      if (answers.length !== options.length) throw new Unusable('each option needs one answer');
      const optionsOf = (target: string) => options.filter((_option, at) => answers[at] === target);
      const targets = [...new Set(answers)];
      if (kind === 'matching' && targets.length < answers.length)
        throw new Unusable('answers must differ');
      return linksFrom(targets.map((target) => [cue(target), optionsOf(target).map(cue)]));
    }
    case 'reordering':
      return reorderingFrom(text);
    case 'vowelling':
      return vowellingFrom(text, 'all');
    case 'wordBuilding':
      return wordBuildingFrom({ word: text, decoys: suggestDecoys(text) });
    case 'tracing':
      return { question: { letter: text, form: 'isolated', model: [] }, key: {} };
    case 'numeric': {
      const value = answer ? Number(toWesternDigits(answer)) : null;
      return { question: { unit: {} }, key: { value, tolerance: 0 } };
    }
    case 'writtenAnswer':
      return { question: {}, key: { modelAnswer: answer } };
    case 'recitation':
    case 'recitationByHeart':
      return recitationFrom({ text, hideText: kind !== 'recitation' });
    case 'memoryRecall':
      throw new Unusable('it needs "quran"');
  }
}

async function fromWords(reply: Written, language: Language): Promise<Exercise> {
  const cue = (text: string): Cue => ({ text: text ? { [language]: text } : {} });
  const quoting = (texts: string[]) => Promise.all(texts.map(withQuotations));
  const quoted = {
    ...reply,
    text: valid(textSchema(LIMITS.prompt), await withQuotations(reply.text)),
    answers: await quoting(reply.answers),
    options: await quoting(reply.options),
  };

  const kind = reply.kind === 'recitationByHeart' ? 'recitation' : reply.kind;
  const exercise = valid(exerciseSchema, {
    ...newExercise(kind, randomUUID(), false),
    ...contentOf(quoted, cue),
    prompt: cue(await withQuotations(reply.prompt)),
    ...(JSON.stringify(reply).includes('{{') && { isQuran: true }),
  });
  const problems = exerciseProblems(exercise);
  if (problems.length > 0) throw new Unusable(`it has these problems: ${problems.join(', ')}`);
  return exercise;
}

/** One exercise, or several for a passage that takes more than one recording. */
export async function readExercise(reply: ExerciseReply, before: Exercise[], language: Language) {
  const { kind } = reply;
  if (kind === 'keep') return [numbered(before, reply.keep, 'exercise')];
  const isGenerated = reply.quran !== '' && GENERATED.includes(kind);
  return isGenerated
    ? fromQuran({ ...reply, kind })
    : [await fromWords({ ...reply, kind }, language)];
}
