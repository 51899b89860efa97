/** Every way in which the server says no. The apps put each code into the reader's language. */
export const REFUSALS = {
  /** Its data is the `Violation`. */
  INVALID_INPUT: { status: 400, message: 'The input breaks a rule.' },
  WRONG_CREDENTIALS: { status: 400, message: 'The email address or password is wrong.' },
  WRONG_PASSWORD: { status: 400, message: 'The password is wrong.' },
  WRONG_CODE: { status: 400, message: 'The code is wrong or has expired.' },
  COMMON_PASSWORD: { status: 400, message: 'That password is too common.' },
  /** The access token is missing or stale: refresh it. */
  UNAUTHORIZED: { status: 401, message: 'A valid access token is needed.' },
  /** The one answer that signs a device out. Its data is `{ isDeleted }`, of the account. */
  SESSION_ENDED: { status: 401, message: 'The session has ended. Sign in again.' },
  NOT_A_TEACHER: { status: 403, message: 'This account does not teach at an institute.' },
  REMOVED_FROM_CLASS: { status: 403, message: 'A teacher removed this student from the class.' },
  /** Missing and forbidden answer alike. */
  NOT_FOUND: { status: 404, message: 'Not found.' },
  CODE_NOT_RECOGNISED: { status: 404, message: 'Code not recognised.' },
  ALREADY_A_TEACHER: { status: 409, message: 'This account already teaches at an institute.' },
  CLASS_NOT_OPEN: { status: 409, message: 'Class not open.' },
  CLASS_ENDED: { status: 409, message: 'The live class has ended.' },
  LIVE_NOT_SET_UP: { status: 409, message: 'This server is not set up for live classes.' },
  TIME_PASSED: { status: 409, message: 'That time has passed.' },
  ALREADY_A_COLLEAGUE: { status: 409, message: 'This address already teaches at the institute.' },
  CLASS_ARCHIVED: { status: 409, message: 'The class is archived.' },
  HAND_OVER_FIRST: { status: 409, message: 'The institute or a class would be left with nobody.' },
  STALE_VERSION: { status: 409, message: 'Someone else has saved a newer version.' },
  /** Its data is `{ limit }`. */
  LIMIT_REACHED: { status: 409, message: 'A limit has been reached.' },
  /** Its data is `{ limit }`, in bytes. */
  TOO_LARGE: { status: 413, message: 'The request is too large.' },
  UNSUPPORTED_FILE: { status: 415, message: 'This kind of file cannot be used here.' },
  DAMAGED_FILE: { status: 422, message: 'The file is damaged or incomplete.' },
  EMPTY_FILE: { status: 422, message: 'The file is empty.' },
  /** Its data is `{ limit }`, in minutes. */
  TOO_LONG: { status: 422, message: 'The recording is too long.' },
  /** Its data is `{ limit }`, in megapixels. */
  TOO_MANY_PIXELS: { status: 422, message: 'The picture has too many pixels.' },
  /** Its data is `{ problems }`. */
  NOT_PUBLISHABLE: { status: 422, message: 'The lesson has problems to mend first.' },
  /** Its data is `{ reason }`. */
  ASSISTANT_FAILED: { status: 424, message: 'The assistant has nothing to show.' },
  /** Its data is `{ retryAfterSeconds }`. */
  TOO_MANY_TRIES: { status: 429, message: 'Too many tries. Wait, then try again.' },
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export const isRefusalCode = (code: unknown): code is RefusalCode =>
  typeof code === 'string' && Object.hasOwn(REFUSALS, code);
