import { UnreachableError } from '@icc/api';
import { Button, Group, Stack } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../platform';
import { Notice } from '../notice';

interface FormProps {
  form: { onSubmit: ComponentProps<'form'>['onSubmit']; isPending: boolean; failure: Error | null };
  /** The verb on the button. */
  action: string;
  destructive?: boolean;
  /** Replaces the usual words for a server that can't be reached. */
  unreachable?: string;
  onCancel?: () => void;
  children: ReactNode;
}

export function Form({ form, action, destructive, unreachable, onCancel, children }: FormProps) {
  const { t } = useTranslation();
  const { onSubmit, isPending, failure } = form;
  const ownWords = failure instanceof UnreachableError ? unreachable : undefined;

  return (
    <form noValidate onSubmit={onSubmit}>
      <Stack>
        {children}
        {failure && <Notice tone="wrong" message={ownWords ?? errorMessage(failure)} />}
        <Group justify="end" gap="sm" mt="xs">
          {onCancel && (
            <Button variant="default" onClick={onCancel}>
              {t('cancel')}
            </Button>
          )}
          <Button
            type="submit"
            color={destructive ? 'wrong' : undefined}
            loading={isPending}
            fullWidth={!onCancel}
            size={onCancel ? 'sm' : 'lg'}
            fz={onCancel ? 'sm' : 'md'}
          >
            {action}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
