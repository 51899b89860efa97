import { instantSchema } from '@icc/domain';
import { Text } from '@mantine/core';
import { CalendarClock } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../platform';
import { DialogButton, Form, useServerForm } from '../../../ui';
import { ZonedTimeInput } from '../../../ui/zoned-time-input';

interface DueTime {
  homeworkId: string;
  dueAt: string;
}

export function MoveDueTimeButton(due: DueTime) {
  const { t } = useTranslation('homework');
  return (
    <DialogButton variant="default" icon={CalendarClock} label={t('move')}>
      {(close) => <DueTimeForm {...due} onClose={close} />}
    </DialogButton>
  );
}

function DueTimeForm({ homeworkId, dueAt, onClose }: DueTime & { onClose: () => void }) {
  const { t } = useTranslation(['homework', 'common']);
  const { api } = useClient();
  const form = useServerForm({
    initialValues: { dueAt },
    schemas: { dueAt: instantSchema },
    submit: (values) => api.homework.moveDueTime({ homeworkId, ...values }).then(onClose),
  });

  return (
    <Form form={form} action={t('common:saveChanges')} onCancel={onClose}>
      <ZonedTimeInput
        label={t('dueTime')}
        data-autofocus
        error={form.errors.dueAt}
        value={form.values.dueAt}
        onChange={(instant) => form.setField('dueAt', instant ?? '')}
      />
      <Text size="sm" c="dimmed">
        {t('moveHelp')}
      </Text>
    </Form>
  );
}
