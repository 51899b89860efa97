import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { useQueries, useRouteId } from '../../platform';
import { Loaded, notifyError, notifyUndo, Page } from '../../ui';
import { useDesk } from '../desk/desk-provider';
import { Marker } from './marker/marker';
import { RefusedWrites } from './unsent';

/** The marking tools for any one answer, whether it waits, is marked, or needed no teacher. */
export function AttemptMarker({ attemptId, onDone }: { attemptId: string; onDone: () => void }) {
  const { t } = useTranslation('review');
  const desk = useDesk();
  const query = useQuery(useQueries().review.reviewItem.queryOptions({ input: { attemptId } }));
  const undo = () => void desk.undo().catch(notifyError);

  return (
    <Loaded query={query}>
      {({ item }) => (
        <Marker
          item={item}
          knownFeedbackId={item.attempt.feedback?.id}
          onGiven={async (stored) => {
            await stored;
            notifyUndo(t('marked', { name: item.studentName }), undo);
            onDone();
          }}
        />
      )}
    </Loaded>
  );
}

export function AttemptPage() {
  const { t } = useTranslation('review');
  const navigate = useNavigate();
  const wasOpenedDirectly = useLocation().key === 'default';

  return (
    <Page title={t('markOne')} back={{ to: '/review', label: t('title') }}>
      <RefusedWrites />
      <AttemptMarker
        attemptId={useRouteId('attemptId')}
        onDone={() => void (wasOpenedDirectly ? navigate('/review') : navigate(-1))}
      />
    </Page>
  );
}
