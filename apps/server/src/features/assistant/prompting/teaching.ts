import { localise, type Localised } from '@icc/domain';
import { sql } from 'kysely';
import { editableCourses, editableLessons, runningClasses } from '../../../platform/access';
import type { Teacher } from '../../../platform/caller';
import { anyOf } from '../../../platform/database/columns';
import type { Database } from '../../../platform/database/connect';
import { timeZoneOf } from '../../institute/time-zone';
import type { InView } from '../in-view';
import { gistOf } from './describe';

// All that a prompt takes from the database is read here, and none of it is about a student.

// A local model with a small context drops text without saying so.
const MOST_COURSES = 20;
const MOST_TITLES = 300;
const MOST_LESSONS = 4;
const CONTENT_CHARACTERS = 12_000;

/** The teacher's courses and classes. Whatever is in view comes first. */
export async function loadTeaching(db: Database, teacher: Teacher, inView: Partial<InView>) {
  const timeZone = await timeZoneOf(db, teacher);
  const classes = await runningClasses(db, teacher.id)
    .orderBy('class.name')
    .select(['class.id', 'class.name', 'class.courseId'])
    .execute();
  const courses = await editableCourses(db, teacher)
    .orderBy(sql`id is distinct from ${inView.courseId ?? null}`)
    .orderBy(sql`id = ${anyOf(classes.map(({ courseId }) => courseId))}`, 'desc')
    .orderBy('position')
    .limit(MOST_COURSES)
    .select(['id', 'title', 'language'])
    .execute();

  const courseIds = courses.map(({ id }) => id);
  const lessons = await editableLessons(db, teacher)
    .where('course.id', '=', anyOf(courseIds))
    .orderBy(sql`array_position(${courseIds}::uuid[], course.id)`)
    // "Lesson 3" is the third that students see.
    .orderBy(sql`lesson."revisionId" is null`)
    .orderBy('lesson.position')
    .limit(MOST_TITLES)
    .select(['lesson.id', 'lesson.courseId', 'lessonDraft.title'])
    .execute();

  return {
    now: new Date().toISOString(),
    timeZone,
    inView,
    classes,
    courses: courses.map(({ id, title, language }) => {
      const inWords = (versions: Localised) =>
        localise(versions, { language, courseLanguage: language });
      return {
        id,
        language,
        title: inWords(title),
        lessons: lessons
          .filter(({ courseId }) => courseId === id)
          .map((lesson) => ({ id: lesson.id, title: inWords(lesson.title) })),
      };
    }),
  };
}

export type Teaching = Awaited<ReturnType<typeof loadTeaching>>;

/** What a reply is read against. */
export interface Setting extends Teaching {
  course: Teaching['courses'][number];
}

/** The model knows things by small numbers, which it can't mistype as it might an id. */
const numberIn = (list: { id: string }[], id?: string) =>
  list.findIndex((item) => item.id === id) + 1 || undefined;

export const overviewOf = ({ now, timeZone, courses, classes, inView }: Teaching) => ({
  now: new Date(now).toLocaleString('en-GB', { timeZone, dateStyle: 'full', timeStyle: 'short' }),
  courses: courses.map(({ title, lessons }, index) => ({
    number: index + 1,
    title,
    lessons: lessons.map((lesson, place) => ({ number: place + 1, title: lesson.title })),
  })),
  classes: classes.map(({ name, courseId }, index) => ({
    number: index + 1,
    name,
    course: numberIn(courses, courseId),
  })),
  inView: {
    course: numberIn(courses, inView.courseId),
    class: numberIn(classes, inView.classId),
    lesson: numberIn(courses[0]?.lessons ?? [], inView.lessonId),
  },
});

/** A lesson's test is left out, or homework could give its answers away. */
export async function lessonContents(db: Database, course: Setting['course'], numbers: number[]) {
  const wanted = numbers
    .flatMap((number) => course.lessons[number - 1] ?? [])
    .slice(0, MOST_LESSONS);
  const rows = await db
    .selectFrom('lessonDraft')
    .where('lessonId', '=', anyOf(wanted.map(({ id }) => id)))
    .select(['lessonId', 'draft'])
    .execute();

  return rows.map(({ lessonId, draft: { blocks, exercises } }) => ({
    number: numberIn(course.lessons, lessonId),
    title: wanted.find(({ id }) => id === lessonId)?.title,
    content: [...blocks, ...exercises.filter(({ isTest }) => !isTest)]
      .map((item) => `${item.kind}: ${gistOf(item, course.language)}`)
      .join('\n')
      .slice(0, CONTENT_CHARACTERS / rows.length),
  }));
}
