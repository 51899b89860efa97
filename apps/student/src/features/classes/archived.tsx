import type { JoinedClass } from '@icc/api';
import { RADIUS, SPACE } from '@icc/theme';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { Badge, makeStyles, Notice, Tappable } from '../../ui';
import { ClassName } from './class-name';

export function ArchivedNotice() {
  const { t } = useTranslation('classes');
  return <Notice icon={Archive} message={t('archived.message')} />;
}

/** On Home, a class that has ended gives up its cover to those that are running. */
export function ArchivedCard({ joined }: { joined: JoinedClass }) {
  const { t } = useTranslation('classes');
  const styles = useStyles();
  return (
    <Tappable
      role="link"
      onPress={() => router.navigate(`/classes/${joined.id}`)}
      style={styles.card}
    >
      <ClassName joined={joined} />
      <Badge label={t('archived.badge')} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.lg,
    backgroundColor: colours.surface,
  },
}));
