import { RADIUS, SPACE } from '@icc/theme';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HomeClass } from '../../offline';
import { Cover, Icon, makeStyles, Tappable, Text, useLocalise } from '../../ui';
import { InstituteName } from '../institute/institute-name';
import { useKeepMedia } from '../media';
import { Completion } from '../progress/completion';
import { useCardWithWork } from './use-card-with-work';

export function ClassCard({ joined }: { joined: HomeClass }) {
  const { t } = useTranslation('classes');
  const styles = useStyles();
  const localise = useLocalise();
  const { id, name, course, institute, lessonCount, completedCount, nextLesson } =
    useCardWithWork(joined);
  useKeepMedia(id, institute);

  return (
    <View style={styles.card}>
      <Tappable role="link" onPress={() => router.navigate(`/classes/${id}`)} style={styles.inset}>
        <Cover style={styles.cover}>
          <InstituteName institute={institute} />
          <View>
            <Text variant="title" tone="onCover">
              {localise(course.title)}
            </Text>
            <Text tone="onCover">{name}</Text>
          </View>
        </Cover>
        <View style={styles.completion}>
          <Completion completed={completedCount} total={lessonCount} />
        </View>
      </Tappable>

      {nextLesson && (
        <Tappable
          role="link"
          onPress={() => router.navigate(`/classes/${id}/lessons/${nextLesson.id}`)}
          style={[styles.next, styles.inset]}
        >
          <View style={styles.nextTitle}>
            <Text variant="caption" tone="muted">
              {t('home.nextLesson')}
            </Text>
            <Text variant="label">{localise(nextLesson.title)}</Text>
          </View>
          <View style={styles.go}>
            <Icon icon={ArrowRight} tone="onCover" />
          </View>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.lg,
    backgroundColor: colours.surface,
  },
  // The card clips, and would hide a focus ring drawn outside its parts.
  inset: { outlineOffset: -4 },
  cover: { gap: SPACE.lg, padding: 20 },
  completion: { paddingHorizontal: 20, paddingVertical: SPACE.md },
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 20,
    paddingVertical: 14,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  nextTitle: { flex: 1 },
  go: { padding: 11, borderRadius: RADIUS.round, backgroundColor: colours.primary.fill },
}));
