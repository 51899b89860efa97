import { Menu } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormats, useQueries } from '../../../platform';
import { ActionsMenu, Loaded, Row, Rows } from '../../../ui';
import { useCancel } from './use-cancel';

export function LaterDates({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('live', { keyPrefix: 'coming' });
  const { weekdayTime } = useFormats();
  const cancel = useCancel();
  const query = useQuery(useQueries().live.laterSessions.queryOptions({ input: { sessionId } }));

  return (
    <Loaded query={query}>
      {({ sessions }) => (
        <Rows label={t('dates')}>
          {sessions.map((session) => (
            <Row key={session.id} title={weekdayTime(session.startsAt)}>
              <ActionsMenu name={weekdayTime(session.startsAt)}>
                <Menu.Item onClick={() => cancel(session, 'cancelOne')}>{t('cancelOne')}</Menu.Item>
                <Menu.Item onClick={() => cancel(session, 'cancelSeries')}>
                  {t('cancelSeries')}
                </Menu.Item>
              </ActionsMenu>
            </Row>
          ))}
        </Rows>
      )}
    </Loaded>
  );
}
