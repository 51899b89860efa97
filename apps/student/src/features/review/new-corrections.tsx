import { SPACE } from '@icc/theme';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { correctionsAfter, usePendingWork, type HomeClass } from '../../offline';
import { Button, Column, Text } from '../../ui';
import { ClassLook } from '../classes/class-look';
import { CorrectionLink, needsAttention } from './correction-link';

const MOST_SHOWN = 3;

const openAll = () => router.push('/corrections');

/** For Home: what the student hasn't seen yet, or has still to do again. */
export function NewCorrections({ classes }: { classes: HomeClass[] }) {
  const { t } = useTranslation('review');
  const held = classes
    .filter(({ isArchived }) => !isArchived)
    .flatMap(({ corrections }) => corrections ?? []);
  const rows = correctionsAfter(held, usePendingWork())
    .filter(needsAttention)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  if (rows.length === 0) return null;

  return (
    <Column style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t('title')}
        </Text>
        <Button variant="plain" label={t('seeAll')} onPress={openAll} />
      </View>
      {rows.slice(0, MOST_SHOWN).map((row) => (
        <ClassLook key={row.feedbackId} of={classes.find(({ id }) => id === row.classId)}>
          <CorrectionLink row={row} />
        </ClassLook>
      ))}
    </Column>
  );
}

export function CorrectionsButton() {
  const { t } = useTranslation('review');
  return (
    <Button
      variant="outlined"
      icon={PenLine}
      label={t('title')}
      onPress={openAll}
      style={styles.all}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACE.sm },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  all: { marginTop: SPACE.sm },
});
