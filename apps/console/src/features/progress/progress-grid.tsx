import { useVirtualizer } from '@tanstack/react-virtual';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Khatam } from '../../ui';
import styles from './progress-grid.module.css';
import { ProgressRow } from './progress-row';
import type { Column, OpenWork, Student } from './table';
import { useGridKeys } from './use-grid-keys';

const ROW_HEIGHT = 49;

/** A long title widens its column, so that it is never cut short and the heading stays low. */
const widthFor = (title: string) => `clamp(7rem, ${title.length / 2}ch, 20rem)`;

interface ProgressGridProps {
  students: Student[];
  columns: Column[];
  onOpen: OpenWork;
}

/** Draws only the rows in view, between two spacers that stand for the rest. */
export function ProgressGrid({ students, columns, onOpen }: ProgressGridProps) {
  const { t } = useTranslation('progress');
  const scrollerRef = useRef<HTMLDivElement>(null);
  const virtualiser = useVirtualizer({
    count: students.length,
    getScrollElement: () => scrollerRef.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: 8,
  });
  const rows = virtualiser.getVirtualItems();
  const { tabStop, ...keys } = useGridKeys(columns.length);
  const tabRow = (rows.find(({ index }) => index === tabStop.row) ?? rows[0])?.index;

  return (
    <div ref={scrollerRef} className={styles.scroller}>
      <table
        role="grid"
        aria-label={t('table')}
        aria-rowcount={students.length + 1}
        className={styles.table}
        {...keys}
      >
        <thead>
          <tr aria-rowindex={1}>
            <th scope="col" className={styles.name}>
              {t('student')}
            </th>
            {columns.map(({ id, title }, index) => (
              <th key={id} scope="col" className={styles.lesson} style={{ width: widthFor(title) }}>
                <Khatam size={32} variant="outlined">
                  {index + 1}
                </Khatam>
                <div dir="auto" className={styles.title}>
                  {title}
                </div>
              </th>
            ))}
            <td aria-hidden />
          </tr>
        </thead>
        <tbody>
          <tr aria-hidden style={{ height: rows[0]?.start }} />
          {rows.map(({ index }) => {
            const student = students[index];
            const tabColumn =
              index === tabRow ? Math.min(tabStop.column, columns.length - 1) : null;
            return (
              student && (
                <ProgressRow
                  key={student.id}
                  ref={virtualiser.measureElement}
                  index={index}
                  student={student}
                  columns={columns}
                  tabColumn={tabColumn}
                  onOpen={onOpen}
                />
              )
            );
          })}
          <tr
            aria-hidden
            style={{ height: virtualiser.getTotalSize() - (rows.at(-1)?.end ?? 0) }}
          />
        </tbody>
      </table>
    </div>
  );
}
