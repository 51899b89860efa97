import { randomUUID } from 'node:crypto';
import {
  draftKey,
  handIn,
  startSitting,
} from '../../../apps/student/src/features/work/sitting/sitting';
import { keepTake } from '../../../apps/student/src/offline/media/takes';
import { count, trueTime } from './phone';
import { rightAnswerTo } from './teacher';

// What a child does, by the same calls as the screens make.

/** The model learns of a write before it begins, and calls it saved only when a screen would. */
async function save({ name, family, child }, expected, store, id = randomUUID()) {
  const write = { ...expected, userId: child.id, notBefore: trueTime() };
  family.model.set(id, write);
  await store(id);
  write.isSaved = true;
  count(name);
}

const queue = (scene, type, payload, expected) =>
  save(scene, expected, (id) =>
    scene.child.outbox.add(
      { type, payload: { classId: scene.family.classId, ...payload } },
      { id },
    ),
  );

const marked = (exercise, value) => ({
  exerciseRevisionId: exercise.revisionId,
  answer: { value },
  earned: Number(value === rightAnswerTo(exercise)),
  status: 'autoMarked',
});

async function recorded({ child }) {
  const mediaId = await keepTake(child, { extension: 'mp3' });
  return { answer: { recording: { mediaId, durationMs: 3_000 } }, status: 'awaitingReview' };
}

const attemptAt = async (exercise, scene) =>
  exercise.kind === 'recitation'
    ? { exerciseRevisionId: exercise.revisionId, ...(await recorded(scene)) }
    : marked(exercise, scene.value);

/** A screen shows the device's copy, however old, and sometimes gets a newer one meanwhile. */
const inCopyOf = (read, work) => async (scene) => {
  const { child, number } = scene;
  const copy = await child.cache.peek(read(scene).queryKey);
  if (!copy || number % 5 === 0) void child.cache.fetchAhead(read(scene));
  if (copy) await work(scene, copy);
};

const lessonRead = ({ child, family, week }) => child.reads.lesson(family.classId, week.lessonId);
const homeworkRead = ({ child, family, week }) =>
  child.reads.homework(family.classId, week.homeworkId);

const practise = (index) =>
  inCopyOf(lessonRead, async (scene, lesson) => {
    const exercise = lesson.exercises[index];
    const attempt = await attemptAt(exercise, scene);
    const { exerciseRevisionId, answer } = attempt;
    const payload = { lessonId: lesson.id, exerciseRevisionId, answer, take: 1 };
    await queue(scene, 'submitAttempt', payload, { attempt, exercise });
  });

/** The child's newest, which the other phone may have dealt with already. */
const onCorrection = (work) => async (scene) => {
  const correction = scene.family.teacher.handedBack.get(scene.child.id);
  if (correction) await work(scene, correction);
};

/** By the write that each leads to. */
export const WORK = {
  askQuestion(scene) {
    const question = { body: `Is it ${scene.number}?` };
    return queue(scene, 'askQuestion', question, question);
  },

  viewBlocks: inCopyOf(lessonRead, (scene, { id: lessonId, revisionId, blocks }) => {
    const blockId = blocks[scene.number % blocks.length].id;
    const payload = { lessonId, lessonRevisionId: revisionId, blockIds: [blockId] };
    return queue(scene, 'viewBlocks', payload, { seenId: blockId });
  }),

  submitAttempt: practise(0),
  uploadTake: practise(1),

  submitTest: inCopyOf(lessonRead, async (scene, lesson) => {
    const { child, value } = scene;
    await startSitting(child, lesson, randomUUID());
    const sitting = child.sittings.get(lesson.id);
    const [question] = sitting.exercises;
    if (!(await child.drafts.set(draftKey(sitting, question), { answer: { value } }))) return;
    await save(
      scene,
      { attempt: marked(question, value) },
      () => handIn(child, sitting),
      sitting.id,
    );
  }),

  submitHomework: inCopyOf(homeworkRead, (scene, { id: homeworkId, revisionId, exercises }) => {
    const attempt = marked(exercises[0], scene.value);
    const { earned, status, ...answer } = attempt;
    const payload = { homeworkId, homeworkRevisionId: revisionId, answers: [answer] };
    return queue(scene, 'submitHomework', payload, { attempt });
  }),

  async submitPortion(scene) {
    const attempt = await recorded(scene);
    const portion = { ...scene.family.teacher.portion, answer: attempt.answer };
    await queue(scene, 'submitPortion', portion, { attempt });
  },

  redoAttempt: onCorrection(async (scene, { id: attemptId, take }) => {
    const attempt = await attemptAt(scene.family.model.get(attemptId).exercise, scene);
    const payload = { attemptId, take: take + 1, answer: attempt.answer };
    await queue(scene, 'redoAttempt', payload, { attempt });
  }),

  seeFeedback: onCorrection((scene, { feedback }) =>
    queue(scene, 'seeFeedback', { feedbackId: feedback.id }, { seenId: feedback.id }),
  ),
};
