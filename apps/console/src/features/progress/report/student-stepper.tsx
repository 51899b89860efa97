import { ActionIcon, Group, NativeSelect } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';

interface StudentStepperProps {
  students: { id: string; displayName: string }[];
  value: string;
  onChange: (studentId: string) => void;
}

/** After the last student comes the first again. */
export function StudentStepper({ students, value, onChange }: StudentStepperProps) {
  const { t } = useTranslation('progress');
  const place = students.findIndex(({ id }) => id === value);
  const step = (by: number) => onChange(students.at((place + by) % students.length)?.id ?? value);

  return (
    <Group gap={4}>
      <NativeSelect
        aria-label={t('student')}
        flex="1 1 8rem"
        me={4}
        data={students.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        value={value}
        onChange={({ target }) => onChange(target.value)}
      />
      <ActionIcon aria-label={t('work.previous')} onClick={() => step(-1)}>
        <ChevronLeft size={20} />
      </ActionIcon>
      <ActionIcon aria-label={t('work.next')} onClick={() => step(1)}>
        <ChevronRight size={20} />
      </ActionIcon>
    </Group>
  );
}
