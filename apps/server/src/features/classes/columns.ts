import { expressionBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { countOf } from '../../platform/database/columns';
import type { DB } from '../../platform/database/tables';
import { courseJson } from '../courses/columns';

const eb = expressionBuilder<DB, 'class' | 'institute'>();

const identity = {
  id: eb.ref('class.id'),
  name: eb.ref('class.name'),
  course: courseJson,
  isArchived: eb('class.archivedAt', 'is not', null).$castTo<boolean>(),
};

export const joinedClassJson = jsonBuildObject({
  ...identity,
  institute: jsonBuildObject({
    id: eb.ref('institute.id'),
    name: eb.ref('institute.name'),
    brand: eb.ref('institute.brand'),
    logo: eb.ref('institute.logo'),
  }),
});

export const taughtClassJson = jsonBuildObject({
  ...identity,
  hasHifz: eb.ref('class.hasHifz'),
  code: eb
    .selectFrom('classCode')
    .whereRef('classCode.classId', '=', 'class.id')
    .where('revokedAt', 'is', null)
    .select('code')
    .$asScalar()
    .$castTo<string | null>(),
  studentCount: countOf(
    eb
      .selectFrom('membership')
      .whereRef('membership.classId', '=', 'class.id')
      .where('endedAt', 'is', null),
  ),
});

export const teacherNames = sql<string[]>`array(
  select "displayName" from "classTeacher" join "user" on "user".id = "teacherId"
  where "classId" = class.id order by "displayName"
)`;
