import { failureOf, refusal, UnreachableError, type HifzStudent, type ReviewItem } from '@icc/api';
import { isSamePortion, type Rating } from '@icc/domain';
import { createOutbox, type Entry } from '@icc/outbox';
import { newId, type Services } from '../../platform';
import { outboxStorage } from './storage';
import { keyOf, type Write } from './writes';

/** One teacher's outbox. What arrives is in the console's copies before it leaves the outbox. */
export function openDelivery({ client, queries, queryClient }: Services, teacherId: string) {
  const { review, hifz } = client.api;
  /** Takes that the server has marked, though a copy of the queue may still list them. */
  const marked = new Set<string>();

  async function show(reply: { item: ReviewItem }) {
    const input = { attemptId: reply.item.attempt.id };
    const queryKey = queries.review.reviewItem.queryKey({ input });
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, reply);
  }

  async function showRating(
    write: Write & { type: 'hear' | 'undoHearing' },
    rating: Rating | null,
  ) {
    const queryKey = queries.hifz.hifzClass.queryKey({ input: { classId: write.classId } });
    const rated = (student: HifzStudent) => ({
      ...student,
      portions: student.portions.map((portion) =>
        student.id === write.studentId && isSamePortion(portion, write)
          ? { ...portion, rating }
          : portion,
      ),
    });
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(
      queryKey,
      (held) => held && { ...held, students: held.students.map(rated) },
    );
    void queryClient.invalidateQueries({ queryKey });
  }

  async function send(entry: Entry<Write>) {
    switch (entry.type) {
      case 'uploadVoice':
        await client.upload({ id: entry.id, purpose: 'voiceNote', file: entry.file });
        break;
      case 'saveCorrection':
        await review.saveCorrection({ correction: entry.correction });
        await queryClient.invalidateQueries({ queryKey: queries.institute.workplace.key() });
        break;
      case 'hear':
        await hifz.hearPortion({ ...entry, finishedAt: entry.createdAt, sentAt: Date.now() });
        await showRating(entry, entry.rating);
        break;
      case 'undoHearing':
        await hifz.undoHearing({ ...entry, id: entry.hearingId });
        await showRating(entry, null);
        break;
      case 'grade':
        await show(await review.gradeAttempt(entry));
        marked.add(keyOf(entry));
        break;
      case 'undo':
        await show(await review.undoGrade({ attemptId: entry.attemptId, id: entry.feedbackId }));
        marked.delete(keyOf(entry));
    }
  }

  const outbox = createOutbox<Write>({
    storage: outboxStorage(teacherId),
    newId,
    send,
    classify: failureOf,
    laneOf: ({ type }) => (type === 'uploadVoice' ? 'uploads' : 'marks'),
  });

  /** Resolves once the server has a recording. It rejects when a try fails, and the outbox goes on. */
  const uploaded = (mediaId: string) =>
    new Promise<void>((resolve, reject) => {
      const find = () => outbox.items().find(({ id }) => id === mediaId);
      const before = find();
      if (!before) return resolve();

      const stopWatching = outbox.subscribe(() => {
        const upload = find();
        if (upload?.failures === before.failures) return;
        stopWatching();
        if (!upload) return resolve();
        reject(upload.status === 'refused' ? refusal('UNSUPPORTED_FILE') : new UnreachableError());
      });
      outbox.retry(mediaId);
    });

  return { outbox, marked, uploaded };
}
