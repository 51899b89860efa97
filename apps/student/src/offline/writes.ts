import type { Inputs, MessageTag } from '@icc/api';
import type { Entry, Item } from '@icc/outbox';

/** The outbox supplies the id and the times. `lessonId` lets screens find their pending work. */
type LessonWork<Input> = Omit<Input, 'id' | 'studentId' | 'finishedAt' | 'sentAt'> & {
  lessonId: string;
};

type HomeworkWork<Input> = Omit<LessonWork<Input>, 'lessonId'> & {
  homeworkId: string;
  lessonId?: never;
};

type ReviewWork<Input> = Omit<LessonWork<Input>, 'lessonId'> & { lessonId?: never };

/** Everything that goes through the outbox. Stored entries outlive app updates, so only add. */
interface Payloads {
  submitAttempt: LessonWork<Inputs['work']['submitAttempt']>;
  submitTest: LessonWork<Inputs['work']['submitTest']>;
  submitHomework: HomeworkWork<Inputs['homework']['submitHomework']>;
  /** `blockIds` holds every block of the lesson viewed so far, and so gives its progress. */
  viewBlocks: LessonWork<Inputs['progress']['viewBlocks']>;
  /** `tag` is for showing the question while it waits. Asking is no work on the lesson. */
  askQuestion: Pick<
    Inputs['messages']['askQuestion'],
    'classId' | 'body' | 'lessonRevisionId' | 'homeworkRevisionId'
  > & {
    tag?: Omit<MessageTag, 'number'>;
    lessonId?: never;
  };
  submitPortion: ReviewWork<Inputs['hifz']['submitPortion']>;
  redoAttempt: ReviewWork<Inputs['review']['redoAttempt']>;
  seeFeedback: ReviewWork<{ classId: string; feedbackId: string }>;
  /** The file of a recorded answer. `workId` is the attempt or sitting that named it. */
  uploadTake: { classId: string; lessonId?: string; workId: string; mediaId: string };
}

export type WriteType = keyof Payloads;

export type Write<T extends WriteType = WriteType> = {
  [Type in T]: { type: Type; payload: Payloads[Type] };
}[T];

export type QueuedWrite<T extends WriteType = WriteType> = Entry<Write<T>>;
export type PendingWrite<T extends WriteType = WriteType> = Item<Write<T>>;
