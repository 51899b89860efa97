import { audioSchema, flag, LIMITS, list, pinSchema, record, text, uuid } from '@icc/domain';
import { number, string, type InferType } from 'yup';
import { timestamp } from './fields';

/** What a teacher gives for one take. */
export const markingSchema = record({
  /** In points. Null leaves the automatic mark standing, and goes with work handed back. */
  grade: number().defined().nullable().min(0).max(LIMITS.points),
  isHandedBack: flag(),
  text: text(LIMITS.feedbackText),
  voice: audioSchema.nullable(),
  pins: list(pinSchema, LIMITS.pins),
});
export type Marking = InferType<typeof markingSchema>;

export const feedbackSchema = markingSchema.shape({
  id: uuid(),
  /** Null once the teacher has deleted their account. */
  teacherName: string().defined().nullable(),
  createdAt: timestamp(),
  isSeen: flag(),
});
export type Feedback = InferType<typeof feedbackSchema>;
