import type { TaughtClass } from '@icc/api';
import { Group, Text } from '@mantine/core';
import { CalendarClock, Users, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats, useInstitute } from '../../../platform';
import { Form, Khatam, Notice, useServerForm } from '../../../ui';
import type { OpenDraft } from './use-open-draft';

function Fact({
  icon: Icon,
  label,
  children,
}: {
  icon: LucideIcon;
  label: string;
  children: ReactNode;
}) {
  return (
    <Group role="group" aria-label={label} gap="sm" wrap="nowrap" align="start">
      <Khatam>
        <Icon size={16} />
      </Khatam>
      <div style={{ textWrap: 'balance' }}>
        <Text size="sm" c="dimmed">
          {label}
        </Text>
        {children}
      </div>
    </Group>
  );
}

export function Recipients({
  classes,
  otherCount = 0,
}: {
  classes: TaughtClass[];
  otherCount?: number;
}) {
  const { t } = useTranslation(['assistant', 'common']);
  return (
    <Fact icon={Users} label={t('approval.to')}>
      {classes.map(({ id, name, studentCount }) => (
        <Text key={id}>
          <Text component="bdi" fw={700}>
            {name}
          </Text>
          {' · '}
          {t('common:count.students', { count: studentCount })}
        </Text>
      ))}
      {otherCount > 0 && <Text>{t('approval.others', { total: otherCount })}</Text>}
      {classes.length + otherCount === 0 && <Text>{t('approval.nobodyYet')}</Text>}
    </Fact>
  );
}

/** Without an instant, it happens on approval. */
export function When({
  label,
  instant,
  details,
}: {
  label?: string;
  instant?: string | null;
  details?: string;
}) {
  const { t } = useTranslation(['assistant', 'common']);
  const formats = useFormats();
  const { timeZone } = useInstitute();
  return (
    <Fact icon={CalendarClock} label={label ?? t('approval.when')}>
      <Text fw={700}>{instant ? formats.weekdayTime(instant) : t('approval.atOnce')}</Text>
      {details && <Text>{details}</Text>}
      {instant && (
        <Text size="sm" c="dimmed">
          {t('common:instituteTime', { zone: timeZone })}
        </Text>
      )}
    </Fact>
  );
}

export function MisquoteWarning({ draft }: { draft: OpenDraft }) {
  const { t } = useTranslation('assistant');
  return draft.misquotes.length > 0 && <Notice tone="awaiting" message={t('approval.misquoted')} />;
}

export function ApprovalForm(props: {
  draft: OpenDraft;
  onCancel: () => void;
  children: ReactNode;
}) {
  const { draft, onCancel, children } = props;
  const { t } = useTranslation('assistant');
  const form = useServerForm({ initialValues: {}, schemas: {}, submit: draft.approve });
  return (
    <Form form={form} action={t('approval.action')} onCancel={onCancel}>
      <MisquoteWarning draft={draft} />
      {children}
    </Form>
  );
}
