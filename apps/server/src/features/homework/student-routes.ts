import type { Inputs } from '@icc/api';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { joinedClasses, openHomework, reachesMember, wasThereWhenDue } from '../../platform/access';
import { exists } from '../../platform/database/columns';
import { prepare } from '../../platform/database/prepare';
import { forStudentInOneTrip, prepareWithSession } from '../../platform/one-trip';
import { pageOf } from '../../platform/paging';
import { forStudent, found } from '../../platform/routes';
import { joinedClassJson } from '../classes/columns';
import { toMarkedItem } from '../work/attempts';
import { itemsOfSubmissions } from '../work/submissions';
import { countedHandIn, dueAt, dueColumns, exercisesJson, handInsBy, isToDo } from './columns';

const routes = forStudent.homework;

const PHONE_PAGE = 20;

const PLACE = sql`"handIn" is null, "dueAt", id`;

/** Any other homework is listed only if it was handed in. */
const isAsked = sql<boolean>`(class."archivedAt" is null and ${wasThereWhenDue})`;

const listOfStudent = (isFirstPage: boolean) =>
  prepareWithSession<Inputs['homework']['homeworkForUser']>()((db, arg) => {
    const own = joinedClasses(db, arg('studentId'))
      .crossJoin('assignment')
      .crossJoin('homework')
      .innerJoin('homeworkRevision', 'homeworkRevision.id', 'homework.revisionId')
      .where(reachesMember)
      .where((eb) => eb.or([isAsked, eb.not(isToDo)]))
      .distinctOn('homework.id')
      .select([...dueColumns, countedHandIn().as('handIn')]);
    const isLater = sql<boolean>`(${PLACE}) < (select ${PLACE} from own where id = ${arg('after')})`;
    const page = db
      .with(
        (name) => name('own').materialized(),
        () => own,
      )
      .selectFrom('own')
      .$if(!isFirstPage, (all) => all.where(isLater))
      .orderBy(sql`"handIn" is null desc, "dueAt" desc, id desc`)
      .limit(sql.lit(PHONE_PAGE + 1))
      .selectAll();
    const classes = joinedClasses(db, arg('studentId')).select(joinedClassJson.as('class'));
    return db.selectNoFrom([
      jsonArrayFrom(page).as('homework'),
      jsonArrayFrom(classes).as('classes'),
    ]);
  });

// Two statements, because PostgreSQL would plan one with a null cursor afresh at every call.
const [firstPage, laterPage] = [listOfStudent(true), listOfStudent(false)];

export const homeworkForUser = forStudentInOneTrip.homework.homeworkForUser.handler(
  async ({ context, input }) => {
    const [row] = await (input.after ? laterPage : firstPage)(context, input);
    const { classes, homework } = found(row);
    const { rows, next } = pageOf(homework, PHONE_PAGE, 'id');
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
