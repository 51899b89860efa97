import type { ReactNode } from 'react';
import styles from './with-aside.module.css';

/** The aside stays in view beside the page, and follows it on a narrow screen. */
export function WithAside({ aside, children }: { aside: ReactNode; children: ReactNode }) {
  return (
    <div className={styles.columns}>
      <div>{children}</div>
      <div className={styles.aside}>{aside}</div>
    </div>
  );
}
