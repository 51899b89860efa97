import { sql } from 'kysely';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { parentsOf, unionOf, type Row, type Rows } from '../../platform/database/foreign-keys';
import type { DB } from '../../platform/database/tables';
import { filesOf, type Belongings } from '../accounts/belongings';
import { isStillSent } from '../media/voice-notes';

/** Credentials, and `parts`, whose verdicts give away the key of a test that can be sat again. */
const WITHHELD = ['passwordHash', 'pinHash', 'generation', 'token', 'fileKey', 'parts', 'key'];

/** What makes a record readable: the class, lesson or question that it names. */
const REFERRED: { [Table in keyof DB]?: (keyof DB[Table] & string)[] } = {
  class: ['id', 'name'],
  lessonRevision: ['id', 'lessonId', 'title'],
  homeworkRevision: ['id', 'homeworkId', 'title'],
  exerciseRevision: ['id', 'kind', 'prompt', 'question', 'points'],
};

/** Every table of the account's own rows. A column that names someone else is left out. */
export async function* ownRecords(db: Database, { keys, tables }: Belongings) {
  for (const [table, own] of tables) {
    const otherPeople = keys
      .filter((key) => key.table === table && key.parent === 'user' && !key.cascades)
      .flatMap(({ columns }) => columns);
    const { rows } = await sql<{ record: Row }>`
      select to_jsonb(own) - ${[...WITHHELD, ...otherPeople]}::text[] as record from (${own}) as own
      -- A mark that was undone may have been meant for a classmate.
      where to_jsonb(own) ->> 'withdrawnAt' is null
    `.execute(db);
    yield { table, rows: rows.map(({ record }) => record) };
  }
}

export async function* referredRecords(db: Database, { keys, tables }: Belongings) {
  for (const [table, columns] of Object.entries(REFERRED)) {
    const referred = keys.flatMap((key): Rows[] => {
      const own = tables.get(key.table);
      return own && key.parent === table ? [parentsOf(own, key)] : [];
    });
    const shown = sql.join(columns.map((column) => sql.id(column)));
    const { rows } = await sql<Row>`select ${shown} from (${unionOf(referred)}) as named`.execute(
      db,
    );
    yield { table, rows };
  }
}

/** Their recordings, and the voice notes that were not taken back. */
export function ownFiles(db: Database, userIds: string[]) {
  const notes = db
    .selectFrom('voiceNoteRecipient as recipient')
    .where('recipient.studentId', '=', anyOf(userIds))
    .where(isStillSent)
    .select('mediaId');
  return filesOf(db, userIds)
    .where((eb) => eb('purpose', '=', 'recording').or('id', 'in', notes))
    .execute();
}
