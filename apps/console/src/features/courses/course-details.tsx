import { courseTitleSchema, descriptionSchema } from '@icc/api';
import { isFilled } from '@icc/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { problemWith } from '../../platform';
import { LanguageSelect, LanguageTabs, LocalisedInput, Panel } from '../../ui';
import type { Details } from './use-course-details';

interface CourseDetailsProps {
  value: Details;
  onChange: (details: Details) => void;
}

export function CourseDetails({ value, onChange }: CourseDetailsProps) {
  const { t } = useTranslation('courses');
  const [writingIn, setWritingIn] = useState(value.language);
  const version = { language: writingIn, courseLanguage: value.language };

  return (
    <Panel title={t('details')} help={t('detailsHelp')}>
      <LanguageTabs
        value={writingIn}
        onChange={setWritingIn}
        isWritten={(language) => isFilled(value.title[language])}
      />
      <LocalisedInput
        label={t('title')}
        value={value.title}
        error={problemWith(courseTitleSchema, value.title)}
        onChange={(title) => onChange({ ...value, title })}
        {...version}
      />
      <LocalisedInput
        label={t('description')}
        multiline
        minRows={4}
        value={value.description}
        error={problemWith(descriptionSchema, value.description)}
        onChange={(description) => onChange({ ...value, description })}
        {...version}
      />
      <LanguageSelect
        label={t('language')}
        description={t('languageHelp')}
        value={value.language}
        onChange={(language) => onChange({ ...value, language })}
      />
    </Panel>
  );
}
