import { filledText, flag, oneOf, record, text, uuid } from '@icc/domain';
import { string } from 'yup';
import { APPS } from '../protocol';
import {
  count,
  emailCodeSchema,
  emailSchema,
  languageSchema,
  nameSchema,
  passwordSchema,
  rows,
  typedPasswordSchema,
} from './fields';
import { done, route } from './route';
import { input, output } from './standard-schema';

const token = filledText(1_000);

export const profile = { displayName: nameSchema, language: languageSchema };

/** SHA-256 of the student's id and PIN. Null where there is no PIN. */
export const pinHashSchema = string()
  .defined()
  .nullable()
  .matches(/^[\da-f]{64}$/);

const user = record({ id: uuid(), ...profile, pinHash: pinHashSchema });

/** A student session lists the account's students, and a console session its one teacher. */
const account = record({ id: uuid(), email: emailSchema, users: rows(user) });

export const accountReply = output({ account });

const device = {
  app: oneOf(APPS),
  /** Browsers get the refresh token as an httpOnly cookie. Phones keep it in secure storage. */
  delivery: oneOf(['cookie', 'body']),
};

const session = output({
  accessToken: token,
  expiresInSeconds: count(),
  refreshToken: token.nullable(),
  account,
});

const proof = { email: emailSchema, code: emailCodeSchema };
const heldSession = input({ ...device, refreshToken: text(1_000).optional() });

export const accounts = {
  requestCode: route('POST', '/auth/code', 'Email a six-digit code')
    .input(
      input({
        email: emailSchema,
        purpose: oneOf(['signUp', 'signIn', 'resetPassword']),
        language: languageSchema,
      }),
    )
    .output(done),

  signUp: route('POST', '/auth/sign-up', 'Create a student account with an emailed code')
    .input(input({ ...proof, ...profile, password: passwordSchema, delivery: device.delivery }))
    .output(session),

  signIn: route('POST', '/auth/sign-in', 'Sign in with a password')
    .input(input({ email: emailSchema, password: typedPasswordSchema, ...device }))
    .output(session),

  signInWithCode: route('POST', '/auth/sign-in-with-code', 'Sign in with an emailed code')
    .input(input({ ...proof, ...device }))
    .output(session),

  resetPassword: route('POST', '/auth/reset-password', 'Set a password and end other sessions')
    .input(input({ ...proof, password: passwordSchema, ...device }))
    .output(session),

  refresh: route('POST', '/auth/refresh', 'Exchange a refresh token for new tokens')
    .input(heldSession)
    .output(session),

  signOut: route('POST', '/auth/sign-out', 'End the session').input(heldSession).output(done),

  invitation: route('POST', '/auth/invitation', 'Read the invitation behind an emailed link')
    .input(input({ token }))
    .output(output({ email: emailSchema, instituteName: nameSchema, hasAccount: flag() })),

  /** Where the address has an account already, `password` is that account's. */
  acceptInvitation: route('POST', '/auth/accept-invitation', 'Become a teacher')
    .input(input({ token, ...profile, password: passwordSchema, delivery: device.delivery }))
    .output(session),

  /** A teacher names a successor for their ownership, and for classes that they teach alone. */
  deleteAccount: route('POST', '/auth/delete-account', 'Delete an account and all that it holds')
    .input(
      input({ email: emailSchema, password: typedPasswordSchema, successorId: uuid().optional() }),
    )
    .output(output({ accountId: uuid(), userIds: rows(uuid()) })),

  me: route('GET', '/account', 'The signed-in account').output(accountReply),

  updateProfile: route('PUT', '/users/{userId}', 'Change a name and language')
    .input(input({ userId: uuid(), ...profile }))
    .output(accountReply),
};
