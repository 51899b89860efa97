import { fullCell } from '@icc/domain';
import { HandHelping } from 'lucide-react';
import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormats } from '../../platform';
import { wholeLinkClass } from '../../ui';
import styles from './progress-grid.module.css';
import { StandingMark, standingOf } from './standing';
import type { Column, OpenWork, Student } from './table';
import { useConcerns } from './use-concerns';

interface ProgressRowProps {
  ref: Ref<HTMLTableRowElement>;
  index: number;
  classId: string;
  student: Student;
  columns: Column[];
  /** The columns in view. The first and last are always drawn too, for the Home and End keys. */
  from: number;
  to: number;
  /** The cell that Tab reaches, if it is in this row. */
  tabColumn: number | null;
  onOpen: OpenWork;
}

export const ProgressRow = memo(function ProgressRow({
  ref,
  index,
  classId,
  student,
  columns,
  from,
  to,
  tabColumn,
  onOpen,
}: ProgressRowProps) {
  const { t } = useTranslation(['progress', 'classes']);
  const formats = useFormats();
  const { id, displayName, status, cells } = student;
  const reasons = useConcerns(student.concerns);

  return (
    <tr ref={ref} data-index={index} aria-rowindex={index + 2} className={styles.row}>
      <th scope="row" className={styles.name}>
        <Link to={`/classes/${classId}/students/${id}`} tabIndex={-1} className={wholeLinkClass}>
          <bdi>{displayName}</bdi>
          {reasons.length > 0 && (
            <HandHelping
              role="img"
              aria-label={t('concerns.title')}
              size={16}
              className={styles.flag}
            />
          )}
        </Link>
        {reasons.map((reason) => (
          <div key={reason} className={styles.concern}>
            {reason}
          </div>
        ))}
        {status !== 'active' && (
          <div className={styles.note}>{t(`classes:roster.status.${status}`)}</div>
        )}
      </th>
      {columns.map((lesson, column) => {
        const isAtEdge = column === 0 || column === columns.length - 1;
        if (!isAtEdge && (column < from || column > to)) return <td key={lesson.id} />;

        const cell = fullCell(cells[column]);
        const standing = standingOf(cell);
        const score = typeof cell?.[1] === 'number' ? formats.percent(cell[1]) : undefined;
        const label = [displayName, lesson.title, t(`standing.${standing}`), score];
        return (
          <td key={lesson.id}>
            <button
              type="button"
              aria-label={label.filter(Boolean).join(', ')}
              tabIndex={column === tabColumn ? 0 : -1}
              className={styles.cell}
              onClick={() => onOpen(id, lesson.id)}
            >
              <StandingMark standing={standing} score={score} />
            </button>
          </td>
        );
      })}
      <td aria-hidden />
    </tr>
  );
});
