import { sql } from 'kysely';
import { joinedClasses, openHomework, taughtClasses } from '../../platform/access';
import { ownStudent, type Caller } from '../../platform/caller';
import { anyOf, exists } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { prepare, type Operand } from '../../platform/database/prepare';
import { namesRecording } from '../work/recordings';
import { isStillSent } from './voice-notes';

const THIS_FILE = sql.ref<string>('media.id');

const mediaAmong = (db: Database, ids: Operand<string[]>) =>
  db
    .selectFrom('media')
    .where('media.id', '=', anyOf(ids))
    .select(['media.id', 'fileKey', 'type', 'bytes', 'sha256'])
    .select(sql<boolean>`coalesce("convertingUntil" > now(), false)`.as('isConverting'));

/** An attempt that names someone else's recording shows the teacher nothing. */
const taughtAttemptsWithIt = (db: Database, teacherId: Operand) =>
  taughtClasses(db, teacherId)
    .innerJoin('attempt', 'attempt.classId', 'class.id')
    .where(namesRecording(THIS_FILE))
    .where('attempt.userId', '=', sql.ref<string>('media.studentId'));

/** A deleted lesson still counts for a student who worked on it, whose corrected work shows it. */
const publishedLessonsWithIt = (db: Database, studentId: Operand) =>
  joinedClasses(db, studentId)
    .innerJoin('lesson', 'lesson.courseId', 'course.id')
    .innerJoin('lessonMedia', 'lessonMedia.lessonId', 'lesson.id')
    .leftJoin('progress', (join) =>
      join.onRef('progress.lessonId', '=', 'lesson.id').on('progress.userId', '=', studentId),
    )
    .where('lessonMedia.mediaId', '=', THIS_FILE)
    .where('lessonMedia.isPublished', 'is', true)
    .where((eb) => eb('lesson.archivedAt', 'is', null).or('progress.userId', 'is not', null));

const publishedHomeworkWithIt = (db: Database, studentId: Operand) =>
  openHomework(db, studentId)
    .innerJoin('homeworkMedia', 'homeworkMedia.homeworkId', 'homework.id')
    .where('homeworkMedia.mediaId', '=', THIS_FILE)
    .where('homeworkMedia.isPublished', 'is', true);

const taughtClassesSentIt = (db: Database, teacherId: Operand) =>
  taughtClasses(db, teacherId)
    .innerJoin('voiceNoteRecipient as recipient', 'recipient.classId', 'class.id')
    .where('recipient.mediaId', '=', THIS_FILE);

/** A note to one student follows them to another class of the course, as their corrected work does. */
const joinedClassesSentIt = (db: Database, studentId: Operand) =>
  joinedClasses(db, studentId)
    .innerJoin('class as sentIn', 'sentIn.courseId', 'course.id')
    .innerJoin('voiceNoteRecipient as recipient', 'recipient.classId', 'sentIn.id')
    .where('recipient.mediaId', '=', THIS_FILE)
    .where(isStillSent)
    .where(sql<boolean>`coalesce(recipient."studentId" = ${studentId}, "sentIn".id = class.id)`);

/** The voice on a word to watch follows the record, to any class of the institute. */
const ownSlipsWithIt = (db: Database, studentId: Operand) =>
  joinedClasses(db, studentId)
    .innerJoin('hifzRecord', 'hifzRecord.instituteId', 'institute.id')
    .innerJoin('slip', 'slip.recordId', 'hifzRecord.id')
    .where('hifzRecord.userId', '=', studentId)
    .where('slip.voiceId', '=', THIS_FILE);

const readByTeacher = prepare<{ ids: string[]; id: string; instituteId: string }>()((db, arg) =>
  mediaAmong(db, arg('ids')).where((eb) =>
    eb.or([
      eb('media.instituteId', '=', arg('instituteId')).and('media.purpose', '!=', 'voiceNote'),
      eb('media.authorId', '=', arg('id')),
      exists(taughtAttemptsWithIt(db, arg('id'))),
      exists(taughtClassesSentIt(db, arg('id'))),
    ]),
  ),
);

const readByStudent = prepare<{ ids: string[]; id: string }>()((db, arg) =>
  mediaAmong(db, arg('ids')).where((eb) =>
    eb.or([
      eb('media.studentId', '=', arg('id')),
      exists(publishedLessonsWithIt(db, arg('id'))),
      exists(publishedHomeworkWithIt(db, arg('id'))),
      exists(joinedClassesSentIt(db, arg('id'))),
      exists(ownSlipsWithIt(db, arg('id'))),
      exists(joinedClasses(db, arg('id')).where('institute.logoId', '=', THIS_FILE)),
    ]),
  ),
);

export interface Reader {
  caller: Caller;
  studentId?: string;
}

/** Those of the files that this reader may have now. Links and fetches both ask here. */
export const readableMedia = (db: Database, { caller, studentId }: Reader, ids: string[]) =>
  caller.teacher
    ? readByTeacher(db, { ...caller.teacher, ids })
    : readByStudent(db, { id: ownStudent(caller, studentId), ids });
