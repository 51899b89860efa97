import type { Language } from '@icc/domain';
import { Anchor, Group, VisuallyHidden } from '@mantine/core';
import { useDisclosure, useMediaQuery } from '@mantine/hooks';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { ArabicKeyboard, type Edit } from '../../../editors';
import { useInstitute } from '../../../platform';
import type { Draft } from './draft/draft';
import { DraftProvider } from './draft/draft-provider';
import styles from './lesson-editor.module.css';
import { PreviewPhone } from './lesson-preview';
import { LessonTools } from './lesson-tools';

interface DraftEditorProps<D extends Draft> {
  draft: D;
  onEdit: Edit<D>;
  courseLanguage: Language;
  title: string;
  back: { to: string; label: string };
  /** These three sit in the bar at the top. */
  status: ReactNode;
  action: ReactNode;
  notice?: ReactNode;
  /** What is written: a lesson's surface, or a homework's. */
  children: ReactNode;
}

/** This draws again at every key, so each large part of it is memoised. */
export function DraftEditor<D extends Draft>(props: DraftEditorProps<D>) {
  const { title, back, status, action, notice, children, ...editing } = props;
  const institute = useInstitute();
  const [hasKeyboard, keyboard] = useDisclosure();
  const hasPhone = useMediaQuery('(width >= 78em)', false, { getInitialValueInEffect: false });

  return (
    <DraftProvider {...editing}>
      <title>{`${title} · ${institute.name}`}</title>
      <VisuallyHidden component="h1">{title}</VisuallyHidden>
      <header className={styles.bar}>
        <Anchor component={Link} to={back.to} className={styles.back} size="sm">
          <ChevronLeft size={16} />
          <bdi>{back.label}</bdi>
        </Anchor>
        {status}
        <Group gap="sm" ms="auto" wrap="nowrap">
          <LessonTools hasPhone={hasPhone} hasKeyboard={hasKeyboard} onKeyboard={keyboard.toggle} />
          {action}
        </Group>
        <div className={styles.notice}>{notice}</div>
      </header>
      <div className={styles.columns}>
        <div className={styles.writing}>
          {children}
          {hasKeyboard && <ArabicKeyboard />}
        </div>
        {hasPhone && <PreviewPhone />}
      </div>
    </DraftProvider>
  );
}
