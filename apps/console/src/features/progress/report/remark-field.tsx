import { remarkSchema, type StudentRecord } from '@icc/api';
import { directionOf, LANGUAGE_NAMES, textDirection } from '@icc/domain';
import { Stack, Textarea } from '@mantine/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { problemWith, useServices } from '../../../platform';
import { SaveNotice, SaveStatus, useAutosave } from '../../../ui';

interface RemarkFieldProps {
  classId: string;
  student: StudentRecord;
  onType: (textByStudent: Record<string, string>) => void;
}

const versioned = ({ remark: { text, version } }: StudentRecord) => ({ version, value: { text } });

export function RemarkField({ classId, student, onType }: RemarkFieldProps) {
  const { t } = useTranslation('progress', { keyPrefix: 'report' });
  const { client, queries, queryClient } = useServices();
  const { classRecord, saveRemark } = client.api.progress;
  const studentId = student.id;

  const autosave = useAutosave({
    key: `remark:${classId}:${studentId}`,
    stored: versioned(student),
    isValid: ({ text }) => remarkSchema.isValidSync(text),
    save: (remark, versions) => saveRemark({ classId, studentId, ...remark, ...versions }),
    load: async () => versioned((await classRecord({ classId, studentId })).students[0] ?? student),
    onSaved: () =>
      void queryClient.invalidateQueries({
        queryKey: queries.progress.classRecord.key(),
        refetchType: 'none',
      }),
  });
  const { text } = autosave.value;
  useEffect(() => onType({ [studentId]: text }), [onType, studentId, text]);

  return (
    <Stack gap="xs">
      <SaveNotice autosave={autosave} />
      <Textarea
        label={t('remark')}
        description={t('reads', { language: LANGUAGE_NAMES[student.language] })}
        dir={textDirection(text) ?? directionOf(student.language)}
        autosize
        minRows={5}
        maxRows={14}
        value={text}
        error={problemWith(remarkSchema, text)}
        onChange={({ target }) => autosave.setValue({ text: target.value })}
      />
      <SaveStatus status={autosave.status} />
    </Stack>
  );
}
