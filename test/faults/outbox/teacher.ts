import { editHomework, question, withHomework } from '../../../apps/server/test/homework';
import {
  republish,
  sampleExercise,
  testQuestion,
  textBlock,
  withLesson,
} from '../../../apps/server/test/lessons';

// Each question's prompt gives its answer away, and every republishing turns both round. So the
// model knows the right mark from what the child saw, and marking by any other revision shows.

const keyed = (value) => ({ prompt: { text: { en: String(value) } }, key: { value } });
export const rightAnswerTo = ({ prompt }) => prompt.text.en === 'true';

const turned = (exercises) =>
  exercises.map((each) =>
    each.kind === 'trueFalse' ? { ...each, ...keyed(!rightAnswerTo(each)) } : each,
  );

export async function newTeacher(room) {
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

  return {
    weeks,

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
