import {
  audioSchema,
  ayaRangeSchema,
  citationSchema,
  dateSchema,
  flag,
  hifzPlanSchema,
  LIMITS,
  list,
  oneOf,
  passageSchema,
  pinSchema,
  PORTION_KINDS,
  portionsSchema,
  RATINGS,
  record,
  uuid,
} from '@icc/domain';
import { string, type InferType } from 'yup';
import { count, nameSchema, rows } from './fields';
import { done, route } from './route';
import { answerSchema, taughtClassSchema } from './shapes';
import { input, output } from './standard-schema';
import { queued } from './work';

const member = { classId: uuid(), studentId: uuid() };
const portion = { ...member, date: dateSchema, kind: oneOf(PORTION_KINDS) };
const ranges = list(ayaRangeSchema, LIMITS.ayaRanges);

/** Each juz, as its suras with how many of their ayat are in each state. */
const mapSchema = rows(rows(citationSchema.shape({ firm: count(), due: count(), weak: count() })));
export type HifzMap = InferType<typeof mapSchema>;

const hifzStudentSchema = record({
  id: uuid(),
  displayName: nameSchema,
  plan: hifzPlanSchema.nullable(),
  /** The daily revision with which all that they know returns in time. */
  pagesNeeded: count(),
  /** Portions after this date are proposals, which the student doesn't see. */
  confirmedUntil: dateSchema.nullable(),
  portions: portionsSchema,
});
export type HifzStudent = InferType<typeof hifzStudentSchema>;

const watchedWordSchema = pinSchema.pick(['category', 'rule']).shape({
  key: count(),
  word: string().required(),
  aya: citationSchema,
  times: count(),
});

const CLASS = '/classes/{classId}/hifz';
const RECORD = `${CLASS}/{studentId}`;

const forTeachers = {
  setHifz: route('PUT', CLASS, 'Turn memorisation on or off. Records are kept')
    .input(input({ classId: uuid(), isOn: flag() }))
    .output(done),

  hifzClass: route('GET', CLASS, "Each student's plan, and their portions for the coming week")
    .input(input({ classId: uuid() }))
    .output(
      output({ class: taughtClassSchema, today: dateSchema, students: rows(hifzStudentSchema) }),
    ),

  confirmPortions: route('POST', CLASS, 'Give every student their portions for the coming week')
    .input(input({ classId: uuid() }))
    .output(done),

  hifzRecord: route('GET', RECORD, 'What one student knows, and where they slip')
    .input(input(member))
    .output(
      output({ known: rows(ayaRangeSchema), map: mapSchema, words: rows(watchedWordSchema) }),
    ),

  saveHifzPlan: route('PUT', RECORD, 'Set a plan, and change what is known from before to after')
    .input(
      input({ ...member, plan: hifzPlanSchema, known: record({ before: ranges, after: ranges }) }),
    )
    .output(done),

  adjustPortion: route(
    'PUT',
    `${RECORD}/{date}/{kind}`,
    'Choose a portion; null takes the proposal',
  )
    .input(input({ ...portion, ranges: ranges.nullable() }))
    .output(done),

  hearPortion: route('POST', `${RECORD}/hearings`, 'Record a recitation heard in person or live')
    .input(
      input({
        ...queued,
        ...portion,
        ranges: ranges.min(1),
        rating: oneOf(RATINGS),
        pins: list(pinSchema, LIMITS.pins),
      }),
    )
    .output(done),

  undoHearing: route('DELETE', `${RECORD}/hearings/{id}`, 'Take a hearing out of the record')
    .input(input({ ...member, id: uuid() }))
    .output(done),
};

const OWN = '/students/{studentId}/classes/{classId}/hifz';
const wordPlace = string().matches(/^\d{1,9}$/);

const forStudents = {
  hifzMap: route('GET', OWN, 'The map of the thirty juz, and a page of words to watch')
    .input(input({ ...member, after: wordPlace }))
    .output(
      output({
        map: mapSchema,
        words: rows(
          watchedWordSchema.shape({ note: string().defined(), voice: audioSchema.nullable() }),
        ),
        next: wordPlace.defined().nullable(),
      }),
    ),

  /** It names the ayat that the student saw, as the portion may have been planned again since. */
  submitPortion: route('POST', OWN, 'Send a portion, with one recording for each of its parts')
    .input(
      input({
        ...queued,
        ...portion,
        parts: list(
          list(ayaRangeSchema, LIMITS.passagesPerPart).min(1),
          LIMITS.recitationParts,
        ).min(1),
        answer: answerSchema,
      }),
    )
    .output(done),
};

const juzText = route('GET', '/quran/juz/{juz}', 'The text of one juz, which never changes')
  .input(
    input({
      juz: string()
        .required()
        .matches(/^\d\d?$/),
    }),
  )
  .output(output({ passages: rows(passageSchema) }));

export const hifz = { ...forTeachers, ...forStudents, juzText };
