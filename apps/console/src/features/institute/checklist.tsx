import { Button, Group, Paper, Progress, Text, Title, VisuallyHidden } from '@mantine/core';
import { ArrowRight, Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useWorkplace } from '../../platform';
import { Khatam } from '../../ui';
import styles from './checklist.module.css';

export function Checklist() {
  const { t } = useTranslation('institute');
  const { checklist, courses, classes } = useWorkplace();
  const [firstCourseId, firstClassId] = [courses[0]?.id, classes[0]?.id];
  const steps = [
    { name: 'theme', to: '/theme' },
    { name: 'course', to: '/courses' },
    { name: 'lesson', to: firstCourseId && `/courses/${firstCourseId}` },
    { name: 'class', to: firstCourseId && '/classes' },
    { name: 'student', to: firstClassId && `/classes/${firstClassId}` },
  ] as const;
  const next = steps.find(({ name }) => !checklist[name])?.name;
  const done = steps.filter(({ name }) => checklist[name]).length;
  const tally = t('checklist.tally', { done, total: steps.length });

  return (
    <Paper component="section" withBorder radius="lg" className={styles.checklist}>
      <Group justify="space-between" gap="xs">
        <Title order={2}>{t('checklist.title')}</Title>
        <Group gap="sm">
          <Text size="sm" c="dimmed">
            {tally}
          </Text>
          <Progress
            aria-label={tally}
            value={(100 * done) / steps.length}
            color="secondary"
            w={120}
          />
        </Group>
      </Group>
      <ol className={styles.steps}>
        {steps.map(({ name, to }, index) => {
          const isDone = checklist[name];
          const isNext = name === next;
          const unfinished = isNext ? 'tinted' : 'outlined';
          return (
            <li key={name} aria-current={isNext ? 'step' : undefined} className={styles.step}>
              <Khatam variant={isDone ? 'filled' : unfinished}>
                {isDone ? <Check size={18} /> : index + 1}
              </Khatam>
              <Group gap="xs" flex={1} mih={44}>
                <div className={styles.words}>
                  <Text fw={isNext ? 700 : 500} c={isDone ? 'dimmed' : undefined}>
                    {t(`checklist.${name}.title`)}
                  </Text>
                  {isDone ? (
                    <VisuallyHidden>{t('checklist.done')}</VisuallyHidden>
                  ) : (
                    <Text size="sm" c="dimmed">
                      {t(`checklist.${name}.help`)}
                    </Text>
                  )}
                </div>
                {!isDone && to && (
                  <Button
                    component={Link}
                    to={to}
                    variant={isNext ? 'filled' : 'default'}
                    rightSection={<ArrowRight size={16} />}
                  >
                    {t(`checklist.${name}.action`)}
                  </Button>
                )}
              </Group>
            </li>
          );
        })}
      </ol>
    </Paper>
  );
}
