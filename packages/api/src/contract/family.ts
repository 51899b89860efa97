import { uuid } from '@icc/domain';
import { string } from 'yup';
import { accountReply, pinHashSchema, profile } from './accounts';
import { typedPasswordSchema as password } from './fields';
import { route } from './route';
import { input, output } from './standard-schema';

const userId = uuid();

export const family = {
  /** The device makes the id, so that a repeat adds nobody. */
  addChild: route('PUT', '/family/{userId}', 'Add a student to the account')
    .input(input({ userId, ...profile }))
    .output(accountReply),

  removeChild: route('POST', '/family/{userId}/removal', 'Delete a student and all their work')
    .input(input({ userId, password }))
    .output(accountReply),

  setPin: route('PUT', '/family/{userId}/pin', "Set or remove a student's PIN")
    .input(input({ userId, pinHash: pinHashSchema }))
    .output(accountReply),

  resetPin: route('POST', '/family/{userId}/pin-reset', 'Remove a forgotten PIN')
    .input(input({ userId, password }))
    .output(accountReply),

  dataLink: route('POST', '/account/data-link', "A short-lived link to all the account's data")
    .input(input({ password }))
    .output(output({ path: string().required() })),
};
