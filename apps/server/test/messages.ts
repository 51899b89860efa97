import { randomUUID } from 'node:crypto';

export const questionOf = ({ student, classId }, body, details = {}) => ({
  id: randomUUID(),
  studentId: student.id,
  classId,
  body,
  finishedAt: 0,
  sentAt: 0,
  ...details,
});

// Each of these gives the id of the message that it sent.

export async function ask(room, body, details?) {
  const question = questionOf(room, body, details);
  await room.student.api.messages.askQuestion(question);
  return question.id;
}

export async function reply({ teacher, student, classId }, body, details?) {
  const message = { id: randomUUID(), classId, body, voice: null, ...details };
  await teacher.api.messages.sendReply({ ...message, studentId: student.id });
  return message.id;
}

export async function announce({ teacher, classId }, body, details?) {
  const message = { id: randomUUID(), classId, body, voice: null, ...details };
  await teacher.api.messages.sendAnnouncement(message);
  return message.id;
}
