import { randomUUID } from 'node:crypto';
import { refusal, type DraftContent } from '@icc/api';
import { ownDrafts } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import { now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { forTeacher } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { ensureCurrent } from '../../platform/versions';
import { announceCourse } from '../courses/announce';
import { addLesson } from '../courses/drafts';
import { publishVersion } from '../courses/publish';
import { announceHomework } from '../homework/assignments';
import { addHomework } from '../homework/drafts';
import { setHomework } from '../homework/publish';
import { schedule } from '../live/schedule';
import { announceTimetable } from '../live/sessions';
import { announceMessage, sendMessage } from '../messages/send';

interface Delivery {
  createdId: string | null;
  /** To call after the commit. */
  announce?: (context: Services & { teacher: Teacher }) => Promise<unknown>;
}

const missing = (path: string) => refusal('INVALID_INPUT', { path, rule: 'required' });

/** Goes through the functions behind the ordinary routes, and so through all their checks. */
async function deliver(
  tx: Database,
  teacher: Teacher,
  { courseId, content }: { courseId: string; content: DraftContent },
): Promise<Delivery> {
  switch (content.kind) {
    case 'homework': {
      const { homework, recipients } = content;
      const namesNobody = recipients.some(({ studentIds }) => studentIds?.length === 0);
      if (recipients.length === 0 || namesNobody) throw missing('recipients');
      const { id, version } = await addHomework(tx, teacher, courseId, homework);
      const studentIds = await setHomework(tx, teacher, { homeworkId: id, version, recipients });
      return { createdId: id, announce: (context) => announceHomework(context, studentIds) };
    }
    case 'lesson': {
      const { id, version } = await addLesson(tx, teacher, courseId, content.lesson);
      await publishVersion(tx, teacher, { lessonId: id, version });
      return { createdId: id, announce: (context) => announceCourse(context, courseId) };
    }
    case 'session':
      if (!content.localStart) throw missing('localStart');
      await schedule(tx, teacher, content);
      return {
        createdId: null,
        announce: (context) => announceTimetable(context, content.classId),
      };
    case 'message': {
      const { classIds, body, voice } = content;
      if (classIds.length === 0) throw missing('classIds');
      // Sending locks the class, so two teachers must take theirs in one order.
      const classes = [...new Set(classIds)]
        .sort()
        .map((classId) => ({ classId, studentId: null }));
      for (const to of classes)
        await sendMessage(tx, teacher, { ...to, id: randomUUID(), body, voice });
      return {
        createdId: null,
        announce: (context) => Promise.all(classes.map((to) => announceMessage(context, to))),
      };
    }
  }
}

export const approveDraft = forTeacher.assistant.approveDraft.handler(
  async ({ context, input }) => {
    const { db, teacher } = context;
    const { createdId, announce } = await db
      .transaction()
      .execute(async (tx): Promise<Delivery> => {
        const stored = await ownDrafts(tx, teacher)
          .where('assistantDraft.id', '=', input.draftId)
          .where('status', '!=', 'discarded')
          .select(['courseId', 'content', 'assistantDraft.version', 'status', 'createdId'])
          .forUpdate('assistantDraft')
          .executeTakeFirst();
        const draft = ensureCurrent(stored, input);
        if (draft.status === 'approved') return draft;

        const delivery = await deliver(tx, teacher, draft);
        await tx
          .updateTable('assistantDraft')
          .set({ status: 'approved', settledAt: now, createdId: delivery.createdId })
          .where('id', '=', input.draftId)
          .execute();
        return delivery;
      });

    await announce?.(context);
    return { createdId };
  },
);
