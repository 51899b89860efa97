import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { correctionsAfter, usePendingWork, type HomeClass } from '../../offline';
import { Button, Column } from '../../ui';
import { ClassLook } from '../classes/class-look';
import { HomeSection, ROWS_ON_HOME } from '../classes/home-section';
import { CorrectionLink, needsAttention } from './correction-link';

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
    <HomeSection title={t('title')} onSeeAll={openAll}>
      {rows.slice(0, ROWS_ON_HOME).map((row) => (
        <ClassLook key={row.feedbackId} of={classes.find(({ id }) => id === row.classId)}>
          <CorrectionLink row={row} />
        </ClassLook>
      ))}
    </HomeSection>
  );
}

export function CorrectionsButton() {
  const { t } = useTranslation('review');
  return (
    <Column>
      <Button variant="outlined" icon={PenLine} label={t('title')} onPress={openAll} />
    </Column>
  );
}
