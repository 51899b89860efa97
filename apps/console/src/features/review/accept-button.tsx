import type { Inputs } from '@icc/api';
import { Button } from '@mantine/core';
import { CheckCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../platform';
import { confirmAction, useWrite } from '../../ui';

type AcceptButtonProps = Inputs['review']['acceptAnswer'] & { text: string };

export function AcceptButton({ text, ...part }: AcceptButtonProps) {
  const { t } = useTranslation('review', { keyPrefix: 'accept' });
  const { api } = useClient();
  const accept = useWrite(() => api.review.acceptAnswer(part));
  const ask = () =>
    confirmAction({
      title: t('title', { text }),
      message: t('help'),
      action: t('action'),
      onConfirm: () => accept.mutate(),
    });

  return (
    <Button
      variant="default"
      leftSection={<CheckCheck size={16} />}
      loading={accept.isPending}
      onClick={ask}
    >
      {t('action')}
    </Button>
  );
}
