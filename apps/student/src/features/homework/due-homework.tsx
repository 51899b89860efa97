import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePendingWork, type HomeClass } from '../../offline';
import { ClassLook } from '../classes/class-look';
import { HomeSection, ROWS_ON_HOME } from '../classes/home-section';
import { HomeworkRow } from './homework-row';
import { byDueTime, queuedHandIns } from './pending';

const openAll = () => router.navigate('/homework');

export function DueHomework({ classes }: { classes: HomeClass[] }) {
  const { t } = useTranslation('homework');
  const pending = usePendingWork();
  const due = classes
    .flatMap((joined) => joined.dueHomework.map((homework) => ({ ...homework, joined })))
    // One homework may be set to two of the student's classes.
    .filter(({ id }, index, all) => all.findIndex((other) => other.id === id) === index)
    .filter(({ id }) => queuedHandIns(id, pending).length === 0)
    .sort(byDueTime);
  if (due.length === 0) return null;

  return (
    <HomeSection title={t('title')} onSeeAll={due.length > ROWS_ON_HOME ? openAll : undefined}>
      {due.slice(0, ROWS_ON_HOME).map(({ joined, ...homework }) => (
        <ClassLook key={homework.id} of={joined}>
          <HomeworkRow
            homework={homework}
            className={classes.length > 1 ? joined.name : undefined}
          />
        </ClassLook>
      ))}
    </HomeSection>
  );
}
