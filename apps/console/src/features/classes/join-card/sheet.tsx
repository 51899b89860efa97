import type { TaughtClass } from '@icc/api';
import { directionOf, formatClassCode, localise, type Language } from '@icc/domain';
import { useInstitute } from '../../../platform';
import { Cover } from '../../../ui';
import { InstituteLogo } from '../../institute/institute-logo';
import { QrCode } from './qr-code';
import styles from './sheet.module.css';
import { CARD_WORDS } from './words';

interface CardProps {
  taught: TaughtClass;
  code: string;
  link: string;
  language: Language;
}

function Card({ taught: { name, course }, code, link, language }: CardProps) {
  const institute = useInstitute();
  const words = CARD_WORDS[language];

  return (
    <>
      <Cover className={styles.cover}>
        <div className={styles.institute}>
          <InstituteLogo />
          <bdi>{institute.name}</bdi>
        </div>
        <div>
          <bdi>{localise(course.title, { language, courseLanguage: course.language })}</bdi>
          <div className={styles.name}>
            <bdi>{name}</bdi>
          </div>
        </div>
      </Cover>
      <div className={styles.body}>
        <strong className={styles.scan}>{words.scan}</strong>
        <QrCode text={link} className={styles.qr} />
        <span>{words.or}</span>
        <strong dir="ltr">{new URL(link).host}</strong>
        <strong dir="ltr" className={styles.code}>
          {formatClassCode(code)}
        </strong>
        <small>{words.children}</small>
      </div>
    </>
  );
}

/** One page of paper: a poster, or four cards to cut out and send home. */
export function Sheet({ copies, ...card }: CardProps & { copies: number }) {
  const columns = Math.sqrt(copies);
  return (
    <div
      lang={card.language}
      dir={directionOf(card.language)}
      className={styles.sheet}
      style={{ gridTemplate: `repeat(${columns}, 1fr) / repeat(${columns}, 1fr)` }}
    >
      {Array.from({ length: copies }, (_, copy) => (
        <article key={copy} aria-hidden={copy > 0} className={styles.card}>
          <Card {...card} />
        </article>
      ))}
    </div>
  );
}
