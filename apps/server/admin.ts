import { parseArgs } from 'node:util';
import { CONSOLE_PATH, emailSchema, languageSchema, nameSchema, timeZoneSchema } from '@icc/api';
import { parse, record } from '@icc/domain';
import { runMigrations } from 'graphile-worker';
import { createInstitute } from './src/features/institute/create-institute';
import { connect } from './src/platform/database/connect';
import { migrate } from './src/platform/database/migrate';
import { createSecrets } from './src/platform/secrets';
import { exitWithAdvice, SetupError } from './src/platform/setup-error';
import { adminSettings, readSettings } from './src/settings';

const USAGE = `Creates an institute and invites its owner:
  npm run admin -- --name "Al-Noor Institute" --owner head@example.org [--time-zone Europe/Paris] [--language en|fr|ar|ur]`;

const optionsSchema = record({
  name: nameSchema,
  owner: emailSchema,
  'time-zone': timeZoneSchema,
  language: languageSchema,
});

function typedOptions() {
  try {
    return parseArgs({
      options: {
        name: { type: 'string' },
        owner: { type: 'string' },
        'time-zone': { type: 'string', default: Intl.DateTimeFormat().resolvedOptions().timeZone },
        language: { type: 'string', default: 'en' },
      },
    }).values;
  } catch {
    throw new SetupError(USAGE);
  }
}

async function main() {
  const options = parse(optionsSchema, typedOptions());
  if (!options.ok)
    throw new SetupError(`--${options.violation.path} is missing or wrong. ${USAGE}`);
  const { name, owner: ownerEmail, 'time-zone': timeZone, language } = options.value;

  const settings = readSettings(adminSettings);
  const { db, pool } = connect(settings.DATABASE_URL, exitWithAdvice);
  await migrate(db);
  await runMigrations({ pgPool: pool });

  const link = await createInstitute(
    { db, secrets: createSecrets(settings.SECRET), consoleUrl: settings.PUBLIC_URL + CONSOLE_PATH },
    { name, ownerEmail, timeZone, language },
  );
  await db.destroy();
  console.log(
    `${name} is ready. The running server mails this invitation to ${ownerEmail}:\n${link}`,
  );
}

main().catch(exitWithAdvice);
