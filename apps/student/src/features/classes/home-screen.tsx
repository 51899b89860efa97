import { SPACE } from '@icc/theme';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCachedQuery, usePendingWork, useStudent, type HomeClass } from '../../offline';
import { Column, PageTitle, SyncTag, TabList } from '../../ui';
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
import { JoinButton } from './join-button';
import { homeRead } from './membership';

/** A tablet on its side. */
const TWO_PANES = 960;

const hasAgenda = ({ corrections, dueHomework, hifz }: HomeClass) =>
  Boolean(hifz) || dueHomework.length > 0 || Boolean(corrections?.length);

const renderCard = ({ item }: { item: HomeClass }) => (
  <Column style={styles.row}>
    <ClassLook of={item}>
      {item.isArchived ? <ArchivedCard joined={item} /> : <ClassCard joined={item} />}
    </ClassLook>
  </Column>
);

export function HomeScreen() {
  const { t } = useTranslation('classes');
  const { width } = useWindowDimensions();
  const { displayName } = useUser();
  const home = useCachedQuery(homeRead(useStudent()));
  const hasUnsentWork = usePendingWork().length > 0;
  const title = (
    <View>
      <PageTitle overline={t('home.greeting')} title={displayName} tag={<SyncTag read={home} />} />
      <Siblings />
    </View>
  );

  const classes = home.data?.classes ?? [];

  const agenda = (
    <>
      <NewCorrections classes={classes} />
      <DueHomework classes={classes} />
      <TodaysHifz classes={classes} />
    </>
  );
  const isBeside = width >= TWO_PANES && classes.some(hasAgenda);

  return (
    <TabList
      read={home}
      title={title}
      opening={
        <>
          {!home.isOffline && <LiveBanners classes={classes} />}
          <UnsentWork />
          {!isBeside && agenda}
        </>
      }
      aside={isBeside ? agenda : undefined}
      empty={
        <>
          {hasUnsentWork && <UnsentLink />}
          <FirstSteps />
        </>
      }
      data={classes}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      ListFooterComponent={
        <Column style={styles.row}>
          <NotificationOffer />
          <ComingClasses classes={classes} />
          <JoinButton variant="plain" icon={Plus} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm } });
