import type { Course } from '@icc/api';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueries } from '../../../platform';
import { Loaded, Notice } from '../../../ui';
import { MarkedAnswers } from '../../progress/marked-answers';
import { SittingSummary } from '../../progress/sitting-summary';
import { LateBadge } from './student-row';

interface StudentAnswersProps {
  homeworkId: string;
  studentId: string;
  course: Course;
}

export function StudentAnswers({ course, ...input }: StudentAnswersProps) {
  const { t } = useTranslation('homework', { keyPrefix: 'answers' });
  const query = useQuery(useQueries().homework.studentHandIns.queryOptions({ input }));
  const [chosen, choose] = useState<string | null>(null);
  const handIns = query.data?.handIns ?? [];
  const shown = handIns.find(({ id }) => id === chosen) ?? handIns[0];
  const tabs = handIns.map(({ id, isSurplus }) => ({
    value: id,
    label: t(isSurplus ? 'surplus' : 'counted'),
  }));

  return (
    <Loaded query={query}>
      {() =>
        shown && (
          <MarkedAnswers
            items={shown.items}
            courseLanguage={course.language}
            tabs={tabs}
            tab={shown.id}
            onTab={choose}
          >
            <SittingSummary sitting={shown} showsBothTimes badge={shown.isLate && <LateBadge />} />
            {shown.isSurplus && <Notice tone="awaiting" message={t('surplusHelp')} />}
            {shown.afterClosing && <Notice tone="awaiting" message={t('afterClosing')} />}
          </MarkedAnswers>
        )
      }
    </Loaded>
  );
}
