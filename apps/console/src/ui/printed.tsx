import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import styles from './printed.module.css';

/** What the browser prints in place of the page. */
export const Printed = ({ children }: { children: ReactNode }) =>
  createPortal(<div className={styles.paper}>{children}</div>, document.body);

export const print = () => document.fonts.ready.then(() => window.print());
