import { portionsOf, withHifz } from '../../../apps/server/test/hifz';
import { editHomework, question, withHomework } from '../../../apps/server/test/homework';
import {
  republish,
  sampleExercise,
  testQuestion,
  textBlock,
  withLesson,
} from '../../../apps/server/test/lessons';
import { grade } from '../../../apps/server/test/review';

// Each question's prompt gives its answer away, and every republishing turns both round. So the
// model knows the right mark from what the child saw, and marking by any other revision shows.

const keyed = (value) => ({ prompt: { text: { en: String(value) } }, key: { value } });
export const rightAnswerTo = ({ prompt }) => prompt.text.en === 'true';

const turned = (exercises) =>
  exercises.map((each) =>
    each.kind === 'trueFalse' ? { ...each, ...keyed(!rightAnswerTo(each)) } : each,
  );

export async function newTeacher(room, children, db) {
  const { api } = room.teacher;
  /** Newest first. Each is a lesson and its homework; the last may be deleted. */
  const weeks = [];

  async function addWeek() {
    const { lessonId, draft } = await withLesson(room, {
      blocks: Array.from({ length: 20 }, () => textBlock()),
      exercises: [question(keyed(true)), sampleExercise('recitation'), testQuestion(keyed(true))],
    });
    const exercises = [question(keyed(true))];
    const { homeworkId } = await withHomework(room, { exercises });
    weeks.unshift({ lessonId, draft, homeworkId, exercises });
  }

  for (let week = 0; week < 3; week++) await addWeek();

  for (const student of children) await withHifz({ ...room, student });
  const [{ date, kind, ranges }] = await portionsOf(room);
  const handedBack = new Map();

  return {
    weeks,
    portion: { date, kind, parts: [ranges] },
    /** By child, the attempt that they were last asked to do again. */
    handedBack,

    async handBack(childId) {
      const newest = await db
        .selectFrom('attempt')
        .innerJoin('exerciseRevision', 'exerciseRevision.id', 'exerciseRevisionId')
        .where('userId', '=', childId)
        .where('status', 'in', ['autoMarked', 'awaitingReview'])
        .where('submissionId', 'is', null)
        .where('portionId', 'is', null)
        .orderBy('receivedAt', 'desc')
        .select(['attempt.id', 'take'])
        .executeTakeFirst();
      if (newest)
        handedBack.set(childId, await grade(room.teacher, newest, { isHandedBack: true }));
    },

    async republish(week) {
      if (week.isArchived) return;
      week.draft.exercises = turned(week.draft.exercises);
      week.exercises = turned(week.exercises);
      await republish(room.teacher, week.lessonId, week.draft);
      await editHomework({ ...room, ...week }, { exercises: week.exercises });
    },

    async archive() {
      await addWeek();
      const { lessonId, homeworkId } = Object.assign(weeks[2], { isArchived: true });
      await api.courses.archiveLesson({ lessonId, archived: true });
      await api.homework.archiveHomework({ homeworkId, archived: true });
    },
  };
}
