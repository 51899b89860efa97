import { isRecord } from '@icc/domain';
import type { CrashReporter } from '@icc/ports';
import {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyServerOptions,
} from 'fastify';

export type Log = FastifyBaseLogger;
export const LOG_LEVELS = ['error', 'warn', 'info', 'silent'] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

/** Errors quote the input that caused them, and PostgreSQL's carry whole rows. Logs keep neither. */
export const describeError = (error: Error & Partial<Pick<FastifyError, 'code'>>) => ({
  type: error.name,
  code: error.code,
  message: error.message.replace(/["'`].*["'`]/s, '"…"'),
  stack: (error.stack?.replace(error.message, '').match(/^ {4}at .*/gm) ?? []).join('\n'),
});

/** As pino numbers its levels. */
const ERROR = 50;

export const logOptions = (level: LogLevel, reportCrash?: CrashReporter) =>
  ({
    logger: {
      level,
      serializers: { err: describeError },
      hooks: {
        logMethod(args, method, severity) {
          const [details] = args;
          if (severity >= ERROR && isRecord(details) && details.err) reportCrash?.(details.err);
          method.apply(this, args);
        },
      },
    },
    // Addresses can hold media links.
    logController: new LogController({ disableRequestLogging: true }),
  }) satisfies FastifyServerOptions;
