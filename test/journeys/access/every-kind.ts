import { randomUUID } from 'node:crypto';
import { KINDS } from '@icc/domain';
import { revisionContent } from '../../../apps/server/src/features/courses/revisions';
import { attemptOf, withLesson } from '../../../apps/server/test/lessons';
import { wrongAnswer } from '../../../dev/lessons/answers';
import { newDevice } from '../../../dev/people';
import { TEACHER } from '../../../dev/sample/people';

async function sampleTeacher(url) {
  const teacher = newDevice(url, 'console');
  await teacher.session.begin(await teacher.auth.signIn({ ...TEACHER, ...teacher.session.device }));
  return teacher;
}

/**
 * A class whose one lesson holds the sample's last exercise of each kind twice: as practice, which
 * its student has got wrong, and as a test, which they have yet to sit.
 */
export async function classWithEveryKind(site, { letterLessons, suraLessons }) {
  const written = [...letterLessons, ...suraLessons].flatMap(({ exercises }) => exercises);
  const ofEachKind = KINDS.map((kind) => {
    const exercise = written.findLast((each) => each.kind === kind);
    if (!exercise) throw new Error(`The sample institute has no ${kind} exercise.`);
    return exercise;
  });
  const copy = (isTest) => (exercise) => ({ ...exercise, id: randomUUID(), isTest });
  // The sample's own corrections show the kinds that are answered by voice.
  const practice = ofEachKind.filter(wrongAnswer).map(copy(false));
  const exercises = [...practice, ...ofEachKind.map(copy(true))];

  const teacher = await sampleTeacher(site.url);
  const course = { title: { en: 'Every kind' }, description: {}, language: 'en' };
  const { id: courseId } = await teacher.api.courses.createCourse(course);
  const { id: classId, code } = await teacher.api.classes.createClass({ courseId, name: 'Friday' });
  const student = await site.newStudent({ code });
  const room = await withLesson({ teacher, student, courseId, classId }, { exercises });

  const published = await revisionContent(site.db, room.revisionId);
  for (const exercise of published.exercises.filter(({ isTest }) => !isTest)) {
    await student.api.work.submitAttempt(attemptOf(room, exercise, wrongAnswer(exercise)));
  }

  return { student, practice, path: `/classes/${classId}/lessons/${room.lessonId}` };
}
