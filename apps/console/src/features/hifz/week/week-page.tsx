import { plannedDates } from '@icc/domain';
import { Button, Stack, Tabs } from '@mantine/core';
import { CalendarCheck, Ear, UserPlus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useClient, useRouteId } from '../../../platform';
import { EmptyState, Loaded, Notice, Page, Rows, useWrite } from '../../../ui';
import { useHifzClass, type HifzClass } from '../use-hifz-class';
import { useWording } from '../use-wording';
import { StudentRow } from './student-row';
import styles from './week.module.css';

function Week({ class: { id: classId, name }, today, students }: HifzClass) {
  const { t } = useTranslation(['hifz', 'classes']);
  const { api } = useClient();
  const { day } = useWording();
  const confirm = useWrite(() => api.hifz.confirmPortions({ classId }));
  const [chosen, choose] = useState<string | null>(null);
  const dates = plannedDates(today);
  const date = dates.find((each) => each === chosen) ?? today;
  const planned = students.filter(({ plan }) => plan);
  const firstOpen = dates.find((each) =>
    planned.some(({ confirmedUntil }) => each > (confirmedUntil ?? '')),
  );
  const inFull = (shown = today) => day(shown, { weekday: 'long', day: 'numeric', month: 'long' });

  const hear = planned.length > 0 && (
    <Button component={Link} to="hear" leftSection={<Ear size={18} />}>
      {t('hear.title')}
    </Button>
  );
  const isConfirmed = planned.length > 0 && !firstOpen;

  return (
    <Page
      title={t('title')}
      back={{ to: `/classes/${classId}`, label: name }}
      subtitle={isConfirmed ? t('confirmed', { date: inFull(dates.at(-1)) }) : t('help')}
      actions={hear}
    >
      {firstOpen && (
        <Notice
          tone="awaiting"
          icon={CalendarCheck}
          message={t('proposed', { date: inFull(firstOpen) })}
        >
          <Button loading={confirm.isPending} onClick={() => confirm.mutate()}>
            {t('confirm')}
          </Button>
        </Notice>
      )}
      {students.length === 0 ? (
        <EmptyState
          icon={UserPlus}
          title={t('classes:roster.none')}
          message={t('classes:roster.noneHelp')}
        />
      ) : (
        <Tabs value={date} onChange={choose}>
          <Stack>
            <Tabs.List className={styles.days}>
              {dates.map((each) => (
                <Tabs.Tab key={each} value={each}>
                  {each === today ? t('today') : day(each, { weekday: 'short', day: 'numeric' })}
                </Tabs.Tab>
              ))}
            </Tabs.List>
            <Tabs.Panel value={date}>
              <Rows label={inFull(date)}>
                {students.map((student) => (
                  <StudentRow key={student.id} {...{ classId, student, date }} />
                ))}
              </Rows>
            </Tabs.Panel>
          </Stack>
        </Tabs>
      )}
    </Page>
  );
}

export function WeekPage() {
  const query = useHifzClass(useRouteId('classId'));
  return <Loaded query={query}>{(week) => <Week {...week} />}</Loaded>;
}
