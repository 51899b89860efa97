import { SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, PageTitle, Screen, showToast, Text } from '../../../ui';
import { useFailureMessage } from '../../../ui/form';
import { JoinedClasses } from '../../classes/joined-classes';
import { FamilySettings } from '../../family/family-settings';
import { NotificationSwitch } from '../../notifications/notification-switch';
import { SpaceUsed } from '../../offline/space-used';
import { UnsentLink } from '../../offline/unsent-link';
import { useAccountKeeper, useUser } from '../account-provider';
import { LanguageChoice } from '../language-choice';
import { Identity } from './identity';
import { QuranCredit } from './quran-credit';
import { QuranSize } from './quran-size';
import { SignOut } from './sign-out';
import { YourData } from './your-data';

function Section({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation('accounts', { keyPrefix: 'profile' });
  const device = useTranslation('offline').t('section');
  const { updateProfile } = useAccountKeeper();
  const user = useUser();
  const describe = useFailureMessage();
  const report = (error: unknown) => showToast(describe(error), 'wrong');

  return (
    <Screen>
      <PageTitle title={t('title')} />
      <Identity />
      <Section title={t('language')}>
        <LanguageChoice
          onChoose={(language) => void updateProfile({ ...user, language }).catch(report)}
        />
      </Section>
      <Section title={t('notifications')}>
        <NotificationSwitch />
      </Section>
      <Section title={t('quranSize')}>
        <QuranSize />
      </Section>
      <Section title={t('classes')}>
        <JoinedClasses />
      </Section>
      <Section title={t('family')}>
        <FamilySettings />
      </Section>
      <Section title={device}>
        <SpaceUsed />
        <UnsentLink />
      </Section>
      <Section title={t('data')}>
        <YourData />
      </Section>
      <Section title={t('about')}>
        <Text variant="caption" tone="muted">
          {t('privacy')}
        </Text>
        <QuranCredit />
      </Section>
      <SignOut />
    </Screen>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  section: {
    gap: 12,
    marginTop: SPACE.sm,
    paddingTop: SPACE.lg,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
}));
