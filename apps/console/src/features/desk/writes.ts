import type { Inputs } from '@icc/api';
import type { Item } from '@icc/outbox';

export interface Take {
  attemptId: string;
  take: number;
}

export const keyOf = ({ attemptId, take }: Take) => `${attemptId}:${take}`;

type Hearing = Omit<Inputs['hifz']['hearPortion'], 'id' | 'finishedAt' | 'sentAt'> & {
  studentName: string;
};

/** Each names its own attempt and files, so no delay can bring it to another student. */
export type Write =
  | { type: 'uploadVoice'; file: Blob }
  | ({ type: 'saveCorrection' } & Inputs['review']['saveCorrection'])
  | ({ type: 'grade'; studentName: string } & Omit<Inputs['review']['gradeAttempt'], 'id'>)
  | ({ type: 'hear' } & Hearing)
  | ({ type: 'undoHearing'; hearingId: string } & Omit<Hearing, 'ranges' | 'rating' | 'pins'>)
  | ({ type: 'undo'; studentName: string; feedbackId: string; basedOn: string | null } & Take);

export type PendingWrite = Item<Write>;

/** The marks and undos of one take that the server doesn't have yet, oldest first. */
export const pendingFor = (pending: readonly PendingWrite[], take: Take) =>
  pending.filter((write) => 'attemptId' in write).filter((write) => keyOf(write) === keyOf(take));
