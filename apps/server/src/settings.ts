import { existsSync } from 'node:fs';
import { number, object, string, ValidationError, type InferType, type Schema } from 'yup';
import { LOG_LEVELS } from './platform/log';
import { SetupError } from './platform/setup-error';

const address = (pattern: RegExp, advice: string) =>
  string()
    .required(`Set \${path} to ${advice}.`)
    .test(
      'address',
      `Set \${path} to ${advice}.`,
      (value) => !value || (pattern.test(value) && URL.canParse(value)),
    );

const SECRET_ADVICE = 'Set SECRET to 32 or more random characters, as from "openssl rand -hex 32".';
const PORT_ADVICE = 'Set PORT to a number from 1 to 65535.';
const FROM_ADVICE = 'Set MAIL_FROM to the address from which mail is sent.';

const neededWith = (other: string, advice: string) =>
  string()
    .default('')
    .when(other, {
      is: Boolean,
      then: (secret) => secret.required(`Set \${path} to ${advice}.`),
    });

const bucketKey = neededWith('S3_URL', "the bucket's key");

export const adminSettings = object({
  DATABASE_URL: address(
    /^postgres(ql)?:\/\//,
    'an address like postgres://role:password@host/database',
  ),
  SECRET: string().required(SECRET_ADVICE).min(32, SECRET_ADVICE),
  PUBLIC_URL: address(
    /^https?:\/\/[^/?#]+$/,
    'the address that people open, with no path, like https://learn.example.org',
  ).transform((url: string) => url.replace(/\/$/, '')),
});

const SECONDS_ADVICE = 'Set MODEL_TIMEOUT_SECONDS to a number from 1 to 300.';

export const modelSettings = object({
  DRAFTER_URL: address(
    /^https?:\/\/[^@]+$/,
    'an address like https://api.openai.com/v1',
  ).optional(),
  DRAFTER_MODEL: string()
    .default('')
    .when('DRAFTER_URL', ([url], model) =>
      url ? model.required("Set DRAFTER_MODEL to the model's name.") : model,
    ),
  DRAFTER_KEY: string(),
  TRANSCRIBER_URL: address(
    /^https?:\/\/[^@]+$/,
    'a whole address like https://api.openai.com/v1/audio/transcriptions',
  ).optional(),
  TRANSCRIBER_MODEL: string().default('whisper-1'),
  TRANSCRIBER_KEY: string(),
  // Node's fetch gives up on a silent server after 300 s.
  MODEL_TIMEOUT_SECONDS: number()
    .typeError(SECONDS_ADVICE)
    .integer(SECONDS_ADVICE)
    .min(1, SECONDS_ADVICE)
    .max(300, SECONDS_ADVICE)
    .default(120),
});

export const serverSettings = adminSettings.concat(modelSettings).shape({
  SMTP_URL: address(/^smtps?:\/\//, 'an address like smtp://name:password@host:587'),
  MAIL_FROM: string().required(FROM_ADVICE).matches(/.@./, FROM_ADVICE),
  FILES_DIR: string()
    .default('')
    .when('S3_URL', ([url], folder) =>
      url
        ? folder
        : folder.required(
            'Set FILES_DIR to the folder that will keep uploaded files, or set S3_URL.',
          ),
    ),
  S3_URL: address(/^https?:\/\//, "the bucket's address").optional(),
  S3_REGION: string().default('us-east-1'),
  S3_ACCESS_KEY_ID: bucketKey,
  S3_SECRET_ACCESS_KEY: bucketKey,
  JANUS_URL: address(/^wss?:\/\//, 'an address like ws://127.0.0.1:8188').optional(),
  JANUS_SECRET: neededWith('JANUS_URL', "the secret in Janus's configuration"),
  TURN_URLS: string().matches(
    /^turns?:[^\s,/]+(\s*,\s*turns?:[^\s,/]+)*$/,
    'Set TURN_URLS to comma-separated addresses like turns:turn.example.org:443.',
  ),
  TURN_SECRET: neededWith('TURN_URLS', "the TURN server's shared secret"),
  SENTRY_DSN: address(/^https?:\/\/.+@/, "your Sentry project's DSN").optional(),
  IOS_APP_ID: string(),
  ANDROID_APP_ID: string(),
  HOST: string().default('127.0.0.1'),
  PORT: number()
    .typeError(PORT_ADVICE)
    .integer(PORT_ADVICE)
    .min(1, PORT_ADVICE)
    .max(65_535, PORT_ADVICE)
    .default(4000),
  PUSH_PROVIDER: string().oneOf(['expo'], 'Set PUSH_PROVIDER to "expo", or leave it out.'),
  EXPO_ACCESS_TOKEN: string(),
  TRUSTED_PROXIES: string(),
  LOG_LEVEL: string().oneOf(LOG_LEVELS).default('info'),
});

/** The environment, over `.env`. An empty value counts as unset. */
export function environment(): Record<string, string | undefined> {
  if (existsSync('.env')) process.loadEnvFile();
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
}

export function readSettings<S extends Schema>(schema: S, values = environment()): InferType<S> {
  try {
    return schema.validateSync(values, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new SetupError([...new Set(error.errors)].join('\n'));
  }
}
