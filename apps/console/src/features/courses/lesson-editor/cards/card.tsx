import type { ProblemCode } from '@icc/domain';
import { CircleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSortableItem } from '../../../../ui';
import { FieldScope } from '../../../../ui/media/uploading/use-kept-files';
import { useDraft } from '../draft/draft-provider';
import { CardBody } from './card-body';
import { CardHead } from './card-head';
import type { CardPlace } from './card-menu';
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
  const { id, section, icon, name, notes, problems, summary, children } = props;
  const isOpen = useDraft((state) => state.selectedId === id);
  const { item, handle, place } = useSortableItem(id);
  const title = `${place.index + 1}. ${name}`;

  return (
    <article {...item} aria-label={title} className={styles.card} data-open={isOpen || undefined}>
      <CardHead
        {...{ id, section, icon, title, isOpen, handle }}
        {...place}
        notes={!isOpen && <Notes notes={notes} isUnfinished={problems.length > 0} />}
        summary={!isOpen && summary}
      />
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
