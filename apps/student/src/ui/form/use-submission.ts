import { refusalOf, type RefusalCode } from '@icc/api';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useFailureMessage, type Wording } from './use-failure-message';

/** The type of a field error that came from the server, and so brings its own message. */
export const REFUSED = 'refused';

/** The field beside which each refusal is shown. Any other failure is the whole form's. */
export type RefusedFields<Values extends FieldValues> = Partial<Record<RefusalCode, Path<Values>>>;

export interface Submission {
  submit: () => void;
  isBusy: boolean;
  failure: string | undefined;
}

export function useSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  action: (values: Values) => Promise<unknown>,
  { fields, ...wording }: Wording & { fields?: RefusedFields<NoInfer<Values>> } = {},
): Submission {
  const describe = useFailureMessage();
  const { isSubmitting, errors } = form.formState;

  const send = form.handleSubmit(async (values) => {
    try {
      await action(values);
    } catch (error) {
      const code = refusalOf(error)?.code;
      const field = code && fields?.[code];
      const message = describe(error, wording);
      form.setError(field ?? 'root', { type: REFUSED, message }, { shouldFocus: Boolean(field) });
    }
  });

  return {
    submit() {
      if (!isSubmitting) void send();
    },
    isBusy: isSubmitting,
    failure: errors.root?.message,
  };
}
