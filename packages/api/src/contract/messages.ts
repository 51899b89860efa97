import { audioSchema, filledText, flag, LIMITS, oneOf, record, text, uuid } from '@icc/domain';
import type { InferType } from 'yup';
import { count, languageSchema, nameSchema, rows, timestamp, titleSchema } from './fields';
import { done, route } from './route';
import { joinedClassSchema, memberSchema } from './shapes';
import { input, output } from './standard-schema';

/** What a question is about, numbered and titled as it was when the question arrived. */
const tagSchema = record({
  type: oneOf(['lesson', 'homework']),
  id: uuid(),
  /** A homework has none. */
  number: count().nullable(),
  title: titleSchema,
  exercise: record({ id: uuid(), number: count() }).nullable(),
});
export type MessageTag = InferType<typeof tagSchema>;

const content = { body: text(LIMITS.message), voice: audioSchema.nullable() };

const messageSchema = record({
  id: uuid(),
  /** A student writes questions, and a teacher the other two. */
  kind: oneOf(['question', 'reply', 'announcement']),
  ...content,
  tag: tagSchema.nullable(),
  /** Null once the teacher's account is gone. */
  teacherName: text(LIMITS.name).nullable(),
  sentAt: timestamp(),
});
export type Message = InferType<typeof messageSchema>;

/** Newest first. The next page is the one `before` the last message's id. */
const history = { messages: rows(messageSchema), hasOlder: flag() };
const historySchema = record(history);
export type History = InferType<typeof historySchema>;

const before = uuid().optional();
const thread = { classId: uuid(), studentId: uuid() };
const readUpTo = input({ ...thread, messageId: uuid() });

const OWN = '/students/{studentId}/classes/{classId}/messages';

const forStudents = {
  threads: route('GET', '/students/{studentId}/threads', "A student's thread in each class")
    .input(input({ studentId: uuid() }))
    .output(
      output({
        classes: rows(
          joinedClassSchema.shape({ latest: messageSchema.nullable(), unread: count() }),
        ),
      }),
    ),

  thread: route('GET', OWN, "A page of a student's own thread")
    .input(input({ ...thread, before }))
    .output(output(history)),

  /** It answers with the thread's newest page, or with null if the student has since left. */
  askQuestion: route('POST', OWN, "Write to the class's teachers")
    .input(
      input({
        ...thread,
        id: uuid(),
        body: filledText(LIMITS.message),
        lessonRevisionId: uuid().optional(),
        homeworkRevisionId: uuid().optional(),
        exerciseId: uuid().optional(),
        finishedAt: count(),
        sentAt: count(),
      }),
    )
    .output(output({ history: historySchema.nullable() })),

  readThread: route('PUT', `${OWN}/read`, 'Mark a thread as read up to a message')
    .input(readUpTo)
    .output(done),
};

const THEIRS = '/classes/{classId}/students/{studentId}/messages';
const ANNOUNCEMENTS = '/classes/{classId}/announcements';

const forTeachers = {
  inbox: route('GET', '/inbox', "A page of a teacher's threads, the latest first")
    .input(input({ classId: uuid().optional(), before }))
    .output(
      output({
        threads: rows(
          record({
            classId: uuid(),
            className: nameSchema,
            student: memberSchema,
            latest: messageSchema,
            unread: count(),
          }),
        ),
        hasOlder: flag(),
      }),
    ),

  /** With no student, it holds the announcements alone. */
  classThread: route('GET', '/classes/{classId}/messages', "A page of one student's thread")
    .input(input({ classId: uuid(), studentId: uuid().optional(), before }))
    .output(
      output({
        className: nameSchema,
        isArchived: flag(),
        courseLanguage: languageSchema,
        student: memberSchema.nullable(),
        ...history,
      }),
    ),

  readQuestions: route('PUT', `${THEIRS}/read`, "Mark questions as read by the class's teachers")
    .input(readUpTo)
    .output(done),

  sendReply: route('POST', THEIRS, 'Write or speak to one student')
    .input(input({ ...thread, id: uuid(), ...content }))
    .output(done),

  sendAnnouncement: route('POST', ANNOUNCEMENTS, 'Write or speak to a whole class')
    .input(input({ classId: uuid(), id: uuid(), ...content }))
    .output(done),
};

export const messages = { ...forStudents, ...forTeachers };
