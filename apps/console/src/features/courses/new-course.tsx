import { filledText, LIMITS, text } from '@icc/domain';
import { Textarea, TextInput } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useLanguage } from '../../i18n';
import { useClient } from '../../platform';
import { DialogButton, Form, LanguageSelect, useServerForm } from '../../ui';

export function NewCourseButton() {
  const { t } = useTranslation('courses');
  return (
    <DialogButton icon={Plus} label={t('new')}>
      {(close) => <NewCourseForm onCancel={close} />}
    </DialogButton>
  );
}

function NewCourseForm({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation('courses');
  const { api } = useClient();
  const navigate = useNavigate();
  const form = useServerForm({
    initialValues: { title: '', description: '', language: useLanguage() },
    schemas: { title: filledText(LIMITS.title), description: text(LIMITS.description) },
    async submit({ title, description, language }) {
      const { id } = await api.courses.createCourse({
        title: { [language]: title },
        description: { [language]: description },
        language,
      });
      await navigate(`/courses/${id}`);
    },
  });

  return (
    <Form form={form} action={t('create')} onCancel={onCancel}>
      <TextInput label={t('title')} data-autofocus {...form.field('title')} />
      <Textarea
        label={t('description')}
        description={t('descriptionHelp')}
        autosize
        minRows={3}
        {...form.field('description')}
      />
      <LanguageSelect
        label={t('language')}
        description={t('languageHelp')}
        value={form.values.language}
        onChange={(language) => form.setField('language', language)}
      />
    </Form>
  );
}
