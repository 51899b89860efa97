import { Fragment } from 'react';
import styles from './rows.module.css';

/** Short facts on a line, which breaks between them rather than inside one. */
export const Facts = ({ facts }: { facts: string[] }) =>
  facts.map((fact, index) => (
    <Fragment key={index}>
      <span className={styles.fact}>
        <bdi>{fact}</bdi>
        {index < facts.length - 1 && '\u00a0·'}
      </span>{' '}
    </Fragment>
  ));
