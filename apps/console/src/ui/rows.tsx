import { Text } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import { Link } from 'react-router';
import { Facts } from './facts';
import styles from './rows.module.css';

/** Stretches a link over the nearest positioned box around it. */
export const wholeLinkClass = styles.link;

/** A list as rows between hairlines. */
export function Rows({ label, children }: { label: string; children: ReactNode }) {
  return (
    <ul aria-label={label} className={styles.rows}>
      {children}
    </ul>
  );
}

export interface RowProps extends ComponentProps<'li'> {
  title: string;
  /** Makes the whole row a link. */
  to?: string;
  facts?: string[];
  leading?: ReactNode;
  badge?: ReactNode;
}

/** Its children are the controls at the row's end. */
export function Row({ title, to, facts, leading, badge, children, ...item }: RowProps) {
  const name = <bdi className={styles.title}>{title}</bdi>;
  return (
    <li className={styles.row} {...item}>
      {leading}
      <div className={styles.body}>
        <div className={styles.text}>
          {to ? (
            <Link to={to} preventScrollReset={to.startsWith('?')} className={styles.link}>
              {name}
            </Link>
          ) : (
            name
          )}
          {facts && (
            <Text size="sm" c="dimmed">
              <Facts facts={facts} />
            </Text>
          )}
        </div>
        {badge}
      </div>
      {children}
    </li>
  );
}
