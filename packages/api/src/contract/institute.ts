import { correctionSchema, flag, imageSchema, record, uuid } from '@icc/domain';
import { brandSchema } from '@icc/theme';
import { listedCourseSchema } from './courses';
import { count, nameSchema, rows, timeZoneSchema, versionFields } from './fields';
import { waitingGroupSchema } from './review';
import { done, route } from './route';
import { taughtClassSchema } from './shapes';
import { input, output } from './standard-schema';

const settings = {
  name: nameSchema,
  timeZone: timeZoneSchema,
  brand: brandSchema,
  logo: imageSchema.nullable(),
};

const stored = { id: uuid(), version: uuid(), ...settings, isOwner: flag() };

export const institute = {
  workplace: route(
    'GET',
    '/workplace',
    'The Overview, and what every page of the console shares',
  ).output(
    output({
      institute: record(stored),
      /** Without the archived ones. */
      classes: rows(taughtClassSchema),
      courses: rows(listedCourseSchema),
      toReview: rows(waitingGroupSchema),
      /** How many threads hold an unread question. */
      unreadThreads: count(),
      /** The teacher's own, oldest first. */
      savedCorrections: rows(correctionSchema),
      checklist: record({
        theme: flag(),
        course: flag(),
        lesson: flag(),
        class: flag(),
        student: flag(),
      }),
    }),
  ),

  institute: route('GET', '/institute', "The institute's settings").output(output(stored)),

  saveInstitute: route('PUT', '/institute', 'Save the name, time zone, theme and logo')
    .input(input({ ...versionFields, ...settings }))
    .output(done),
};
