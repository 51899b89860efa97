import type { DraftContent } from '@icc/api';
import { LANGUAGE_NAMES } from '@icc/domain';
import type { Teacher } from '../../../platform/caller';
import type { Database } from '../../../platform/database/connect';
import { failed } from '../failed';
import type { InView } from '../in-view';
import { blankContent, readContent } from '../reading/content';
import { briefSchema, REPLIES } from '../reading/replies';
import { numbered } from '../reading/salvage';
import { converse, type Line } from './converse';
import { describeDraft } from './describe';
import { INSTRUCTIONS } from './instructions';
import { lessonContents, loadTeaching, overviewOf, type Teaching } from './teaching';

interface Request extends Line {
  db: Database;
  teacher: Teacher;
  words: string;
  inView: Partial<InView>;
  /** The draft to change, and the words that it was made from. */
  earlier?: { words: string; content: DraftContent };
}

const askForBrief = (request: Request, { courses }: Teaching, facts: object) =>
  converse(request, {
    name: 'brief',
    schema: briefSchema,
    instructions: INSTRUCTIONS.brief,
    facts,
    read: (salvage) =>
      salvage.take('text', briefSchema, (brief) => {
        // A change keeps its draft's kind and course, which comes first.
        const kind = request.earlier?.content.kind ?? brief.type;
        if (kind === 'none') throw failed('notUnderstood');
        const course = numbered(courses, request.earlier ? 1 : brief.course, 'course');
        return { kind, course, lessons: brief.lessons };
      }),
  });

/**
 * Asks twice: first what is wanted and which lessons it draws on, then for the draft itself. So each
 * reply has one flat schema, and a prompt holds only the lessons that it needs.
 */
export async function* compose(request: Request) {
  const { db, teacher, words, inView, earlier } = request;
  yield { stage: 'reading' } as const;
  const teaching = await loadTeaching(db, teacher, inView);
  if (teaching.courses.length === 0) throw failed('noCourse');

  const { courses, ...overview } = overviewOf(teaching);
  const facts = { ...overview, earlierRequest: earlier?.words };
  const brief = yield* askForBrief(request, teaching, { courses, ...facts, request: words });
  const { kind, course, lessons } = brief.value;
  const setting = { ...teaching, course };
  const before = earlier?.content ?? blankContent(kind, setting);

  yield { stage: 'writing' } as const;
  const { value: content, faults } = yield* converse(request, {
    name: kind,
    schema: REPLIES[kind],
    instructions: INSTRUCTIONS[kind],
    facts: {
      course: { number: teaching.courses.indexOf(course) + 1, title: course.title },
      language: LANGUAGE_NAMES[course.language],
      lessons: await lessonContents(db, course, lessons),
      ...facts,
      draft: earlier && describeDraft(before, setting),
      request: words,
    },
    read: (salvage) => readContent(salvage, before, setting),
  });

  request.signal?.throwIfAborted();
  const omissions = faults.map(({ part, excerpt }) => ({ part, excerpt }));
  return { courseId: course.id, content, omissions };
}
