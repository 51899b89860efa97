import { sql } from 'kysely';
import { taughtClasses } from '../../platform/access';
import type { Database } from '../../platform/database/connect';
import { pageOf } from '../../platform/paging';
import { forTeacher } from '../../platform/routes';
import { taughtClassJson } from './columns';
import { runningClassesOf } from './taught-class';

const routes = forTeacher.classes;

const PAGE_SIZE = 20;

async function archivedPage(db: Database, teacherId: string, after?: string) {
  const last = taughtClasses(db, teacherId)
    .where('class.id', '=', after ?? null)
    .select(['class.createdAt', 'class.id']);
  const fetched = await taughtClasses(db, teacherId)
    .where('class.archivedAt', 'is not', null)
    .$if(after !== undefined, (all) =>
      all.where(sql<boolean>`(class."createdAt", class.id) < ${last}`),
    )
    .orderBy('class.createdAt', 'desc')
    .orderBy('class.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .select(['class.id', taughtClassJson.as('class')])
    .execute();
  const { rows, next } = pageOf(fetched, PAGE_SIZE, 'id');
  return { archived: rows.map((row) => row.class), next };
}

export const classes = routes.classes.handler(async ({ context: { db, teacher } }) => ({
  classes: await runningClassesOf(db, teacher),
  ...(await archivedPage(db, teacher.id)),
}));

export const archivedClasses = routes.archivedClasses.handler(({ context, input }) =>
  archivedPage(context.db, context.teacher.id, input.after),
);
