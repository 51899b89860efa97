import type { Recipient, TaughtClass } from '@icc/api';
import { Checkbox, Input, MultiSelect, SegmentedControl, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCourseTitle, useQueries } from '../../../platform';

function Students({ value, onChange }: { value: Recipient; onChange: (value: Recipient) => void }) {
  const { t } = useTranslation(['homework', 'common']);
  const { classId, studentIds } = value;
  const roster = useQuery(
    useQueries().classes.roster.queryOptions({ input: { classId }, enabled: studentIds !== null }),
  );
  const options = roster.data?.students
    .filter(({ id, status }) => status === 'active' || studentIds?.includes(id))
    .map(({ id, displayName }) => ({ value: id, label: displayName }));

  return (
    <Stack gap="xs" ms={32} mb="xs">
      <SegmentedControl
        size="xs"
        data={(['everyone', 'chosen'] as const).map((who) => ({
          value: who,
          label: t(`publish.${who}`),
        }))}
        value={studentIds ? 'chosen' : 'everyone'}
        onChange={(who) => onChange({ classId, studentIds: who === 'chosen' ? [] : null })}
      />
      {studentIds && (
        <MultiSelect
          aria-label={t('common:search.label')}
          placeholder={t('common:search.label')}
          nothingFoundMessage={t(options ? 'common:search.none' : 'common:loading')}
          error={roster.isError && t('common:loadFailed')}
          searchable
          data={options}
          value={options ? studentIds : []}
          onChange={(chosen) => onChange({ classId, studentIds: chosen })}
        />
      )}
    </Stack>
  );
}

interface RecipientsFieldProps {
  courseId: string;
  classes: TaughtClass[];
  value: Recipient[];
  onChange: (value: Recipient[]) => void;
  error?: ReactNode;
}

/** Classes of other courses are listed last and can't be chosen, so nobody hunts for them. */
export function RecipientsField({
  courseId,
  classes,
  value,
  onChange,
  error,
}: RecipientsFieldProps) {
  const { t } = useTranslation(['homework', 'common']);
  const titleOf = useCourseTitle();
  const isOther = ({ course }: TaughtClass) => course.id !== courseId;
  const ordered = classes.toSorted((a, b) => Number(isOther(a)) - Number(isOther(b)));

  return (
    <Stack role="group" aria-label={t('publish.title')} gap="sm">
      {ordered.map((taught) => {
        const chosen = value.find(({ classId }) => classId === taught.id);
        const others = value.filter((recipient) => recipient !== chosen);
        return (
          <Stack key={taught.id} gap="xs">
            <Checkbox
              label={<bdi>{taught.name}</bdi>}
              description={
                isOther(taught)
                  ? t('publish.otherCourse', { title: titleOf(taught.course) })
                  : t('common:count.students', { count: taught.studentCount })
              }
              disabled={isOther(taught)}
              checked={chosen !== undefined}
              onChange={() =>
                onChange(chosen ? others : [...others, { classId: taught.id, studentIds: null }])
              }
            />
            {chosen && <Students value={chosen} onChange={(next) => onChange([...others, next])} />}
          </Stack>
        );
      })}
      {error && <Input.Error role="alert">{error}</Input.Error>}
    </Stack>
  );
}
