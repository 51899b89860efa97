import { randomUUID } from 'node:crypto';
import type { Localised } from '@icc/domain';
import { exercisesJson } from '../../apps/server/src/features/homework/columns';
import { revisionContent } from '../../apps/server/src/features/courses/revisions';
import type { Database } from '../../apps/server/src/platform/database/connect';
import { seededRandom } from '../../packages/domain/test/seeded-random';
import { inDays, setHomework, wholeClass } from '../homework';
import { rightAnswer, wrongAnswer } from '../lessons/answers';
import type { SignedIn } from '../people';
import type { OpenClass } from './open-institute';
import { STUDENT, type Student } from './people';

type Member = SignedIn & Student;

const INSTRUCTIONS = {
  en: 'Read the lesson aloud twice, to someone at home if you can. Then do these exercises by yourself.',
  fr: 'Lisez la leçon deux fois à voix haute, si possible à un proche. Faites ensuite ces exercices sans aide.',
  ar: 'اقرأ الدرس مرتين بصوت مسموع على أحد من أهلك، ثم حُلَّ هذه التمارين وحدك.',
};

const WEEKS: { title: Localised; days: number; isDoneBy: (member: Member) => boolean }[] = [
  {
    title: { en: 'Revise lesson 1', fr: 'Réviser la leçon 1', ar: 'مراجعة الدرس الأول' },
    days: -5,
    isDoneBy: ({ email, pace }) => email === STUDENT.email || pace > 0.3,
  },
  {
    title: { en: 'Revise lesson 2', fr: 'Réviser la leçon 2', ar: 'مراجعة الدرس الثاني' },
    days: 2,
    isDoneBy: ({ email, pace }) => email !== STUDENT.email && pace > 0.7,
  },
];

async function handIn(
  db: Database,
  homeworkId: string,
  classId: string,
  members: Member[],
  days: number,
) {
  const random = seededRandom(members.length);
  const { id: homeworkRevisionId, exercises } = await db
    .selectFrom('homeworkRevision')
    .where('homeworkId', '=', homeworkId)
    .select(['id', exercisesJson.as('exercises')])
    .executeTakeFirstOrThrow();

  for (const [place, { api, id: studentId, accuracy }] of members.entries()) {
    const answers = exercises.map((exercise) => ({
      exerciseRevisionId: exercise.revisionId,
      answer: random() < accuracy ? rightAnswer(exercise) : wrongAnswer(exercise),
    }));
    const daysLate = place % 4 === 3 ? 1 : -1;
    const times = { finishedAt: Date.parse(inDays(days + daysLate)), sentAt: Date.now() };
    const work = { id: randomUUID(), studentId, classId, homeworkRevisionId, answers };
    await api.homework.submitHomework({ ...work, ...times });
  }
}

/** Last week's homework and this week's, picked from the practice of the first two lessons. */
export async function giveHomework(db: Database, open: OpenClass, everyone: Member[]) {
  const { teacher, courseId, id: classId, revisionIds, students } = open;
  const members = everyone.filter(({ email }) => students.some((person) => person.email === email));

  for (const [week, { title, days, isDoneBy }] of WEEKS.entries()) {
    const lessonRevisionId = revisionIds[week];
    if (!lessonRevisionId) return;
    const { exercises } = await revisionContent(db, lessonRevisionId);
    const content = {
      title,
      instructions: INSTRUCTIONS,
      exercises: exercises.filter(({ isTest }) => !isTest).slice(0, 4),
      dueAt: `${inDays(days).slice(0, 10)}T17:00:00.000Z`,
    };
    const homeworkId = await setHomework(teacher, courseId, content, [wholeClass(classId)]);
    await handIn(db, homeworkId, classId, members.filter(isDoneBy), days);
  }
}
