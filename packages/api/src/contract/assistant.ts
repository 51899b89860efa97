import {
  audioSchema,
  citationSchema,
  filledText,
  flag,
  homeworkDraftSchema,
  lessonDraftSchema,
  LIMITS,
  list,
  oneOf,
  record,
  text,
  uuid,
  variants,
} from '@icc/domain';
import { eventIterator } from '@orpc/contract';
import { string, type InferType, type ObjectShape } from 'yup';
import { MAX_SPEECH_BASE64, TRANSCRIPTS_PATH } from '../assistant';
import { count, languageSchema, nameSchema, rows, timestamp, versionFields } from './fields';
import { sessionPlanFields } from './live-fields';
import { done, route } from './route';
import { courseSchema } from './shapes';
import { input, output } from './standard-schema';

const isBlankOrStart = (typed?: string) =>
  !typed || sessionPlanFields.localStart.isValidSync(typed);

// A draft may lack its time or its recipients. Approval asks for them.
const contents = {
  homework: record({
    kind: oneOf(['homework']),
    homework: homeworkDraftSchema,
    recipients: list(
      record({ classId: uuid(), studentIds: list(uuid(), LIMITS.studentsPerClass).nullable() }),
      LIMITS.classesPerTeacher,
    ),
  }),
  session: record({
    kind: oneOf(['session']),
    ...sessionPlanFields,
    localStart: string().defined().test('date', isBlankOrStart),
  }),
  message: record({
    kind: oneOf(['message']),
    classIds: list(uuid(), LIMITS.classesPerTeacher),
    body: text(LIMITS.message),
    voice: audioSchema.nullable(),
  }),
  lesson: record({ kind: oneOf(['lesson']), lesson: lessonDraftSchema }),
};

export const DRAFT_KINDS = ['homework', 'session', 'message', 'lesson'] as const;
export type DraftKind = (typeof DRAFT_KINDS)[number];
export type DraftContent<K extends DraftKind = DraftKind> = {
  [P in K]: { kind: P } & InferType<(typeof contents)[P]>;
}[K];

export const draftContentSchema = variants<DraftContent>(contents);

/** A part of the model's reply that could not be used. */
const omissionSchema = record({
  part: oneOf(['title', 'text', 'classes', 'time', 'block', 'exercise']),
  excerpt: text(LIMITS.title),
});
export type Omission = InferType<typeof omissionSchema>;

/** Arabic that is close to an aya, but isn't its verified text. */
const misquoteSchema = record({
  written: text(LIMITS.blockText),
  verified: text(LIMITS.blockText),
  citation: citationSchema,
});
export type Misquote = InferType<typeof misquoteSchema>;

const provider = record({
  name: string().required(),
  host: string().required().nullable(),
}).nullable();
const providers = { drafter: provider, transcriber: provider };
const view = {
  courseId: uuid().optional(),
  classId: uuid().optional(),
  lessonId: uuid().optional(),
};
const words = filledText(LIMITS.assistantWords);
const draftId = uuid();
const version = uuid();

const stage = oneOf(['listening', 'reading', 'writing', 'mending', 'done']);
export type AssistantStage = InferType<typeof stage>;

/** A model may take minutes, so its stages are streamed, and hanging up cancels the work. */
const stages = <Shape extends ObjectShape>(result: Shape) =>
  eventIterator(output({ stage, ...result }));

const ONE = '/assistant/drafts/{draftId}';

export const assistant = {
  assistant: route(
    'GET',
    '/assistant',
    'Where requests go, what is in view, and the pending drafts',
  )
    .input(input({ ...view, homeworkId: uuid().optional() }))
    .output(
      output({
        ...providers,
        inView: record({
          ...view,
          course: courseSchema,
          className: nameSchema.optional(),
        }).nullable(),
        drafts: rows(
          record({
            id: uuid(),
            kind: oneOf(DRAFT_KINDS),
            words,
            createdAt: timestamp(),
          }),
        ),
      }),
    ),

  /** `speech` is one channel of 16-bit little-endian samples at `SPEECH_RATE`, in base64. */
  transcribe: route('POST', TRANSCRIPTS_PATH, 'Put a voice note into words, and keep nothing of it')
    .input(input({ speech: string().required().max(MAX_SPEECH_BASE64), language: languageSchema }))
    .output(stages({ transcript: string() })),

  createDraft: route('POST', '/assistant/drafts', 'Have something drafted')
    .input(input({ ...view, words }))
    .output(stages({ draftId: uuid().optional() })),

  assistantDraft: route('GET', ONE, 'A pending draft')
    .input(input({ draftId }))
    .output(
      output({
        course: courseSchema,
        /** Colleagues' classes of the course, which a lesson reaches too. */
        otherClassCount: count(),
        providers: record(providers),
        words,
        version,
        content: draftContentSchema,
        omissions: rows(omissionSchema),
        misquotes: rows(misquoteSchema),
      }),
    ),

  saveDraft: route('PUT', ONE, 'Save edits to a draft')
    .input(input({ draftId, ...versionFields, content: draftContentSchema }))
    .output(output({ misquotes: rows(misquoteSchema) })),

  reviseDraft: route('POST', `${ONE}/changes`, 'Have a draft changed')
    .input(input({ draftId, version, words }))
    .output(stages({})),

  correctQuote: route('POST', `${ONE}/corrections`, 'Put the verified text in place of a misquote')
    .input(input({ draftId, version, written: text(LIMITS.blockText) }))
    .output(done),

  /** A repeat changes nothing. `createdId` is the homework's or the lesson's. */
  approveDraft: route('POST', `${ONE}/approval`, 'Send this version to its students')
    .input(input({ draftId, version }))
    .output(output({ createdId: uuid().nullable() })),

  discardDraft: route('PUT', `${ONE}/discarded`, 'Discard a draft, or undo that')
    .input(input({ draftId, discarded: flag() }))
    .output(done),
};
