import { queueTakes, uploadTake } from './media/takes';
import { settleHandIn } from './settle/hand-in';
import { settleLesson } from './settle/lesson';
import { settlePortion } from './settle/portion';
import { settleCorrections, settleRedo } from './settle/review';
import type { Student } from './student';
import { settleQuestion } from './thread';
import type { QueuedWrite, WriteType } from './writes';

type Sender<T extends WriteType> = (entry: QueuedWrite<T>, student: Student) => Promise<void>;

/** The server corrects for a wrong clock by the difference between the two times. */
const inputOf = <Payload>(
  { id, createdAt, payload }: { id: string; createdAt: number; payload: Payload },
  student: Student,
) => ({ ...payload, id, studentId: student.id, finishedAt: createdAt, sentAt: Date.now() });

/**
 * Each settles its accepted work into every copy that shows it, before it leaves the outbox.
 * Otherwise it would vanish from the screen until the next fetch, which may be days away.
 */
const SENDERS: { [T in WriteType]: Sender<T> } = {
  async submitAttempt(entry, student) {
    const accepted = await student.client.api.work.submitAttempt(inputOf(entry, student));
    await settleLesson(student, entry, accepted);
  },

  async submitTest(entry, student) {
    const accepted = await student.client.api.work.submitTest(inputOf(entry, student));
    await settleLesson(student, entry, accepted);
  },

  async submitHomework(entry, student) {
    const accepted = await student.client.api.homework.submitHomework(inputOf(entry, student));
    await settleHandIn(student, entry, accepted.submission);
  },

  async submitPortion(entry, student) {
    await student.client.api.hifz.submitPortion(inputOf(entry, student));
    await settlePortion(student, entry);
  },

  async viewBlocks(entry, student) {
    await student.client.api.progress.viewBlocks({ ...entry.payload, studentId: student.id });
    await settleLesson(student, entry, { blockIds: entry.payload.blockIds });
  },

  async askQuestion(entry, student) {
    const { tag, ...question } = inputOf(entry, student);
    const input = { ...question, exerciseId: tag?.exercise?.id };
    const { history } = await student.client.api.messages.askQuestion(input);
    if (history) await settleQuestion(student, question.classId, history);
  },

  async redoAttempt(entry, student) {
    const { item } = await student.client.api.review.redoAttempt(inputOf(entry, student));
    await settleRedo(student, entry, item);
  },

  async seeFeedback(entry, student) {
    await student.client.api.review.seeFeedback({ ...entry.payload, studentId: student.id });
    await settleCorrections(student, entry);
  },

  uploadTake,
};

const sendOne = <T extends WriteType>(entry: QueuedWrite<T>, student: Student) =>
  SENDERS[entry.type](entry, student);

export async function send(entry: QueuedWrite, student: Student) {
  await sendOne(entry, student);
  if (entry.type !== 'uploadTake') await queueTakes(entry, student);
}
