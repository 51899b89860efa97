import type { TaughtClass } from '@icc/api';
import { formatClassCode } from '@icc/domain';
import { Group, Text } from '@mantine/core';
import { Users } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useCourseTitle } from '../../platform';
import { Cover } from '../../ui';
import styles from './class-cards.module.css';

export function ClassCards({ classes }: { classes: TaughtClass[] }) {
  const { t } = useTranslation(['classes', 'common']);
  const titleOf = useCourseTitle();

  return (
    <ul className={styles.cards}>
      {classes.map(({ id, name, course, code, studentCount }) => (
        <li key={id}>
          <Link to={`/classes/${id}`} className={`${styles.card} mantine-focus-auto`}>
            <Cover className={styles.cover}>
              <Text size="sm">
                <bdi>{titleOf(course)}</bdi>
              </Text>
              <div className={styles.name}>
                <bdi>{name}</bdi>
              </div>
            </Cover>
            <Group gap="xs" className={styles.foot}>
              <Users size={16} />
              <Text size="sm" flex={1}>
                {t('common:count.students', { count: studentCount })}
              </Text>
              {code ? (
                <bdi className={styles.code}>{formatClassCode(code)}</bdi>
              ) : (
                <Text size="sm">{t('code.closed')}</Text>
              )}
            </Group>
          </Link>
        </li>
      ))}
    </ul>
  );
}
