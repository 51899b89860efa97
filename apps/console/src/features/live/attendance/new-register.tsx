import { sessionPlanFields, type TaughtClass } from '@icc/api';
import { ClipboardCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useClient } from '../../../platform';
import { DialogButton, Form, useServerForm } from '../../../ui';
import { SessionFields } from '../session-fields';
import { useBlankSession } from '../use-blank-session';

export function NewRegisterButton({ classes }: { classes: TaughtClass[] }) {
  const { t } = useTranslation('live');
  return (
    <DialogButton variant="default" icon={ClipboardCheck} label={t('attendance.take')}>
      {(close) => <NewRegisterForm classes={classes} onCancel={close} />}
    </DialogButton>
  );
}

function NewRegisterForm({ classes, onCancel }: { classes: TaughtClass[]; onCancel: () => void }) {
  const { t } = useTranslation('live');
  const { api } = useClient();
  const navigate = useNavigate();
  const form = useServerForm({
    initialValues: useBlankSession(classes),
    schemas: sessionPlanFields,
    refusals: { NOT_FOUND: 'classId' },
    async submit(values) {
      const { id } = await api.live.createRegister(values);
      await navigate(`/live/attendance/${id}`);
    },
  });

  return (
    <Form form={form} action={t('attendance.start')} onCancel={onCancel}>
      <SessionFields
        classes={classes}
        value={form.values}
        errors={form.errors}
        onChange={form.setValues}
      />
    </Form>
  );
}
