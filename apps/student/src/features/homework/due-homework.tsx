import { RADIUS, SPACE } from '@icc/theme';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePendingWork, type HomeClass } from '../../offline';
import { Button, Column, makeStyles, Text } from '../../ui';
import { ClassLook } from '../classes/class-look';
import { HomeworkRow } from './homework-row';
import { byDueTime, queuedHandIns } from './pending';

/** More would push the classes off a small phone. */
const MOST_SHOWN = 3;

export function DueHomework({ classes }: { classes: HomeClass[] }) {
  const { t } = useTranslation('homework');
  const styles = useStyles();
  const pending = usePendingWork();
  const due = classes
    .flatMap((joined) => joined.dueHomework.map((homework) => ({ ...homework, joined })))
    // One homework may be set to two of the student's classes.
    .filter(({ id }, index, all) => all.findIndex((other) => other.id === id) === index)
    .filter(({ id }) => queuedHandIns(id, pending).length === 0)
    .sort(byDueTime);
  if (due.length === 0) return null;

  return (
    <Column style={styles.column}>
      <View style={styles.card}>
        <Text role="heading" variant="heading" style={styles.heading}>
          {t('title')}
        </Text>
        {due.slice(0, MOST_SHOWN).map(({ joined, ...homework }) => (
          <ClassLook key={homework.id} of={joined}>
            <HomeworkRow
              homework={homework}
              className={classes.length > 1 ? joined.name : undefined}
            />
          </ClassLook>
        ))}
        {due.length > MOST_SHOWN && (
          <Button
            variant="plain"
            label={t('seeAll')}
            onPress={() => router.navigate('/homework')}
          />
        )}
      </View>
    </Column>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  column: { paddingVertical: SPACE.sm },
  card: {
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.lg,
    backgroundColor: colours.surface,
  },
  heading: { paddingVertical: 12 },
}));
