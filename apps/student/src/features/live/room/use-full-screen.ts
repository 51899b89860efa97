import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { enterFullScreen, leaveFullScreen } from '../../../device/full-screen';
import { showToast } from '../../../ui';

export function useFullScreen() {
  const { t } = useTranslation('live');
  const [isOn, setIsOn] = useState(false);
  useEffect(() => () => void leaveFullScreen(), []);

  const toggle = () =>
    void (isOn ? leaveFullScreen() : enterFullScreen()).then(
      () => setIsOn(!isOn),
      () => showToast(t('turnSideways')),
    );
  return { isOn, toggle };
}
