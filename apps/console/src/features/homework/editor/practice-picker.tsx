import type { Course } from '@icc/api';
import { localise } from '@icc/domain';
import { Accordion, Button, Group, Modal, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { BookOpen } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueries, useReader } from '../../../platform';
import { Loaded } from '../../../ui';
import styles from '../../courses/lesson-editor/sections/adder.module.css';
import { LessonPractice } from './lesson-practice';

export function PracticePicker({ course }: { course: Course }) {
  const { t } = useTranslation('homework', { keyPrefix: 'pick' });
  const [opened, { open, close }] = useDisclosure();
  return (
    <>
      <UnstyledButton className={styles.option} onClick={open}>
        <BookOpen size={18} />
        {t('title')}
      </UnstyledButton>
      <Modal title={t('title')} size="lg" opened={opened} onClose={close}>
        <Lessons course={course} />
        <Group justify="end" mt="md">
          <Button onClick={close}>{t('done')}</Button>
        </Group>
      </Modal>
    </>
  );
}

function Lessons({ course }: { course: Course }) {
  const { t } = useTranslation(['homework', 'common']);
  const reader = useReader(course.language);
  const query = useQuery(
    useQueries().courses.course.queryOptions({ input: { courseId: course.id } }),
  );
  const [openId, setOpenId] = useState<string | null>(null);
  const lessons = query.data?.lessons.filter(({ exerciseCount }) => exerciseCount > 0) ?? [];

  return (
    <Loaded query={query}>
      {() => (
        <>
          <Text size="sm" c="dimmed" mb="xs">
            {t(lessons.length > 0 ? 'pick.help' : 'pick.none')}
          </Text>
          <Accordion value={openId} onChange={setOpenId}>
            {lessons.map(({ id, title }) => (
              <Accordion.Item key={id} value={id}>
                <Accordion.Control>
                  <bdi>{localise(title, reader) || t('common:untitledLesson')}</bdi>
                </Accordion.Control>
                <Accordion.Panel>
                  {id === openId && <LessonPractice lessonId={id} />}
                </Accordion.Panel>
              </Accordion.Item>
            ))}
          </Accordion>
        </>
      )}
    </Loaded>
  );
}
