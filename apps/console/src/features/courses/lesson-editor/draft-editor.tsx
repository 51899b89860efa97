import { localise, type Language } from '@icc/domain';
import { Group, VisuallyHidden } from '@mantine/core';
import { useDisclosure, useMediaQuery } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { ArabicKeyboard, type Edit } from '../../../editors';
import { useInstitute, useReader } from '../../../platform';
import { BackLink, SaveNotice, SaveStatus, ScrollClearance } from '../../../ui';
import type { AutosaveControls, Back } from '../../../ui';
import type { Draft } from './draft/draft';
import { DraftProvider } from './draft/draft-provider';
import styles from './lesson-editor.module.css';
import { PreviewPhone } from './lesson-preview';
import { LessonTools } from './lesson-tools';

interface DraftEditorProps<D extends Draft> {
  draft: D;
  onEdit: Edit<D>;
  courseLanguage: Language;
  autosave: AutosaveControls;
  /** What a draft with no title is called. */
  untitled: string;
  /** These three sit in the bar at the top. */
  back: Back;
  badge: ReactNode;
  action: ReactNode;
  /** What is written: a lesson's surface, or a homework's. */
  children: ReactNode;
}

/** This draws again at every key, so each large part of it is memoised. */
export function DraftEditor<D extends Draft>(props: DraftEditorProps<D>) {
  const { autosave, untitled, back, badge, action, children, ...editing } = props;
  const title = localise(editing.draft.title, useReader(editing.courseLanguage)) || untitled;
  const institute = useInstitute();
  const [hasKeyboard, keyboard] = useDisclosure();
  const hasPhone = useMediaQuery('(width >= 78em)', false, { getInitialValueInEffect: false });

  return (
    <DraftProvider {...editing}>
      <title>{`${title} · ${institute.name}`}</title>
      <VisuallyHidden component="h1">{title}</VisuallyHidden>
      <ScrollClearance edge="top" size="calc(var(--icc-top-bar) + 5.5rem)" />
      <header className={styles.bar}>
        <BackLink {...back} />
        {badge}
        <SaveStatus status={autosave.status} />
        <Group gap="sm" className={styles.tools}>
          <LessonTools hasPhone={hasPhone} hasKeyboard={hasKeyboard} onKeyboard={keyboard.toggle} />
          {action}
        </Group>
        <div className={styles.notice}>
          <SaveNotice autosave={autosave} />
        </div>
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
