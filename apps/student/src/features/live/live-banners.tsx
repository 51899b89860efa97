import type { LiveSession } from '@icc/api';
import { RADIUS, SPACE } from '@icc/theme';
import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HomeClass } from '../../offline';
import { Button, Column, Khatam, makeStyles, Text, useLocalise } from '../../ui';
import { ClassLook } from '../classes/class-look';
import { sessionsOf } from './sessions';

function LiveBanner({ joined, session }: { joined: HomeClass; session: LiveSession }) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const localise = useLocalise();

  return (
    <Column style={styles.column}>
      <View style={styles.banner}>
        <View role="status" style={styles.line}>
          <Khatam look="filled" icon={Radio} />
          <View style={styles.words}>
            <Text variant="caption" bold tone="primary">
              {t('liveNow', { name: joined.name })}
            </Text>
            <Text variant="heading">{session.title || localise(joined.course.title)}</Text>
          </View>
        </View>
        <Button
          label={t('join')}
          onPress={() => router.navigate(`/classes/${joined.id}/live/${session.id}`)}
        />
      </View>
    </Column>
  );
}

export function LiveBanners({ classes }: { classes: HomeClass[] }) {
  return sessionsOf(classes, 'open').map((open) => (
    <ClassLook key={open.session.id} of={open.joined}>
      <LiveBanner {...open} />
    </ClassLook>
  ));
}

const useStyles = makeStyles(({ colours }) => ({
  column: { paddingVertical: SPACE.sm },
  banner: {
    gap: 12,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: colours.primary.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colours.primary.tint,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
}));
