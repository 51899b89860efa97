import type { Inputs } from '@icc/api';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isSetToMember, joinedClasses, openHomework } from '../../platform/access';
import { exists } from '../../platform/database/columns';
import { prepare } from '../../platform/database/prepare';
import { forStudent, found } from '../../platform/routes';
import { joinedClassJson } from '../classes/columns';
import { toMarkedItem } from '../work/attempts';
import { itemsOfSubmissions } from '../work/submissions';
import { countedHandIn, dueAt, dueColumns, exercisesJson, handInsBy, isToDo } from './columns';
import { pageOf } from './page';

const routes = forStudent.homework;

const PHONE_PAGE = 20;

const listOfStudent = prepare<{ studentId: string; after: string | null }>()((db, arg) => {
  const withOwn = db.with('own', (from) =>
    joinedClasses(from, arg('studentId'))
      .crossJoin('assignment')
      .crossJoin('homework')
      .where(isSetToMember)
      .where((eb) => eb('class.archivedAt', 'is', null).or(eb.not(isToDo)))
      .distinctOn('homework.id')
      .select(['homework.id', 'homework.dueAt', 'membership.userId', 'membership.classId'])
      .select(['homework.revisionId', isToDo.as('isToDo')]),
  );
  const place = sql`"isToDo", "dueAt", id`;

  return withOwn.selectNoFrom((eb) => {
    const page = eb
      .selectFrom('own')
      .where(
        sql<boolean>`((${place}) < (select ${place} from own where id = ${arg('after')})) is not false`,
      )
      .orderBy('isToDo', 'desc')
      .orderBy('dueAt', 'desc')
      .orderBy('id', 'desc')
      .limit(sql.lit(PHONE_PAGE + 1))
      .selectAll();
    const rows = eb
      .selectFrom(page.as('homework'))
      .innerJoin('homeworkRevision', 'homeworkRevision.id', 'homework.revisionId')
      .orderBy(sql`"isToDo" desc, homework."dueAt" desc, homework.id desc`)
      .select([...dueColumns, sql<string>`homework."classId"`.as('classId')])
      .select(countedHandIn(arg('studentId')).as('handIn'));
    const classes = joinedClasses(db, arg('studentId')).select(joinedClassJson.as('class'));
    return [jsonArrayFrom(rows).as('homework'), jsonArrayFrom(classes).as('classes')];
  });
});

export const homeworkForUser = routes.homeworkForUser.handler(
  async ({ context: { db }, input: { studentId, after = null } }) => {
    const { classes, homework } = found((await listOfStudent(db, { studentId, after }))[0]);
    const { rows, next } = pageOf(homework, PHONE_PAGE);
    return { classes: classes.map((row) => row.class), homework: rows, next };
  },
);

const homeworkOfClass = prepare<Inputs['homework']['homework']>()((db, arg) =>
  openHomework(db, arg('studentId'))
    .innerJoin('homeworkRevision', 'homeworkRevision.id', 'homework.revisionId')
    .where('class.id', '=', arg('classId'))
    .where('homework.id', '=', arg('homeworkId'))
    .select([
      joinedClassJson.as('class'),
      'homework.id',
      'homeworkRevision.id as revisionId',
      'homeworkRevision.title',
      'instructions',
      'voice',
      dueAt.as('dueAt'),
      exercisesJson.as('exercises'),
      countedHandIn().as('handIn'),
      exists(handInsBy().where('isSurplus', 'is', true)).as('hasSurplus'),
    ]),
);

export const homework = routes.homework.handler(async ({ context: { db }, input }) => {
  const row = found((await homeworkOfClass(db, input))[0]);
  const items = row.handIn ? await itemsOfSubmissions(db, [row.handIn.id]) : [];
  return { ...row, items: items.map(toMarkedItem) };
});
