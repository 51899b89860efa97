import { generate, PostgresDialect } from 'kysely-codegen';
import { connect } from '../apps/server/src/platform/database/connect';
import { migrate } from '../apps/server/src/platform/database/migrate';
import { scratchDatabase } from './databases';

// Writes the types of the tables from the migrations: `npm run tables`.

const DOMAIN_TYPES = [
  'AnswerOf',
  'AudioRef',
  'Block',
  'Correction',
  'Cue',
  'ImageRef',
  'Kind',
  'Localised',
  'Pin',
  'PartMark',
  'Feed',
  'Pointer',
  'AyaRange',
  'HifzPlan',
  'Portion',
  'PortionKind',
  'Rating',
];

/** What each JSON column holds. pg would send a list as an SQL array, so lists are written as text. */
const COLUMNS = {
  'acceptedAnswer.key': 'object',
  'assistantDraft.content': 'AssistantContent',
  'assistantDraft.omissions': 'JSONColumnType<Omission[]>',
  'attempt.answer': 'AnswerOf | null',
  'attempt.parts': 'JSONColumnType<PartMark[]>',
  'feedback.pins': 'JSONColumnType<Pin[]>',
  'feedback.voice': 'AudioRef | null',
  'pastTake.answer': 'AnswerOf | null',
  'savedCorrection.correction': 'Correction',
  'course.description': 'Localised',
  'course.title': 'Localised',
  'exerciseRevision.key': 'object',
  'exerciseRevision.kind': 'Kind',
  'exerciseRevision.prompt': 'Cue',
  'exerciseRevision.question': 'object',
  'hearing.change': 'MemoryChange',
  'hearing.kind': 'PortionKind | null',
  'hearing.ranges': 'JSONColumnType<AyaRange[]>',
  'hearing.rating': 'Rating | null',
  'hifzRecord.adjustments': 'JSONColumnType<Adjustment[], string | undefined>',
  'hifzRecord.cards': 'JSONColumnType<Card[], string | undefined>',
  'hifzRecord.plan': 'HifzPlan',
  'hifzRecord.portions': 'JSONColumnType<Portion[], string | undefined>',
  'sentPortion.kind': 'PortionKind',
  'sentPortion.title': 'Localised',
  'slip.correction': 'Correction',
  'homeworkDraft.draft': 'HomeworkContent',
  'homeworkDraft.title': 'Generated<Localised>',
  'homeworkRevision.instructions': 'Localised',
  'homeworkRevision.title': 'Localised',
  'homeworkRevision.voice': 'AudioRef | null',
  'institute.brand': 'Brand',
  'institute.logo': 'ImageRef | null',
  'lessonDraft.draft': 'DraftContent',
  'lessonDraft.title': 'Generated<Localised>',
  'lessonRevision.blocks': 'JSONColumnType<Block[]>',
  'lessonRevision.title': 'Localised',
  'message.tag': 'MessageTag | null',
  'message.voice': 'AudioRef | null',
  'notification.kind': 'NotificationKind',
  'liveSession.board': 'Block | null',
  'liveSession.pointer': 'Pointer | null',
  'participant.feeds': 'JSONColumnType<Feed[], string | undefined>',
};

const scratch = await scratchDatabase();
const { db } = connect(scratch.url, console.error);
try {
  await migrate(db);
  await generate({
    db,
    dialect: new PostgresDialect(),
    outFile: 'apps/server/src/platform/database/tables.ts',
    overrides: { columns: COLUMNS },
    typeMapping: { int8: 'number', numeric: 'number' },
    customImports: {
      ...Object.fromEntries(DOMAIN_TYPES.map((name) => [name, '@icc/domain'])),
      AssistantContent: '@icc/api#DraftContent',
      Omission: '@icc/api',
      AudioRef: '@icc/domain',
      Brand: '@icc/theme',
      Adjustment: '@icc/hifz',
      Card: '@icc/hifz',
      MemoryChange: '@icc/hifz',
      MessageTag: '@icc/api',
      NotificationKind: '@icc/api',
      DraftContent: '@icc/domain#LessonDraft',
      HomeworkContent: '@icc/domain#HomeworkDraft',
    },
  });
} finally {
  await db.destroy();
  await scratch.drop();
}
