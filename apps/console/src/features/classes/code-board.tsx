import { Button, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Presentation } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform';
import { Cover } from '../../ui';
import styles from './code-board.module.css';

/** The code alone, large enough for a projector, with nobody's marks behind it. */
export function CodeBoardButton({ name, code }: { name: string; code: string }) {
  const { t } = useTranslation(['classes', 'common']);
  const { host } = new URL(useServices().studentUrl);
  const [isOpen, { open, close }] = useDisclosure();

  return (
    <>
      <Button leftSection={<Presentation size={16} />} onClick={open}>
        {t('code.show')}
      </Button>
      <Modal.Root opened={isOpen} onClose={close} fullScreen>
        <Modal.Content>
          <Cover lattice="top" className={styles.board}>
            <Modal.CloseButton
              aria-label={t('common:close')}
              size="xl"
              variant="transparent"
              className={styles.close}
            />
            <Modal.Title fz="clamp(1.5rem, 4vw, 3.5rem)">
              <bdi>{name}</bdi>
            </Modal.Title>
            <p dir="ltr" className={styles.code}>
              {code}
            </p>
            <p className={styles.help}>{t('code.howToJoin', { host })}</p>
          </Cover>
        </Modal.Content>
      </Modal.Root>
    </>
  );
}
