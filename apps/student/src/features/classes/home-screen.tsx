import { SPACE } from '@icc/theme';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCachedQuery, usePendingWork, useStudent, type HomeClass } from '../../offline';
import { Button, Column, List, PageTitle, PendingState, Screen, SyncTag } from '../../ui';
import { useUser } from '../accounts/account-provider';
import { Siblings } from '../family/siblings';
import { TodaysHifz } from '../hifz/todays-hifz';
import { DueHomework } from '../homework/due-homework';
import { ComingClasses } from '../live/coming-classes';
import { LiveBanners } from '../live/live-banners';
import { UnsentLink } from '../offline/unsent-link';
import { UnsentWork } from '../progress/unsent-work';
import { ArchivedCard } from './archived';
import { NotificationOffer } from '../notifications/notification-offer';
import { NewCorrections } from '../review/new-corrections';
import { ClassCard } from './class-card';
import { ClassLook } from './class-look';
import { FirstSteps } from './first-steps';
import { homeRead } from './membership';

const renderCard = ({ item }: { item: HomeClass }) => (
  <Column style={styles.row}>
    <ClassLook of={item}>
      {item.isArchived ? <ArchivedCard joined={item} /> : <ClassCard joined={item} />}
    </ClassLook>
  </Column>
);

export function HomeScreen() {
  const { t } = useTranslation('classes');
  const { displayName } = useUser();
  const home = useCachedQuery(homeRead(useStudent()));
  const hasUnsentWork = usePendingWork().length > 0;
  const title = (
    <View>
      <PageTitle overline={t('home.greeting')} title={displayName} tag={<SyncTag read={home} />} />
      <Siblings />
    </View>
  );

  if (!home.data?.classes.length) {
    return (
      <Screen>
        {title}
        {hasUnsentWork && <UnsentLink />}
        {home.data ? <FirstSteps /> : <PendingState read={home} />}
      </Screen>
    );
  }

  return (
    <Screen scroll={false}>
      <List
        data={home.data.classes}
        keyExtractor={({ id }) => id}
        renderItem={renderCard}
        onRefresh={home.refetch}
        ListHeaderComponent={
          <>
            <Column style={styles.title}>{title}</Column>
            {!home.isOffline && <LiveBanners classes={home.data.classes} />}
            <UnsentWork />
            <NewCorrections classes={home.data.classes} />
            <DueHomework classes={home.data.classes} />
            <TodaysHifz classes={home.data.classes} />
          </>
        }
        ListFooterComponent={
          <Column style={styles.row}>
            <NotificationOffer />
            <ComingClasses classes={home.data.classes} />
            <Button
              variant="plain"
              icon={Plus}
              label={t('enterCode')}
              onPress={() => router.push('/join')}
            />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  row: { paddingVertical: SPACE.sm },
});
