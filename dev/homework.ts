import type { Api, Recipient } from '@icc/api';
import { newHomeworkDraft, type HomeworkDraft } from '@icc/domain';

const DAY_MS = 24 * 60 * 60 * 1000;

export const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

export const wholeClass = (classId: string): Recipient => ({ classId, studentIds: null });

export async function setHomework(
  { api }: { api: Api },
  courseId: string,
  content: Partial<HomeworkDraft>,
  recipients: Recipient[],
) {
  const draft = { ...newHomeworkDraft({ en: 'Week one' }), dueAt: inDays(3), ...content };
  const { id: homeworkId, version } = await api.homework.createHomework({ courseId, draft });
  await api.homework.publishHomework({ homeworkId, version, recipients });
  return homeworkId;
}
