import { sessionPlanFields, type TaughtClass } from '@icc/api';
import { CalendarPlus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../platform';
import { daysAfter } from '@icc/domain/wall-time';
import { DialogButton, Form, useServerForm } from '../../../ui';
import { useBlankSession } from '../use-blank-session';
import { PlanEditor } from './plan-editor';

export function ScheduleButton({ classes }: { classes: TaughtClass[] }) {
  const { t } = useTranslation('live');
  return (
    <DialogButton variant="default" icon={CalendarPlus} label={t('plan.label')}>
      {(close) => <ScheduleForm classes={classes} close={close} />}
    </DialogButton>
  );
}

function ScheduleForm({ classes, close }: { classes: TaughtClass[]; close: () => void }) {
  const { t } = useTranslation('live');
  const { api } = useClient();
  const blank = useBlankSession(classes);
  const form = useServerForm({
    initialValues: { ...blank, localStart: daysAfter(blank.localStart, 1), minutes: 60, weeks: 1 },
    schemas: sessionPlanFields,
    refusals: { TIME_PASSED: 'localStart', NOT_FOUND: 'classId' },
    submit: (plan) => api.live.scheduleSessions(plan).then(close),
  });

  return (
    <Form form={form} action={t('plan.action')} onCancel={close}>
      <PlanEditor
        classes={classes}
        value={form.values}
        errors={form.errors}
        onChange={form.setValues}
      />
    </Form>
  );
}
