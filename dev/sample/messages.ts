import { randomUUID } from 'node:crypto';
import type { SignedIn } from '../people';
import type { OpenClass } from './open-institute';

const CLASS = 'Saturday morning';

/** By address. Those with no answer are waiting in the teacher's inbox. */
const QUESTIONS: Record<string, { lesson: number; body: string; answer?: string }> = {
  'student@example.org': {
    lesson: 2,
    body: 'How do I tell ت from ث when they are written small?',
    answer: 'Count the dots: ت has two side by side, and ث has three, like a little roof.',
  },
  'aisha@example.org': { lesson: 3, body: 'Why do some letters never join the next one?' },
  'umar@example.org': { lesson: 1, body: 'ما الفرق بين الحاء والهاء في النطق؟' },
};

export async function converse(student: SignedIn, { id: classId, teacher, ...joined }: OpenClass) {
  const question = QUESTIONS[student.email];
  if (!question || joined.name !== CLASS) return;

  const message = (body: string) => ({ id: randomUUID(), classId, studentId: student.id, body });
  await student.api.messages.askQuestion({
    ...message(question.body),
    lessonRevisionId: joined.revisionIds[question.lesson - 1],
    finishedAt: 0,
    sentAt: 0,
  });
  if (!question.answer) return;
  await teacher.api.messages.sendReply({ ...message(question.answer), voice: null });
  const body = 'Please bring your exercise books on Saturday.';
  await teacher.api.messages.sendAnnouncement({ id: randomUUID(), classId, body, voice: null });
}
