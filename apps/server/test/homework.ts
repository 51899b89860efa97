import { randomUUID } from 'node:crypto';
import { inDays, setHomework, wholeClass } from '../../../dev/homework';
import { queued, RIGHT, testQuestion } from './lessons';

export { inDays, wholeClass } from '../../../dev/homework';

/** An exercise to which `RIGHT` is the right answer. */
export const question = (details = {}) => testQuestion({ isTest: false, ...details });

/** Publishes a homework to a classroom, and adds its id to it. */
export async function withHomework(room, content = {}, recipients = [wholeClass(room.classId)]) {
  const draft = { exercises: [question()], ...content };
  return { ...room, homeworkId: await setHomework(room.teacher, room.courseId, draft, recipients) };
}

export async function editHomework({ teacher, homeworkId }, changes, recipients) {
  const stored = await teacher.api.homework.homeworkDraft({ homeworkId });
  const [version, draft] = [randomUUID(), { ...stored.draft, ...changes }];
  await teacher.api.homework.saveHomeworkDraft({
    homeworkId,
    draft,
    version,
    basedOn: [stored.version],
  });
  await teacher.api.homework.publishHomework({
    homeworkId,
    version,
    recipients: recipients ?? stored.recipients,
  });
}

export const openHomework = ({ student, classId, homeworkId }) =>
  student.api.homework.homework({ studentId: student.id, classId, homeworkId });

export const listOf = async (student) =>
  (await student.api.homework.homeworkForUser({ studentId: student.id })).homework;

/** The input that hands in these answers, in order, to an opened homework. */
export const handInOf = (room, homework, answers) => ({
  ...queued(room),
  homeworkRevisionId: homework.revisionId,
  answers: answers.map((answer, index) => ({
    exerciseRevisionId: homework.exercises[index].revisionId,
    answer,
  })),
});

export async function handIn(room, answers, times = {}) {
  const input = { ...handInOf(room, await openHomework(room), answers), ...times };
  return (await room.student.api.homework.submitHomework(input)).submission;
}

export const handInsOf = async ({ teacher, student, homeworkId }) =>
  (await teacher.api.homework.studentHandIns({ homeworkId, studentId: student.id })).handIns;

/** For the access scene: a homework that the student has handed in. */
export async function homeworkScene(classroom) {
  const room = await withHomework(classroom);
  const { teacher, studentId, classId, courseId, homeworkId } = room;
  const { draft, version } = await teacher.api.homework.homeworkDraft({ homeworkId });
  const recipients = [{ classId, studentIds: [studentId] }];
  const { id } = await handIn(room, [RIGHT]);
  return {
    ids: [id],
    inputs: {
      homeworkList: {},
      createHomework: { courseId, draft },
      homeworkDraft: { homeworkId },
      saveHomeworkDraft: { homeworkId, draft, version: randomUUID(), basedOn: [version] },
      publishHomework: { homeworkId, version, recipients },
      moveDueTime: { homeworkId, dueAt: inDays(30) },
      archiveHomework: { homeworkId, archived: true },
      handIns: { homeworkId },
      studentHandIns: { homeworkId, studentId },
      remind: { homeworkId },
      homeworkForUser: { studentId },
      homework: { studentId, classId, homeworkId },
      submitHomework: handInOf(room, await openHomework(room), [RIGHT]),
    },
  };
}
