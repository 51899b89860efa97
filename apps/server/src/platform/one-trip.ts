import type { Compilable, Expression, SqlBool } from 'kysely';
import { claimedSession, ownStudent, usersOfSession } from './caller';
import { exists } from './database/columns';
import type { Database } from './database/connect';
import { prepare, type Arg } from './database/prepare';
import { callerIn, forAnyone, type RequestContext } from './routes';

// A round trip to PostgreSQL is a fifth of what a student's busiest requests cost. So theirs make
// the checks of `forStudent` inside their first statement.

/** Its handler must begin with a statement from `prepareWithSession`. */
export const forStudentInOneTrip = forAnyone.use(async ({ context, next }) =>
  next({
    context: { sessionId: await claimedSession(context, context.request.headers.authorization) },
  }),
);

interface Asker {
  sessionId: string;
  studentId: string;
}

type Filterable<Row> = { where(condition: Expression<SqlBool>): Compilable<Row> };

export const prepareWithSession =
  <Args extends { studentId: string }>() =>
  <Row>(build: (db: Database, arg: Arg<Args & Asker>) => Filterable<Row>) => {
    const statement = prepare<Args & Asker>()((db, arg) => {
      const signedIn = usersOfSession(db, arg('sessionId'))
        .where('user.id', '=', arg('studentId'))
        .where('user.role', '=', 'student');
      return build(db, arg).where(exists(signedIn));
    });

    return async (context: RequestContext & { sessionId: string }, args: Args) => {
      const rows = await statement(
        context.db,
        Object.assign({}, args, { sessionId: context.sessionId }),
      );
      // No rows may mean an ended session or another family's student, each with its own refusal.
      if (rows.length === 0) ownStudent(await callerIn(context), args.studentId);
      return rows;
    };
  };
