import { Burger, Drawer, Text } from '@mantine/core';
import { useDisclosure, useNetwork } from '@mantine/hooks';
import { WifiOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Outlet, useNavigation } from 'react-router';
import { DeskProvider } from '../features/desk/desk-provider';
import { useAssistant } from '../features/assistant/use-assistant';
import { useInstitute } from '../platform';
import { Cover, Notice } from '../ui';
import styles from './shell.module.css';
import { Sidebar } from './sidebar';

export function Shell() {
  const { t } = useTranslation();
  const institute = useInstitute();
  const { online } = useNetwork();
  const isNavigating = useNavigation().state === 'loading';
  const [isMenuOpen, menu] = useDisclosure();
  const assistant = useAssistant();

  return (
    <div className={styles.shell}>
      <aside className={styles.frame}>
        <a href="#page" className={styles.skip}>
          {t('nav.skip')}
        </a>
        <div className={styles.spine}>
          <Sidebar onAssistant={assistant.open} />
        </div>
        <Cover className={styles.bar}>
          <Burger
            aria-label={t('nav.menu')}
            aria-expanded={isMenuOpen}
            size="sm"
            color="currentColor"
            className={styles.burger}
            onClick={menu.open}
          />
          <Text fw={700} ff="heading" lh={1.3}>
            <bdi>{institute.name}</bdi>
          </Text>
        </Cover>
      </aside>

      <Drawer.Root opened={isMenuOpen} onClose={menu.close} size={280}>
        <Drawer.Overlay />
        <Drawer.Content aria-label={t('nav.menu')}>
          <Sidebar onNavigate={menu.close} onAssistant={assistant.open} />
        </Drawer.Content>
      </Drawer.Root>
      {assistant.panel}

      <main id="page" tabIndex={-1} aria-busy={isNavigating} className={styles.main}>
        {!online && (
          <div className={styles.offline}>
            <Notice tone="awaiting" icon={WifiOff} message={t('offline')} />
          </div>
        )}
        <DeskProvider>
          <Outlet />
        </DeskProvider>
      </main>
    </div>
  );
}
