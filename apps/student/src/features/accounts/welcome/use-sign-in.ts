import type { Client, Tokens } from '@icc/api';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useSubmission, type RefusedFields } from '../../../ui/form';
import { useAccountKeeper } from '../account-provider';

/** Follows the student from one way of signing in to another, outside the browser's history. */
export const typedEmail = create(() => '');

export function useUnavailableWording() {
  const unavailable = useTranslation('accounts').t('signIn.unavailable');
  return { unreachable: unavailable, unexpected: unavailable };
}

/** Submits a form whose request, if it succeeds, signs the student in. */
export function useSignIn<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  request: (values: Values, client: Client) => Promise<Tokens>,
  fields?: RefusedFields<NoInfer<Values>>,
) {
  const keeper = useAccountKeeper();

  async function signIn(values: Values) {
    // A new session's token takes the place of the one that could still end the old session.
    await keeper.repeatSignOut();
    await keeper.signIn(await request(values, keeper.client));
    typedEmail.setState('');
  }

  return useSubmission(form, signIn, { fields, ...useUnavailableWording() });
}
