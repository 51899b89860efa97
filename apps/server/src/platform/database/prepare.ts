import { sql, type Compilable, type CompiledQuery, type Expression, type Kysely } from 'kysely';
import type { DB } from './tables';

/** A value, or its place in a prepared statement. */
export type Operand<T = string> = T | Expression<T>;

export type Arg<Args> = <Name extends keyof Args>(name: Name) => Expression<Args[Name]>;

class Placeholder<Args> {
  constructor(readonly pick: (args: Args) => unknown) {}
}

const names = new Map<string, string>();

export const statementName = (text: string) => names.get(text);

/**
 * For the busiest queries: Kysely builds the SQL once, and PostgreSQL plans it once for each
 * connection. Building and planning otherwise cost several times more than running it.
 */
export const prepare =
  <Args>() =>
  <Row>(build: (db: Kysely<DB>, arg: Arg<Args>) => Compilable<Row>) => {
    let compiled: CompiledQuery<Row> | undefined;

    return async (db: Kysely<DB>, args: Args): Promise<Row[]> => {
      if (!compiled) {
        compiled = build(db, (name) => sql`${new Placeholder<Args>((all) => all[name])}`).compile();
        if (!names.has(compiled.sql)) names.set(compiled.sql, `icc${names.size}`);
      }
      const parameters = compiled.parameters.map((value) =>
        value instanceof Placeholder ? value.pick(args) : value,
      );
      return (await db.executeQuery<Row>(Object.assign({}, compiled, { parameters }))).rows;
    };
  };
