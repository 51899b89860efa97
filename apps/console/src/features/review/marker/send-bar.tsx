import { Button } from '@mantine/core';
import { Repeat } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyCap, useKeys } from '../keys';
import styles from './marker.module.css';

interface SendBarProps {
  grade: number;
  points: number;
  disabled: boolean;
  extraAction: ReactNode;
  onSend: (isHandedBack: boolean) => void;
}

export const SendBar = memo(function SendBar(props: SendBarProps) {
  const { grade, points, disabled, extraAction, onSend } = props;
  const { t } = useTranslation('review');
  const handBack = () => onSend(true);
  const send = () => onSend(false);
  useKeys(disabled ? {} : { KeyH: handBack, Enter: send });

  return (
    <div className={styles.actions}>
      {extraAction && <div className={styles.extra}>{extraAction}</div>}
      <Button
        variant="default"
        disabled={disabled}
        leftSection={<Repeat size={16} />}
        rightSection={<KeyCap>H</KeyCap>}
        onClick={handBack}
      >
        {t('handBack')}
      </Button>
      <Button disabled={disabled} rightSection={<KeyCap>{t('keys.enter')}</KeyCap>} onClick={send}>
        {t('send', { grade, points })}
      </Button>
    </div>
  );
});
