import { sql } from 'kysely';

/** Gives a function that puts every table back as it is now. */
export async function restorePoint(db) {
  const { rows: tables } = await sql`
    select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER'
    group by table_name`.execute(db);

  // Foreign keys are checked at the end of a statement, so within one the order doesn't matter.
  const atOnce = (step) => `with ${tables.map((table, at) => `t${at} as (${step(table)})`)}
    select true into done;`;
  const script = `
    drop schema if exists kept cascade;
    create schema kept;
    ${tables.map(({ name }) => `create table kept.${name} as table ${name};`).join('')}
    create function kept.restore(out done boolean) language plpgsql as $$ begin
      ${atOnce(({ name }) => `delete from ${name}`)}
      ${atOnce(({ name, columns }) => `insert into ${name} (${columns}) overriding system value select ${columns} from kept.${name}`)}
    end $$`;
  await sql.raw(script).execute(db);

  return () => sql`select kept.restore()`.execute(db);
}
