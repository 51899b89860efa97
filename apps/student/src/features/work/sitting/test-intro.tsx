import { RADIUS, SPACE } from '@icc/theme';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lesson } from '../../../offline';
import {
  Button,
  goBack,
  Header,
  Khatam,
  makeStyles,
  Notice,
  Screen,
  Text,
  useLocalise,
} from '../../../ui';
import { pathOf } from '../lesson-gate';
import { useWorkInHand } from '../work-in-hand';
import { startSitting } from './sitting';
import { TestFacts, type TestFactsProps } from './test-facts';

export function TestIntro({ lesson, facts }: { lesson: Lesson; facts: TestFactsProps }) {
  const { t } = useTranslation('work');
  const styles = useStyles();
  const localise = useLocalise();
  const work = useWorkInHand();
  const start = useMutation({ mutationFn: () => startSitting(work, lesson, randomUUID()) });

  return (
    <Screen
      ground="surface"
      header={<Header onClose={() => goBack(pathOf(lesson))} />}
      footer={
        <>
          {start.isError && <Notice tone="wrong" message={t('notSaved')} />}
          <Button label={t('test.start')} isBusy={start.isPending} onPress={() => start.mutate()} />
        </>
      }
    >
      <View style={styles.intro}>
        <Khatam size={104} icon={ClipboardList} />
        <View>
          <Text role="heading" variant="display" align="center">
            {t('test.title')}
          </Text>
          <Text tone="muted" align="center">
            {localise(lesson.title)}
          </Text>
        </View>
        <View style={styles.facts}>
          <TestFacts {...facts} />
        </View>
        <Text tone="muted" align="center">
          {t(facts.minutes === null ? 'test.aboutUntimed' : 'test.aboutTimed')}
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  intro: { alignItems: 'center', gap: SPACE.lg, width: '100%', maxWidth: 420, margin: 'auto' },
  facts: {
    alignSelf: 'stretch',
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.lg,
  },
}));
