import { Stack, Text, Title } from '@mantine/core';
import { BookOpen, Languages } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setLanguage, useLanguage } from '../../i18n';
import { useLook } from '../../platform';
import { Cover, Khatam, LanguageSelect, notifyError } from '../../ui';
import styles from './door.module.css';

/** The frame of every screen that comes before signing in. */
export function Door({ instituteName, children }: { instituteName?: string; children: ReactNode }) {
  const { t } = useTranslation(['accounts', 'common']);
  const language = useLanguage();
  const remembered = useLook((look) => look.name);

  return (
    <main className={styles.door}>
      <Cover lattice="top" className={styles.cover}>
        <Khatam size={72} variant="onCover">
          <BookOpen size={32} strokeWidth={1.5} />
        </Khatam>
        <div>
          <p className={styles.name}>
            <bdi>{instituteName ?? remembered ?? t('common:product')}</bdi>
          </p>
          <p className={styles.purpose}>{t('purpose')}</p>
        </div>
      </Cover>
      <div className={styles.page}>
        <Stack gap="lg" className={styles.column}>
          {children}
        </Stack>
        <LanguageSelect
          aria-label={t('language')}
          variant="filled"
          leftSection={<Languages size={16} />}
          value={language}
          onChange={(chosen) => void setLanguage(chosen).catch(notifyError)}
        />
      </div>
    </main>
  );
}

export function DoorHeading({ title, children }: { title: string; children: string }) {
  return (
    <div>
      <title>{title}</title>
      <Title order={1}>{title}</Title>
      <Text c="dimmed" mt="xs">
        {children}
      </Text>
    </div>
  );
}
