import {
  CONCERNS,
  flag,
  LIMITS,
  oneOf,
  record,
  TAJWEED_RULES,
  text,
  uuid,
  type AttendanceMark,
  type BriefCell,
  type Exercise,
  type HomeworkCell,
  type ProgressCell,
} from '@icc/domain';
import { mixed, string, type InferType } from 'yup';
import {
  count,
  languageSchema,
  nameSchema,
  rows,
  timestamp,
  titleSchema,
  versionFields,
} from './fields';
import { done, route } from './route';
import { memberSchema, taughtClassSchema } from './shapes';
import { input, output } from './standard-schema';

const CLASS = '/classes/{classId}';
const classId = uuid();

const classAndLessons = {
  class: taughtClassSchema,
  lessons: rows(record({ id: uuid(), title: titleSchema, hasTest: flag() })),
};

const tableRowSchema = memberSchema.shape({
  /** One for each lesson, in the same order. */
  cells: mixed<BriefCell[]>().required(),
  concerns: rows(record({ kind: oneOf(CONCERNS), count: count() })),
});

export const remarkSchema = text(LIMITS.remark);

const hifzSummarySchema = record({
  ayat: count(),
  suras: count(),
  weakAyat: count(),
  /** The percentage memorised of each. */
  juz: rows(count()),
});
export type HifzSummary = InferType<typeof hifzSummarySchema>;

const studentRecordSchema = tableRowSchema.shape({
  cells: mixed<ProgressCell[]>().required(),
  language: languageSchema,
  joinedAt: timestamp(),
  /** One for each homework, and one for each session; null where it didn't concern them. */
  homework: mixed<HomeworkCell[]>().required(),
  attendance: mixed<(AttendanceMark | null)[]>().required(),
  hifz: hifzSummarySchema.nullable(),
  remark: record({ text: remarkSchema, version: uuid() }),
});
export type StudentRecord = InferType<typeof studentRecordSchema>;

const wrongAnswerSchema = record({
  partId: string().defined(),
  item: string().optional(),
  given: string().required(),
  expected: string().defined(),
  rule: oneOf(TAJWEED_RULES).optional(),
  students: count(),
  /** One answer that holds it, where it can be accepted for everyone. */
  example: record({ attemptId: uuid(), take: count() }).nullable(),
});
export type WrongAnswer = InferType<typeof wrongAnswerSchema>;

const questionResultSchema = record({
  exercise: mixed<Exercise & { revisionId: string }>().required(),
  /** False for a question that has since been changed or taken out. */
  isCurrent: flag(),
  tally: record({
    right: count(),
    partly: count(),
    wrong: count(),
    unanswered: count(),
    awaiting: count(),
  }),
  /** The commonest first. */
  wrongAnswers: rows(wrongAnswerSchema),
});
export type QuestionResult = InferType<typeof questionResultSchema>;

export const reports = {
  progressTable: route('GET', `${CLASS}/progress`, 'Every student in every lesson')
    .input(input({ classId }))
    .output(output({ ...classAndLessons, students: rows(tableRowSchema) })),

  classRecord: route('GET', `${CLASS}/record`, 'The whole term, of every student or of one')
    .input(input({ classId, studentId: uuid().optional() }))
    .output(
      output({
        ...classAndLessons,
        teachers: rows(nameSchema),
        /** Now, or when the class was archived. */
        asOf: timestamp(),
        homework: rows(record({ id: uuid(), title: titleSchema, dueAt: timestamp() })),
        sessions: rows(record({ id: uuid(), startsAt: timestamp() })),
        students: rows(studentRecordSchema),
      }),
    ),

  saveRemark: route('PUT', `${CLASS}/remarks/{studentId}`, "Save the remark on a student's report")
    .input(input({ classId, studentId: uuid(), text: remarkSchema, ...versionFields }))
    .output(done),

  lessonResults: route('GET', `${CLASS}/results/{lessonId}`, 'How the class did on each question')
    .input(input({ classId, lessonId: uuid(), language: languageSchema }))
    .output(output({ ...classAndLessons, questions: rows(questionResultSchema) })),
};
