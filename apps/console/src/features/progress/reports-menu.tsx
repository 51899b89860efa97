import { Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { ChartColumn, FileSpreadsheet, ScrollText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useLanguage } from '../../i18n';
import { useClient } from '../../platform';
import { ActionsMenu, notifyError } from '../../ui';
import type { Table } from './table';

export function ReportsMenu({ table }: { table: Table }) {
  const { t } = useTranslation('progress');
  const { api } = useClient();
  const language = useLanguage();
  const { id: classId, name } = table.class;
  const [firstLesson] = table.lessons;
  const download = useMutation({
    async mutationFn() {
      const record = await api.progress.classRecord({ classId });
      (await import('./gradebook/save')).saveGradebook(record, language, t);
    },
    onError: notifyError,
  });
  if (table.students.length === 0) return null;

  return (
    <ActionsMenu name={name} label={t('reports')}>
      {firstLesson && (
        <Menu.Item
          component={Link}
          to={`/classes/${classId}/lessons/${firstLesson.id}`}
          leftSection={<ChartColumn size={16} />}
        >
          {t('results.title')}
        </Menu.Item>
      )}
      <Menu.Item
        component={Link}
        to={`/classes/${classId}/reports`}
        leftSection={<ScrollText size={16} />}
      >
        {t('report.title')}
      </Menu.Item>
      <Menu.Item leftSection={<FileSpreadsheet size={16} />} onClick={() => download.mutate()}>
        {t('gradebook.download')}
      </Menu.Item>
    </ActionsMenu>
  );
}
