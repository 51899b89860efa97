import { randomUUID } from 'node:crypto';
import {
  draftKey,
  handIn,
  startSitting,
} from '../../../apps/student/src/features/work/sitting/sitting';
import { keepTake } from '../../../apps/student/src/offline/media/takes';
import { trueTime } from './phone';
import { rightAnswerTo } from './teacher';

// What a child does, by the same calls as the screens make.

/** The model learns of a write before it begins, and calls it saved only when a screen would. */
async function save({ family, phone, child }, expected, store, id = randomUUID()) {
  const write = { ...expected, phone, userId: child.id, notBefore: trueTime() };
  family.model.set(id, write);
  await store(id);
  write.isSaved = true;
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
});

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

function submitAttempt(scene, lesson, attempt) {
  const { exerciseRevisionId, answer } = attempt;
  const payload = { lessonId: lesson.id, exerciseRevisionId, answer, take: 1 };
  return queue(scene, 'submitAttempt', payload, { attempt });
}

export const WORK = {
  ask(scene) {
    const question = { body: `Is it ${scene.number}?` };
    return queue(scene, 'askQuestion', question, question);
  },

  read: inCopyOf(lessonRead, (scene, { id: lessonId, revisionId, blocks }) => {
    const blockId = blocks[scene.number % blocks.length].id;
    const payload = { lessonId, lessonRevisionId: revisionId, blockIds: [blockId] };
    return queue(scene, 'viewBlocks', payload, { blockId });
  }),

  practise: inCopyOf(lessonRead, (scene, lesson) =>
    submitAttempt(scene, lesson, marked(lesson.exercises[0], scene.value)),
  ),

  recite: inCopyOf(lessonRead, async (scene, lesson) => {
    const mediaId = await keepTake(scene.child, { extension: 'mp3' });
    await submitAttempt(scene, lesson, {
      exerciseRevisionId: lesson.exercises[1].revisionId,
      answer: { recording: { mediaId, durationMs: 3_000 } },
      status: 'awaitingReview',
      recordedBy: scene.child.id,
    });
  }),

  sitTest: inCopyOf(lessonRead, async (scene, lesson) => {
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

  doHomework: inCopyOf(homeworkRead, (scene, { id: homeworkId, revisionId, exercises }) => {
    const { earned, ...answer } = marked(exercises[0], scene.value);
    const payload = { homeworkId, homeworkRevisionId: revisionId, answers: [answer] };
    return queue(scene, 'submitHomework', payload, { attempt: { ...answer, earned } });
  }),
};
