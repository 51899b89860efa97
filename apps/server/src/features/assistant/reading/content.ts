import { isDeepStrictEqual } from 'node:util';
import { sessionPlanFields, type DraftContent, type DraftKind } from '@icc/api';
import {
  homeworkProblems,
  lessonProblems,
  LIMITS,
  newHomeworkDraft,
  newLessonDraft,
  record,
} from '@icc/domain';
import { instantOf, wallTimeOf } from '@icc/domain/wall-time';
import { failed } from '../failed';
import type { Setting } from '../prompting/teaching';
import { partsOf } from './parts';
import type { Salvage } from './salvage';

const wholeClass = (classId: string) => ({ classId, studentIds: null });

const lengthSchema = record({ minutes: sessionPlanFields.minutes, weeks: sessionPlanFields.weeks });

/** Unless the teacher names classes, a draft is for the one in view, or its course's only one. */
export function blankContent(kind: DraftKind, { course, classes, inView }: Setting): DraftContent {
  const ofCourse = classes.filter(({ courseId }) => courseId === course.id).map(({ id }) => id);
  const classIds = ofCourse.filter((id) => ofCourse.length === 1 || id === inView.classId);
  if (kind === 'lesson') return { kind, lesson: newLessonDraft({}) };
  if (kind === 'homework') {
    return { kind, homework: newHomeworkDraft({}), recipients: classIds.map(wholeClass) };
  }

  const classId = classIds[0] ?? ofCourse[0] ?? classes[0]?.id;
  if (!classId) throw failed('noClass');
  return kind === 'message'
    ? { kind, classIds, body: '', voice: null }
    : { kind, classId, title: '', localStart: '', minutes: 60, weeks: 1 };
}

async function applyReply(
  salvage: Salvage,
  before: DraftContent,
  setting: Setting,
): Promise<DraftContent> {
  const { course, timeZone } = setting;
  const read = partsOf(salvage, setting);

  switch (before.kind) {
    case 'homework': {
      const { homework, recipients } = before;
      const classIds = await read.classIds(
        recipients.map(({ classId }) => classId),
        ({ courseId }) => courseId !== course.id && 'that class studies another course',
      );
      const due = await read.time(homework.dueAt ? wallTimeOf(homework.dueAt, timeZone) : '');
      return {
        ...before,
        recipients: classIds.map(
          (id) => recipients.find(({ classId }) => classId === id) ?? wholeClass(id),
        ),
        homework: {
          ...homework,
          title: read.versions(homework.title, await read.title()),
          instructions: read.versions(homework.instructions, await read.text(LIMITS.instructions)),
          dueAt: due ? instantOf(due, timeZone) : null,
          exercises: await read.exercises('exercises', homework.exercises),
        },
      };
    }
    case 'lesson': {
      const { lesson } = before;
      const title = read.versions(lesson.title, await read.title());
      const blocks = await read.blocks(lesson.blocks);
      const practice = await read.exercises('practice', lesson.exercises);
      const test = await read.exercises('test', lesson.exercises);
      return { ...before, lesson: { ...lesson, title, blocks, exercises: [...practice, ...test] } };
    }
    case 'session': {
      const [classId = before.classId] = await read.classIds(
        [],
        (_taught, held) => held.size > 0 && 'a live class is for one class',
      );
      return {
        ...before,
        classId,
        title: (await read.title(sessionPlanFields.title)) ?? before.title,
        localStart: await read.time(before.localStart),
        ...(await salvage.take('time', lengthSchema, (length) => length)),
      };
    }
    case 'message':
      return {
        ...before,
        classIds: await read.classIds(before.classIds),
        body: (await read.text(LIMITS.message)) ?? before.body,
      };
  }
}

function isEmpty(content: DraftContent) {
  if (content.kind === 'message') return !content.body && !content.voice;
  if (content.kind === 'session') return false;
  const problems =
    content.kind === 'lesson' ? lessonProblems(content.lesson) : homeworkProblems(content.homework);
  return problems.some(({ code }) => code === 'emptyLesson' || code === 'emptyHomework');
}

/** The draft after a reply. Undefined if the reply had faults, and nothing else. */
export async function readContent(salvage: Salvage, before: DraftContent, setting: Setting) {
  const content = await applyReply(salvage, before, setting);
  if (salvage.faults.length === 0 && isEmpty(content)) {
    salvage.complain('text', 'It holds nothing for students to read or do.');
  }
  return salvage.faults.length > 0 && isDeepStrictEqual(content, before) ? undefined : content;
}
