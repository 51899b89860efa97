import type { InferContractRouterInputs, InferContractRouterOutputs } from '@orpc/contract';
import { accounts } from './accounts';
import { assistant } from './assistant';
import { classes } from './classes';
import { courses } from './courses';
import { family } from './family';
import { hifz } from './hifz';
import { homework } from './homework';
import { institute } from './institute';
import { live } from './live';
import { media } from './media';
import { messages } from './messages';
import { notifications } from './notifications';
import { progress } from './progress';
import { quran } from './quran';
import { staff } from './staff';
import { terms } from './terms';
import { review } from './review';
import { work } from './work';

export const contract = {
  accounts,
  family,
  institute,
  staff,
  courses,
  classes,
  terms,
  work,
  homework,
  review,
  hifz,
  progress,
  live,
  assistant,
  quran,
  media,
  messages,
  notifications,
};

export type Inputs = InferContractRouterInputs<typeof contract>;
export type Outputs = InferContractRouterOutputs<typeof contract>;

export type { CorrectedItem, CorrectionRow } from './corrections';
export type { Feedback, Marking } from './feedback';
export type { QueueEntry, ReviewItem } from './review';
export { DRAFT_KINDS, draftContentSchema } from './assistant';
export type { AssistantStage, DraftContent, DraftKind, Misquote, Omission } from './assistant';
export * from './fields';
export type { HifzMap, HifzStudent } from './hifz';
export type { BoardSource } from './live';
export * from './live-fields';
export type { DueHomework, HandIn, Recipient, TaughtHomework } from './homework';
export * from './shapes';
export { yupSchemaOf } from './standard-schema';
export {
  remarkSchema,
  type HifzSummary,
  type QuestionResult,
  type StudentRecord,
  type WrongAnswer,
} from './reports';
export type { History, Message, MessageTag } from './messages';
export { notificationSchema, type Notification, type NotificationKind } from './notifications';
