import type { Marking, Message, QueueEntry, ReviewItem } from '@icc/api';
import { mediaIdsIn, type Correction } from '@icc/domain';
import { createStore } from 'zustand';
import type { Services } from '../../platform';
import { openDelivery } from './delivery';
import { keptDrafts } from './kept-drafts';
import { keyOf, pendingFor, type Take } from './writes';

export type MessageDraft = Pick<Message, 'id' | 'body' | 'voice'>;

interface Given {
  entry: QueueEntry;
  marking: Marking;
  feedbackId: string;
  basedOn: string | null;
}

export const entryOf = (item: ReviewItem): QueueEntry => ({
  ...item,
  attemptId: item.attempt.id,
  take: item.attempt.take,
});

/** A teacher's marks and messages that are in hand or on their way, all kept in the browser. */
export function openDesk(services: Services, teacherId: string) {
  const { outbox, marked, uploaded } = openDelivery(services, teacherId);
  const given = createStore<Given[]>(() => []);
  const drafts = keptDrafts<Marking>(teacherId, 'markings');
  const messages = keptDrafts<MessageDraft>(teacherId, 'messages');
  /** Marks that have been given, and are not yet on the disk. */
  const storing = new Map<string, Promise<void>>();
  const ownFeedbackIds = new Set<string>();
  const voiceUrls = new Map<string, string>();

  const unsent = (take: Take) => pendingFor(outbox.items(), take);
  const setDraft = (take: Take, draft?: Marking) => void drafts.setState({ [keyOf(take)]: draft });

  /** The feedback that will stand once everything in the outbox has arrived. */
  function standingId(item: ReviewItem) {
    const last = unsent(entryOf(item)).findLast(({ status }) => status !== 'refused');
    if (!last) return item.attempt.feedback?.id ?? null;
    return last.type === 'grade' ? last.id : last.basedOn;
  }

  async function dropRefused(take: Take) {
    const refused = unsent(take).filter(({ status }) => status === 'refused');
    await Promise.all(refused.map(({ id }) => outbox.withdraw(id)));
  }

  async function storeMark(item: ReviewItem, marking: Marking) {
    const entry = entryOf(item);
    const { attemptId, take, studentName } = entry;
    const basedOn = standingId(item);
    const feedbackId = await outbox.add(
      { type: 'grade', attemptId, take, studentName, basedOn, marking },
      { after: [...mediaIdsIn(marking), ...unsent(entry).map(({ id }) => id)] },
    );
    ownFeedbackIds.add(feedbackId);
    await dropRefused(entry);
    given.setState((all) => [...all, { entry, marking, feedbackId, basedOn }], true);
    setDraft(entry, undefined);
  }

  return {
    outbox,
    storing,
    given,
    drafts,
    setDraft,
    messages,
    ownFeedbackIds,

    isMarked(take: Take) {
      if (storing.has(keyOf(take))) return true;
      const last = unsent(take).at(-1);
      return last ? last.type === 'grade' : marked.has(keyOf(take));
    },

    async keepVoice(file: Blob) {
      const mediaId = await outbox.add({ type: 'uploadVoice', file });
      voiceUrls.set(mediaId, URL.createObjectURL(file));
      return mediaId;
    },

    /** The server takes nothing that names a recording which it lacks. */
    voicesUploaded: (content: unknown) => Promise.all(mediaIdsIn(content).map(uploaded)),

    /** For a teacher whose account is deleted. */
    async forget() {
      drafts.persist.clearStorage();
      messages.persist.clearStorage();
      await Promise.all(outbox.items().map(({ id }) => outbox.withdraw(id)));
    },

    /** This browser's own copy, which plays before the server has one. */
    voiceUrl(mediaId: string) {
      const upload = outbox.items().find(({ id }) => id === mediaId);
      if (upload?.type === 'uploadVoice' && !voiceUrls.has(mediaId)) {
        voiceUrls.set(mediaId, URL.createObjectURL(upload.file));
      }
      return voiceUrls.get(mediaId);
    },

    saveCorrection: (correction: Correction) =>
      outbox.add({ type: 'saveCorrection', correction }, { after: mediaIdsIn(correction) }),

    /** The take leaves the queue at once, and returns to it with its draft if this rejects. */
    grade(item: ReviewItem, marking: Marking) {
      const key = keyOf(entryOf(item));
      const stored = storeMark(item, marking).finally(() => storing.delete(key));
      storing.set(key, stored);
      return stored;
    },

    /** Takes back the last mark, puts its words and pins back in hand, and gives its entry. */
    async undo() {
      // Otherwise a quick undo would take back the mark of the student before.
      await Promise.all(storing.values());
      const last = given.getState().at(-1);
      if (!last) return undefined;
      const { entry, marking, feedbackId, basedOn } = last;
      const { attemptId, take, studentName } = entry;
      await outbox.add(
        { type: 'undo', attemptId, take, studentName, feedbackId, basedOn },
        { after: unsent(entry).map(({ id }) => id) },
      );
      given.setState((all) => all.filter((each) => each !== last), true);
      setDraft(entry, marking);

      // A mark that is still waiting for its voice need never reach the student.
      const grade = unsent(entry).find(({ id }) => id === feedbackId);
      if (grade && grade.status !== 'sending') await outbox.withdraw(feedbackId);
      return entry;
    },
  };
}

export type Desk = ReturnType<typeof openDesk>;
