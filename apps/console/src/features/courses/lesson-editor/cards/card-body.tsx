import type { ProblemCode } from '@icc/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../ui';
import { useDraft } from '../draft/draft-provider';
import styles from './card.module.css';

/** After a closing menu or dialog has handed the focus back to its button. */
const ARRIVAL_MS = 30;

/** A card that opens comes into view, ready for typing. */
function arrive(body: HTMLDivElement) {
  const timer = setTimeout(() => {
    if (body.contains(document.activeElement)) return;
    const first = body.querySelector<HTMLElement>(
      'textarea:not([data-optional]), [contenteditable], input',
    );
    if (first?.matches('textarea, [contenteditable]')) first.focus({ preventScroll: true });
    const isTall = body.offsetHeight > window.innerHeight / 2;
    body.parentElement?.scrollIntoView({ block: isTall ? 'start' : 'nearest' });
  }, ARRIVAL_MS);
  return () => clearTimeout(timer);
}

export function CardBody({ problems, children }: { problems: ProblemCode[]; children: ReactNode }) {
  const { t } = useTranslation('lesson');
  const showsProblems = useDraft((state) => state.showsProblems);
  return (
    <div ref={arrive} className={styles.body}>
      {showsProblems && problems.length > 0 && (
        <Notice tone="awaiting" message={problems.map((code) => t(`problems.${code}`)).join(' ')} />
      )}
      {children}
    </div>
  );
}
