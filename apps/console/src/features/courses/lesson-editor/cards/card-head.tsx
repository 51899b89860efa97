import { UnstyledButton } from '@mantine/core';
import { GripVertical, type LucideIcon } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListPlace, useSortableItem } from '../../../../ui';
import { useDraftStore } from '../draft/draft-provider';
import { CardMenu, type CardPlace } from './card-menu';
import styles from './card.module.css';

interface CardHeadProps extends CardPlace, ListPlace {
  icon: LucideIcon;
  title: string;
  isOpen: boolean;
  handle: ReturnType<typeof useSortableItem>['handle'];
  /** An open card has neither of these, so typing in it leaves its head as it is. */
  notes: ReactNode;
  summary: ReactNode;
}

export const CardHead = memo(function CardHead(props: CardHeadProps) {
  const { icon: Icon, title, isOpen, handle, notes, summary, ...place } = props;
  const { t } = useTranslation();
  const { select } = useDraftStore().getState();
  return (
    <div className={styles.head}>
      <UnstyledButton
        aria-label={t('sort.handle', { name: title })}
        className={styles.handle}
        {...handle}
      >
        <GripVertical size={18} />
      </UnstyledButton>
      <UnstyledButton
        aria-expanded={isOpen}
        className={styles.opener}
        onClick={() => select(isOpen ? null : place.id)}
      >
        <span className={styles.icon}>
          <Icon size={18} />
        </span>
        <span className={styles.words}>
          <span className={styles.name}>
            {title}
            {notes}
          </span>
          {summary}
        </span>
      </UnstyledButton>
      <CardMenu name={title} {...place} />
    </div>
  );
});
