import type { LiveSession } from '@icc/api';
import { useTranslation } from 'react-i18next';
import { useClient, useFormats } from '../../../platform';
import { confirmAction, useWrite } from '../../../ui';

export function useCancel() {
  const { t } = useTranslation('live', { keyPrefix: 'coming' });
  const { api } = useClient();
  const formats = useFormats();
  const { mutate } = useWrite(api.live.cancelSession);

  return ({ id, startsAt }: LiveSession, extent: 'cancelOne' | 'cancelSeries') =>
    confirmAction({
      title: t(extent),
      message: t(`${extent}Help`, { when: formats.weekdayTime(startsAt) }),
      action: t('callOff'),
      onConfirm: () => mutate({ sessionId: id, andLater: extent === 'cancelSeries' }),
    });
}
