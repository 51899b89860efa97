import { useDirection } from '@mantine/core';
import { clamp } from '@mantine/hooks';
import { useVirtualizer } from '@tanstack/react-virtual';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Khatam, wholeLinkClass } from '../../ui';
import styles from './progress-grid.module.css';
import { ProgressRow } from './progress-row';
import type { Column, OpenWork, Student } from './table';
import { useGridKeys } from './use-grid-keys';

/** The virtualiser counts in pixels, and the table follows the browser's text size. */
const REM = parseFloat(getComputedStyle(document.documentElement).fontSize);
const ROW_HEIGHT = 3 * REM + 1;

/** A long title widens its column, so that it is never cut short and the heading stays low. */
const widthFor = (title = '') => clamp(title.length / 4, 7, 20) * REM;

const Headings = memo(function Headings({
  classId,
  columns,
}: {
  classId: string;
  columns: Column[];
}) {
  const { t } = useTranslation('progress');
  return (
    <tr aria-rowindex={1} data-index={-1}>
      <th scope="col" className={styles.name}>
        {t('student')}
      </th>
      {columns.map(({ id, title }, index) => (
        <th key={id} scope="col" className={styles.lesson} style={{ width: widthFor(title) }}>
          <Link
            to={`/classes/${classId}/lessons/${id}`}
            title={t('results.title')}
            tabIndex={-1}
            className={wholeLinkClass}
          >
            <Khatam size={32} variant="outlined">
              {index + 1}
            </Khatam>
            <div dir="auto" className={styles.title}>
              {title}
            </div>
          </Link>
        </th>
      ))}
      <td aria-hidden />
    </tr>
  );
});

interface ProgressGridProps {
  classId: string;
  students: Student[];
  columns: Column[];
  onOpen: OpenWork;
}

/** Draws only the cells in view. Two spacers stand for the other rows. */
export function ProgressGrid({ classId, students, columns, onOpen }: ProgressGridProps) {
  const { t } = useTranslation('progress');
  const scrollerRef = useRef<HTMLDivElement>(null);
  // eslint-disable-next-line react-hooks/incompatible-library -- the console has no React Compiler
  const down = useVirtualizer({
    count: students.length,
    getScrollElement: () => scrollerRef.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: 5,
  });
  const across = useVirtualizer({
    horizontal: true,
    isRtl: useDirection().dir === 'rtl',
    count: columns.length,
    getScrollElement: () => scrollerRef.current,
    getItemKey: (index) => columns[index]?.id ?? index,
    estimateSize: (index) => widthFor(columns[index]?.title),
    overscan: 2,
  }).getVirtualItems();
  const rows = down.getVirtualItems();
  const [from, to] = [across[0]?.index ?? 0, across.at(-1)?.index ?? 0];

  const { tabStop, ...keys } = useGridKeys(columns.length);
  const tabRow = (rows.find(({ index }) => index === tabStop.row) ?? rows[0])?.index;
  const tabColumn = clamp(tabStop.column, from, to);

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
          <Headings classId={classId} columns={columns} />
        </thead>
        <tbody>
          <tr aria-hidden style={{ height: rows[0]?.start }} />
          {rows.map(({ index }) => {
            const student = students[index];
            return (
              student && (
                <ProgressRow
                  key={student.id}
                  ref={down.measureElement}
                  index={index}
                  classId={classId}
                  student={student}
                  columns={columns}
                  from={from}
                  to={to}
                  tabColumn={index === tabRow ? tabColumn : null}
                  onOpen={onOpen}
                />
              )
            );
          })}
          <tr aria-hidden style={{ height: down.getTotalSize() - (rows.at(-1)?.end ?? 0) }} />
        </tbody>
      </table>
    </div>
  );
}
