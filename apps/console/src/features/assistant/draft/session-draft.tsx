import { instantOf } from '@icc/domain/wall-time';
import { useTranslation } from 'react-i18next';
import { useCourseTitle, useInstitute } from '../../../platform';
import { PlanEditor } from '../../live/timetable/plan-editor';
import { Recipients, When } from './approval';
import type { DraftProps } from './draft-props';
import { ShortDraft } from './short-draft';

export function SessionDraft({ draft, content, classes }: DraftProps<'session'>) {
  const { t } = useTranslation(['assistant', 'live', 'common']);
  const { timeZone } = useInstitute();
  const titleOf = useCourseTitle();
  const { classId, localStart, minutes, weeks } = content;
  const startsAt = localStart ? instantOf(localStart, timeZone) : null;
  const invited = classes.filter(({ id }) => id === classId);
  const title = content.title || titleOf(invited[0]?.course ?? draft.course);
  const repeat = weeks === 1 ? t('live:plan.once') : t('live:plan.weekly', { count: weeks });

  return (
    <ShortDraft
      draft={draft}
      scene={{ type: 'session', title, startsAt, timeZone }}
      isComplete={startsAt !== null}
      summary={
        <>
          <Recipients classes={invited} />
          <When
            instant={startsAt}
            details={`${t('live:minutes', { count: minutes })} · ${repeat}`}
          />
        </>
      }
    >
      {(showsProblems) => (
        <PlanEditor
          classes={classes}
          value={content}
          errors={{ localStart: showsProblems && !startsAt && t('common:rules.required') }}
          onChange={(plan) => draft.editing(content)((held) => ({ ...held, ...plan }))}
        />
      )}
    </ShortDraft>
  );
}
