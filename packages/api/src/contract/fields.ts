import {
  filledText,
  hasText,
  integer,
  LANGUAGES,
  LIMITS,
  list,
  localisedText,
  oneOf,
  toWesternDigits,
  uuid,
} from '@icc/domain';
import { array, string, type ISchema } from 'yup';

// Forms and the server share these, so that each rule is declared once.

export const emailSchema = string().required().max(LIMITS.email).email();

export const passwordSchema = string().required().min(LIMITS.passwordMin).max(LIMITS.passwordMax);

/** One that is being checked, and so may be wrong in any way. */
export const typedPasswordSchema = string().defined().max(LIMITS.passwordMax);

export const normaliseEmailCode = (typed: string) => toWesternDigits(typed).replace(/\D/g, '');

export const emailCodeSchema = string()
  .required()
  .max(20)
  .test('emailCode', (typed = '') => normaliseEmailCode(typed).length === 6);

export const nameSchema = filledText(LIMITS.name);

export const languageSchema = oneOf(LANGUAGES);

export const titleSchema = localisedText(LIMITS.title);

export const descriptionSchema = localisedText(LIMITS.description);

export const courseTitleSchema = titleSchema.test(
  'filled',
  // yup runs a record's own tests before it has checked the fields.
  (title) => !titleSchema.isValidSync(title, { strict: true }) || hasText(title),
);

export const timeZoneSchema = filledText(LIMITS.name).test('timeZone', (timeZone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
});

/**
 * An editor names each version that it saves. `basedOn` holds the last version that it knows to be
 * stored and those it has sent since, so that a lost reply never looks like someone else's edit.
 */
export const versionFields = { version: uuid(), basedOn: list(uuid(), 100).min(1) };

export const count = () => integer(0, Number.MAX_SAFE_INTEGER);

/** ISO 8601. */
export const timestamp = () => string().required();

/** A list in a reply. Its length is bounded where its rows are written, or by its page. */
export const rows = <T>(row: ISchema<T>) => array(row).required();
