import { availableParallelism } from 'node:os';
import {
  isAutoMarked,
  markAnswer,
  oncePer,
  type AnswerOf,
  type AutoMark,
  type Exercise,
} from '@icc/domain';
import { Piscina } from 'piscina';
import { inTurn } from '../../../platform/in-turn';

// Up to these sizes, even a mark that is made to be slow takes only some milliseconds.
const SHORT_ANSWER = 600;
const SHORT_EXERCISE = 2_000;

const threads = new Piscina<Parameters<typeof markAnswer>, AutoMark | null>({
  filename: new URL('./marking-worker.js', import.meta.url).href,
  name: 'mark',
  minThreads: 0,
  maxThreads: Math.min(4, Math.ceil(availableParallelism() / 2)),
  idleTimeout: 5 * 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 256 },
});
// A thread that dies between tasks is replaced, and must not end the process.
threads.on('error', () => undefined);

/** Its characters, with one for each number. */
function sizeOf(value: unknown): number {
  if (typeof value === 'string') return value.length;
  if (typeof value !== 'object' || value === null) return 1;
  const parts: unknown[] = Array.isArray(value) ? value : Object.values(value);
  return parts.reduce<number>((sum, part) => sum + sizeOf(part), 0);
}

const sizeOfExercise = oncePer(({ question, key }: Exercise) => sizeOf([question, key]));

const isLong = (exercise: Exercise, answer: AnswerOf) =>
  sizeOf(answer) > SHORT_ANSWER || sizeOfExercise(exercise) > SHORT_EXERCISE;

/**
 * `markAnswer`, without holding up other requests: a long answer is marked on another thread, and a
 * run of short ones gives way every few milliseconds. Await each mark before asking for the next.
 */
export async function markInTurn(exercise: Exercise, answer: AnswerOf | null) {
  if (answer && isAutoMarked(exercise.kind) && isLong(exercise, answer)) {
    return threads.run([exercise, answer]);
  }
  return inTurn(() => markAnswer(exercise, answer));
}
