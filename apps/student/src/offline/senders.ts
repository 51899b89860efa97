import { queueTakes, uploadTake } from './media/takes';
import { settle } from './settle';
import { settleHandIn } from './settle-hand-in';
import { settlePortion } from './settle-portion';
import { settleCorrections, settleRedo } from './settle-review';
import type { Student } from './student';
import { settleQuestion } from './thread';
import type { QueuedWrite, WriteType } from './writes';

interface Sender<T extends WriteType> {
  lane: 'answers' | 'uploads';
  send: (entry: QueuedWrite<T>, student: Student) => Promise<void>;
}

/** The server corrects for a wrong clock by the difference between the two times. */
const envelope = ({ id, createdAt }: QueuedWrite, student: Student) => ({
  id,
  studentId: student.id,
  finishedAt: createdAt,
  sentAt: Date.now(),
});

export const SENDERS: { [T in WriteType]: Sender<T> } = {
  submitAttempt: {
    lane: 'answers',
    async send(entry, student) {
      const input = { ...entry.payload, ...envelope(entry, student) };
      await settle(student, entry, await student.client.api.work.submitAttempt(input));
      await queueTakes(entry, student);
    },
  },

  submitTest: {
    lane: 'answers',
    async send(entry, student) {
      const input = { ...entry.payload, ...envelope(entry, student) };
      await settle(student, entry, await student.client.api.work.submitTest(input));
      await queueTakes(entry, student);
    },
  },

  submitHomework: {
    lane: 'answers',
    async send(entry, student) {
      const input = { ...entry.payload, ...envelope(entry, student) };
      const { submission } = await student.client.api.homework.submitHomework(input);
      await settleHandIn(student, entry, submission);
      await queueTakes(entry, student);
    },
  },

  submitPortion: {
    lane: 'answers',
    async send(entry, student) {
      await student.client.api.hifz.submitPortion({
        ...entry.payload,
        ...envelope(entry, student),
      });
      await settlePortion(student, entry);
      await queueTakes(entry, student);
    },
  },
  viewBlocks: {
    lane: 'answers',
    async send(entry, student) {
      await student.client.api.progress.viewBlocks({ ...entry.payload, studentId: student.id });
      await settle(student, entry, { blockIds: entry.payload.blockIds });
    },
  },

  askQuestion: {
    lane: 'answers',
    async send(entry, student) {
      const { tag, ...question } = entry.payload;
      const input = { ...question, exerciseId: tag?.exercise?.id, ...envelope(entry, student) };
      const { history } = await student.client.api.messages.askQuestion(input);
      if (history) await settleQuestion(student, question.classId, history);
    },
  },

  redoAttempt: {
    lane: 'answers',
    async send(entry, student) {
      const input = { ...entry.payload, ...envelope(entry, student) };
      const { item } = await student.client.api.review.redoAttempt(input);
      await settleRedo(student, entry, item);
      await queueTakes(entry, student);
    },
  },

  seeFeedback: {
    lane: 'answers',
    async send(entry, student) {
      await student.client.api.review.seeFeedback({ ...entry.payload, studentId: student.id });
      await settleCorrections(student, entry);
    },
  },

  uploadTake: { lane: 'uploads', send: uploadTake },
};

export const send = <T extends WriteType>(entry: QueuedWrite<T>, student: Student) =>
  SENDERS[entry.type].send(entry, student);
