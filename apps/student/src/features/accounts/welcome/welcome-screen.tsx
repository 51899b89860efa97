import { RADIUS, SPACE } from '@icc/theme';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Column,
  Cover,
  CoverStatusBar,
  Khatam,
  makeStyles,
  Notice,
  showToast,
  Text,
  useIsTablet,
} from '../../../ui';
import { useIsJoining } from '../../family/destination';
import { useAccount, useAccountKeeper } from '../account-provider';
import { LanguageChoice } from '../language-choice';
import { PrivacyLink } from '../privacy-screen';

/** "Read", the first word revealed. It is the app's emblem in every language. */
const IQRA = 'اقرأ';

export function WelcomeScreen() {
  const { t } = useTranslation(['accounts', 'common']);
  const styles = useStyles();
  const isTablet = useIsTablet();
  const emblemSize = isTablet ? 184 : 140;
  const { top, bottom } = useSafeAreaInsets();
  const keeper = useAccountKeeper();
  const { ending } = useAccount();
  const isJoining = useIsJoining();

  return (
    <ScrollView bounces={false} style={styles.page} contentContainerStyle={styles.grow}>
      <CoverStatusBar />
      <Cover textAt="bottom" style={[styles.cover, { paddingTop: top + SPACE.xl }]}>
        <Column style={styles.titles}>
          <View aria-hidden style={styles.emblem}>
            <Khatam size={emblemSize} look="filled" tone="secondary">
              <Khatam size={emblemSize * 0.88} look="inverse" label={IQRA} />
            </Khatam>
          </View>
          <Text
            role="heading"
            variant="display"
            size={isTablet ? 36 : 26}
            tone="onCover"
            align="center"
          >
            {t('welcome.title')}
          </Text>
          <Text tone="onCover" align="center">
            {t(isJoining ? 'welcome.joining' : 'welcome.message')}
          </Text>
        </Column>
      </Cover>

      <View style={[styles.panel, { paddingBottom: bottom + (isTablet ? SPACE.xxl : SPACE.md) }]}>
        <Column style={styles.actions}>
          {ending === 'refused' && <Notice message={t('welcome.sessionEnded')} />}
          {ending === 'deleted' && <Notice message={t('deletion.done')} />}
          <LanguageChoice
            onChoose={(language) => {
              keeper.chooseLanguage(language).catch(() => showToast(t('common:needsConnection')));
            }}
          />
          <Button
            label={t('signUp.title')}
            onPress={() => router.push('/welcome/sign-up')}
            style={styles.first}
          />
          <Button
            label={t('signIn.title')}
            variant="outlined"
            onPress={() => router.push('/welcome/sign-in')}
          />
          <PrivacyLink />
        </Column>
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  page: { backgroundColor: colours.surface },
  grow: { flexGrow: 1 },
  cover: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACE.xxl },
  titles: { maxWidth: 560, gap: 12, paddingHorizontal: SPACE.lg },
  emblem: { alignSelf: 'center', marginBottom: 12 },
  panel: {
    marginTop: -RADIUS.lg,
    paddingTop: SPACE.lg,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colours.surface,
  },
  actions: { maxWidth: 472, gap: 12 },
  first: { marginTop: SPACE.sm },
}));
