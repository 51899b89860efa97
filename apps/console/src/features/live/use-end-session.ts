import { useTranslation } from 'react-i18next';
import { useClient } from '../../platform';
import { confirmAction, useWrite } from '../../ui';

/** Asks first, since it turns the whole class out. */
export function useEndSession(sessionId: string) {
  const { t } = useTranslation('live', { keyPrefix: 'room' });
  const { api } = useClient();
  const { mutate } = useWrite(() => api.live.endSession({ sessionId }));
  return () =>
    confirmAction({
      title: t('end'),
      message: t('endHelp'),
      action: t('endForAll'),
      onConfirm: mutate,
    });
}
