/** Something that the person starting the server must mend. Its message says how. */
export class SetupError extends Error {}

const UNREACHABLE =
  'PostgreSQL could not be reached: start it, or set DATABASE_URL in .env to its address.';
const REFUSED_PASSWORD =
  'PostgreSQL refused the password: set DATABASE_URL in .env to postgres://ROLE:PASSWORD@HOST/DATABASE.';

const ADVICE: Record<string, string> = {
  ECONNREFUSED: UNREACHABLE,
  ENOTFOUND: UNREACHABLE,
  EAI_AGAIN: UNREACHABLE,
  EHOSTUNREACH: UNREACHABLE,
  ENETUNREACH: UNREACHABLE,
  ETIMEDOUT: UNREACHABLE,
  '28P01': REFUSED_PASSWORD,
  '28000':
    'PostgreSQL does not know this role or let it in: create it with "createuser --createdb --pwprompt ROLE", and name it in DATABASE_URL.',
  '3D000':
    'The database in DATABASE_URL does not exist: create it with "createdb -E UTF8 -T template0 NAME".',
  '42501':
    'The role in DATABASE_URL lacks a right: let it create databases with "ALTER ROLE name CREATEDB", or make it the owner of its database.',
  EADDRINUSE: 'The port is in use: stop the program that has it, or set PORT to another.',
};

/** One sentence on what to do about a failure to start; undefined where the cause is a bug. */
function adviceFor(error: unknown): string | undefined {
  if (error instanceof SetupError) return error.message;
  if (!(error instanceof Error)) return undefined;
  // pg gives no code for a missing password, a silent host or a missing socket file.
  if (error.message.startsWith('SASL:')) return REFUSED_PASSWORD;
  if (/^(Connection terminated|timeout expired|connect ENOENT)/.test(error.message))
    return UNREACHABLE;
  return 'code' in error ? ADVICE[String(error.code)] : undefined;
}

export function exitWithAdvice(error: unknown): never {
  console.error(adviceFor(error) ?? error);
  process.exit(1);
}
