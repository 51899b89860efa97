import type { WrongAnswer } from '@icc/api';
import { bindSigns, textDirection } from '@icc/domain';
import { Text } from '@mantine/core';
import { Check, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { fontClasses } from '../../../ui';
import { AcceptButton } from '../../review/accept-button';
import styles from './question.module.css';

interface WrongAnswersProps {
  answers: WrongAnswer[];
  font: 'arabic' | 'quran';
}

export function WrongAnswers({ answers, font }: WrongAnswersProps) {
  const { t } = useTranslation(['progress', 'common', 'editors']);
  const written = (text: string) => (
    <bdi className={textDirection(text) === 'rtl' ? fontClasses[font] : undefined}>
      {bindSigns(text)}
    </bdi>
  );

  return (
    <ul aria-label={t('results.wrongAnswers')} className={styles.answers}>
      {answers.map(({ partId, item, given, expected, rule, students, example }) => (
        <li key={[partId, rule, given].join()} className={styles.answer}>
          <Text size="sm" c="dimmed" miw="5.5rem">
            {t('common:count.students', { count: students })}
          </Text>
          <span className={styles.pair}>
            {item && <span className={styles.item}>{written(item)}</span>}
            <span className={styles.given}>
              <X role="img" aria-label={t('results.wrong')} size={16} />
              {written(given)}
              {rule && t(`editors:rules.${rule}`)}
            </span>
            {expected && (
              <span className={styles.expected}>
                <Check role="img" aria-label={t('editors:rightAnswer')} size={16} />
                {written(expected)}
              </span>
            )}
          </span>
          {example && <AcceptButton {...example} partId={partId} text={given} />}
        </li>
      ))}
    </ul>
  );
}
