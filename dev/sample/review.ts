import { randomUUID } from 'node:crypto';
import { mediaPath } from '@icc/api';
import { recitedLines, type AudioRef } from '@icc/domain';
import { revisionContent } from '../../apps/server/src/features/courses/revisions';
import type { Database } from '../../apps/server/src/platform/database/connect';
import type { SignedIn } from '../people';
import { uploadFile } from '../upload';
import type { OpenClass } from './open-institute';
import type { Student } from './people';

const RECITERS = 6;

async function fileOf({ serverUrl, session }: OpenClass['teacher'], { mediaId }: AudioRef) {
  const headers = { authorization: `Bearer ${await session.accessToken()}` };
  return (await fetch(serverUrl + mediaPath(mediaId), { headers })).blob();
}

async function handBack({ teacher }: OpenClass, attemptId: string, file: Blob) {
  const { item } = await teacher.api.review.reviewItem({ attemptId });
  const correction = {
    id: randomUUID(),
    category: 'vowel',
    rule: null,
    text:
      item.courseLanguage === 'fr' ? 'Prononcez bien chaque voyelle' : 'Let every vowel be heard',
    voice: await uploadFile(teacher, 'voiceNote', file),
  } as const;
  await teacher.api.review.saveCorrection({ correction });

  const pins = [{ ...correction, word: recitedLines(item.exercise)[0]?.[0] ?? null, atMs: 600 }];
  const marking = { grade: null, isHandedBack: true, text: '', voice: null, pins };
  await teacher.api.review.gradeAttempt({
    id: randomUUID(),
    attemptId,
    take: 1,
    basedOn: null,
    marking,
  });
}

/** A few students repeat a phrase, and the first has it handed back. All speak in the model's voice. */
export async function fillQueue(db: Database, open: OpenClass, everyone: (SignedIn & Student)[]) {
  const lessons = await Promise.all(open.revisionIds.map((id) => revisionContent(db, id)));
  const exercise = lessons
    .flatMap(({ exercises }) => exercises)
    .filter((each) => each.kind === 'listenRepeat')
    .find(({ isTest }) => !isTest);
  const model = exercise?.question.audio;
  if (!exercise || !model) return;

  const file = await fileOf(open.teacher, model);
  const members = everyone.filter(({ email }) =>
    open.students.some((each) => each.email === email),
  );
  for (const [place, student] of members.slice(0, RECITERS).entries()) {
    const [id, mediaId, studentId] = [randomUUID(), randomUUID(), student.id];
    await student.api.work.submitAttempt({
      id,
      studentId,
      classId: open.id,
      exerciseRevisionId: exercise.revisionId,
      answer: { recording: { ...model, mediaId } },
      take: 1,
      finishedAt: Date.now(),
      sentAt: Date.now(),
    });
    await uploadFile(student, 'recording', file, { id: mediaId, studentId });
    if (place === 0) await handBack(open, id, file);
  }
}
