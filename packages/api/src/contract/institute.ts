import { flag, imageSchema, record, uuid } from '@icc/domain';
import { brandSchema } from '@icc/theme';
import { nameSchema, timeZoneSchema, versionFields } from './fields';
import { done, route } from './route';
import { input, output } from './standard-schema';

const settings = {
  name: nameSchema,
  timeZone: timeZoneSchema,
  brand: brandSchema,
  logo: imageSchema.nullable(),
};

export const institute = {
  institute: route('GET', '/institute', "The teacher's institute, and their first steps").output(
    output({
      id: uuid(),
      version: uuid(),
      ...settings,
      isOwner: flag(),
      checklist: record({
        theme: flag(),
        course: flag(),
        lesson: flag(),
        class: flag(),
        student: flag(),
      }),
    }),
  ),

  saveInstitute: route('PUT', '/institute', 'Save the name, time zone, theme and logo')
    .input(input({ ...versionFields, ...settings }))
    .output(done),
};
