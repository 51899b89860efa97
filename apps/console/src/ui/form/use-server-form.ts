import { refusalOf, type RefusalCode } from '@icc/api';
import type { Validator } from '@icc/domain';
import { useForm, type FormErrors } from '@mantine/form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { errorMessage, problemWith } from '../../platform';

interface ServerFormOptions<Values> {
  initialValues: Values;
  /** The contract's own schemas, so that the form refuses what the server would. */
  schemas: { [Field in keyof Values]?: Validator<unknown> };
  /** The field beside which each refusal belongs. */
  refusals?: Partial<Record<RefusalCode, keyof Values & string>>;
  submit: (values: Values) => Promise<unknown>;
}

export function useServerForm<Values extends Record<string, unknown>>(
  options: ServerFormOptions<Values>,
) {
  const { initialValues, schemas, refusals, submit } = options;
  const queryClient = useQueryClient();

  const form = useForm<Values>({
    initialValues,
    validate: (values) =>
      Object.fromEntries(
        Object.entries(values).map(([field, value]) => [
          field,
          schemas[field] && problemWith(schemas[field], value),
        ]),
      ),
  });
  const focusFirst = (errors: FormErrors) =>
    form.getInputNode(Object.keys(errors)[0] ?? '')?.focus();

  function fieldOf(error: unknown) {
    const refusal = refusalOf(error);
    const field = refusal && (refusals?.[refusal.code] ?? refusal.data.path?.split('.')[0]);
    return field && field in initialValues ? field : null;
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: Values) => submit(values),
    onSuccess: () => void queryClient.invalidateQueries({}, { cancelRefetch: false }),
    onError(refused) {
      const field = fieldOf(refused);
      if (!field) return;
      const errors = { [field]: errorMessage(refused) };
      form.setErrors(errors);
      focusFirst(errors);
    },
  });

  return {
    values: form.values,
    field: form.getInputProps,
    setField: form.setFieldValue,
    setValues: form.setValues,
    errors: form.errors,
    onSubmit: form.onSubmit((values) => mutate(values), focusFirst),
    isPending,
    /** A failure that is no field's fault. */
    failure: fieldOf(error) ? null : error,
  };
}
