import type { SessionPlan, TaughtClass } from '@icc/api';
import { LIMITS, textDirection } from '@icc/domain';
import { NativeSelect, TextInput } from '@mantine/core';
import type { FormErrors } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { useCourseTitle, useInstitute } from '../../platform';
import { instantOf, wallTimeOf } from '@icc/domain/wall-time';
import { ZonedTimeInput } from '../../ui/zoned-time-input';

export interface SessionFieldsProps<Value> {
  classes: TaughtClass[];
  value: Value;
  errors?: FormErrors;
  onChange: (value: Value) => void;
}

/** Which class meets, about what, and when. */
export function SessionFields<Value extends Pick<SessionPlan, 'classId' | 'title' | 'localStart'>>(
  props: SessionFieldsProps<Value>,
) {
  const { classes, value, errors, onChange } = props;
  const { t } = useTranslation('live', { keyPrefix: 'plan' });
  const { timeZone } = useInstitute();
  const titleOf = useCourseTitle();

  return (
    <>
      <NativeSelect
        label={t('class')}
        data={classes.map(({ id, name, course }) => ({
          value: id,
          label: `${name} · ${titleOf(course)}`,
        }))}
        value={value.classId}
        error={errors?.classId}
        onChange={({ target }) => onChange({ ...value, classId: target.value })}
      />
      <TextInput
        label={t('topic')}
        description={t('topicHelp')}
        dir={textDirection(value.title) ?? undefined}
        maxLength={LIMITS.title}
        value={value.title}
        onChange={({ target }) => onChange({ ...value, title: target.value })}
      />
      <ZonedTimeInput
        label={t('start')}
        value={value.localStart ? instantOf(value.localStart, timeZone) : null}
        error={errors?.localStart}
        onChange={(start) =>
          onChange({ ...value, localStart: start ? wallTimeOf(start, timeZone) : '' })
        }
      />
    </>
  );
}
