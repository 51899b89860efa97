import { SPACE } from '@icc/theme';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePendingWork, useStudent } from '../../offline';
import {
  Button,
  Column,
  EmptyState,
  goBack,
  Header,
  List,
  Notice,
  Screen,
  ThemeProvider,
} from '../../ui';
import { useSelectedClass } from '../classes/selected-class';
import { PileRow } from './pile-row';
import { pilesOf } from './piles';

function Unsent() {
  const { t } = useTranslation(['offline', 'progress']);
  const { outbox } = useStudent();
  const pending = usePendingWork();
  const header = <Header title={t('unsent.title')} onBack={() => goBack('/profile')} />;

  if (pending.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CloudCheck}
          title={t('unsent.allSent')}
          message={t('unsent.allSentMessage')}
        />
      </Screen>
    );
  }

  const isRefused = pending.some(({ status }) => status === 'refused');
  const sendAll = () => pending.forEach(({ id }) => outbox.retry(id));
  return (
    <Screen
      scroll={false}
      header={header}
      footer={<Button icon={RotateCw} label={t('unsent.sendNow')} onPress={sendAll} />}
    >
      <List
        data={pilesOf(pending)}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <PileRow pile={item} />}
        ListHeaderComponent={
          <Column style={styles.notice}>
            <Notice
              tone={isRefused ? 'wrong' : 'muted'}
              message={t(isRefused ? 'progress:unsent.refused' : 'progress:unsent.waiting')}
            />
          </Column>
        }
      />
    </Screen>
  );
}

/** Everything in the student's outbox, whichever class it was done in. */
export function UnsentScreen() {
  return (
    <ThemeProvider brand={useSelectedClass()?.institute.brand}>
      <Unsent />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: SPACE.md } });
