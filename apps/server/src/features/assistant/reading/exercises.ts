import { randomUUID } from 'node:crypto';
import {
  cueIn,
  exerciseProblems,
  exerciseSchema,
  exercisesFromPassage,
  LIMITS,
  newExercise,
  passageText,
  recitationsOfPassage,
  text as textSchema,
} from '@icc/domain';
import type { Exercise, Language } from '@icc/domain';
import { BUILDERS, type Written } from './questions';
import { cited, withQuotations } from './references';
import type { ExerciseReply } from './replies';
import { numbered, Unusable, valid } from './salvage';

const RECITED = ['recitation', 'recitationByHeart'];
const GENERATED = [...RECITED, 'memoryRecall', 'fillBlanks', 'reordering', 'vowelling'];
const PROMPT_ONLY = [
  'multipleChoice',
  'trueFalse',
  'numeric',
  'writtenAnswer',
  'matching',
  'sorting',
];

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

/** Asked "What does this word mean?", a model may put the word in a `text` that the kind lacks. */
function promptOf({ kind, prompt, text }: Written) {
  const hasStrayText = PROMPT_ONLY.includes(kind) && !prompt.includes(text.trim());
  return withQuotations(hasStrayText ? `${prompt}\n${text}` : prompt);
}

async function fromWords(reply: Written, language: Language): Promise<Exercise> {
  const cue = (text: string) => cueIn(language, text);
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
    ...BUILDERS[reply.kind](quoted, cue),
    prompt: cue(await promptOf(reply)),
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
  if (reply.quran && GENERATED.includes(kind)) return fromQuran({ ...reply, kind });
  if (reply.quran && kind === 'findWord') {
    const text = passageText(await cited(reply.quran));
    return [{ ...(await fromWords({ ...reply, kind, text }, language)), isQuran: true }];
  }
  return [await fromWords({ ...reply, kind }, language)];
}
