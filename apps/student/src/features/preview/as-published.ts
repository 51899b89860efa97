import { disguiseExercise, type Exercise, type PublishedExercise, type Random } from '@icc/domain';

const MODULUS = 2 ** 31 - 1;

/** The same numbers each time, so that choices don't jump about while the teacher types. */
function steadyRandom(): Random {
  let state = 20_240_229;
  return () => (state = (state * 48_271) % MODULUS) / MODULUS;
}

/** A draft as a student would get it, but with its key even in a test, for instant feedback. */
export const asPublished = (draft: Exercise): PublishedExercise => ({
  ...disguiseExercise(draft, steadyRandom()),
  // An edit to the question or key is a new revision, which clears the answer tried so far.
  revisionId: JSON.stringify([draft.id, draft.question, draft.key]),
});
