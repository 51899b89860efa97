import type { ProblemCode } from '@icc/domain';
import { UnstyledButton } from '@mantine/core';
import { CircleAlert, GripVertical, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSortableItem } from '../../../../ui';
import { FieldScope } from '../../../../ui/media/uploading/use-kept-files';
import { useDraft } from '../draft/draft-provider';
import { CardBody } from './card-body';
import { CardMenu, type CardPlace } from './card-menu';
import styles from './card.module.css';

interface CardProps extends CardPlace {
  icon: LucideIcon;
  name: string;
  notes: string[];
  problems: ProblemCode[];
  summary: ReactNode;
  /** The editor, which is mounted only while this is the open card. */
  children: ReactNode;
}

export function Card(props: CardProps) {
  const { id, section, icon: Icon, name, notes, problems, summary, children } = props;
  const { t } = useTranslation(['lesson', 'common']);
  const isOpen = useDraft((state) => state.selectedId === id);
  const select = useDraft((state) => state.select);
  const { item, handle, place } = useSortableItem(id);
  const title = `${place.index + 1}. ${name}`;

  return (
    <article {...item} aria-label={title} className={styles.card} data-open={isOpen || undefined}>
      <div className={styles.head}>
        <UnstyledButton
          aria-label={t('common:sort.handle', { name: title })}
          className={styles.handle}
          {...handle}
        >
          <GripVertical size={18} />
        </UnstyledButton>
        <UnstyledButton
          aria-expanded={isOpen}
          className={styles.opener}
          onClick={() => select(isOpen ? null : id)}
        >
          <span className={styles.icon}>
            <Icon size={18} />
          </span>
          <span className={styles.words}>
            <span className={styles.name}>
              {title}
              {!isOpen && <Notes notes={notes} isUnfinished={problems.length > 0} />}
            </span>
            {!isOpen && summary}
          </span>
        </UnstyledButton>
        <CardMenu id={id} section={section} name={title} {...place} />
      </div>
      {isOpen && (
        <CardBody problems={problems}>
          <FieldScope value={id}>{children}</FieldScope>
        </CardBody>
      )}
    </article>
  );
}

function Notes({ notes, isUnfinished }: { notes: string[]; isUnfinished: boolean }) {
  const { t } = useTranslation('lesson');
  return (
    <>
      {notes.map((note) => (
        <span key={note} className={styles.note}>
          {note}
        </span>
      ))}
      {isUnfinished && (
        <span className={styles.note} data-warning>
          <CircleAlert size={14} />
          {t('unfinished')}
        </span>
      )}
    </>
  );
}
