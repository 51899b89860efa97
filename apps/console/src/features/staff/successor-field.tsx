import type { Outputs } from '@icc/api';
import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';

export type Colleague = Outputs['staff']['staff']['teachers'][number];

export interface Leaving {
  leaver: Colleague;
  staff: Colleague[];
}

export const needsSuccessor = ({ isOwner, soleClasses }: Colleague) =>
  isOwner || soleClasses.length > 0;

/** Starts empty, so that nobody is handed a class's work by an oversight. */
export function SuccessorField({ leaver, staff, ...select }: Leaving & NativeSelectProps) {
  const { t } = useTranslation('staff');
  const classes = new Intl.ListFormat(useLanguage()).format(leaver.soleClasses);
  const options = staff
    .filter(({ id }) => id !== leaver.id)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  const duties = [
    leaver.isOwner && t('successor.owner'),
    classes && t('successor.classes', { classes }),
  ];

  return (
    <NativeSelect
      label={t('successor.label')}
      description={duties.filter(Boolean).join(' ')}
      data={[{ value: '', label: t('chooseTeacher') }, ...options]}
      {...select}
    />
  );
}
