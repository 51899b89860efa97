import { linesOf, type Passage } from '@icc/domain';
import { SPACE } from '@icc/theme';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mic from 'lucide-react-native/icons/mic';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionBar,
  Button,
  Column,
  goBack,
  Header,
  IconButton,
  List,
  Screen,
  Text,
} from '../../../ui';
import { ToggleChip } from '../../../ui/media/toggle-chip';
import { PassageFoot, PassageHead } from '../../../ui/quran/passage-view';
import { isDone, PortionBadge } from '../portion-row';
import { pathOf } from '../use-portions';
import { PortionGate, type OpenPortion } from './portion-gate';
import { newVeil, nextHidden, revealIn } from './veil';
import { VeiledAya } from './veiled-aya';

const rowsOf = (passages: Passage[]) =>
  passages.flatMap((passage) =>
    passage.ayat.map((aya) => ({
      passage,
      aya,
      words: linesOf([{ ...passage, ayat: [aya] }]).flat(),
    })),
  );

type Row = ReturnType<typeof rowsOf>[number];

function Practice({ classId, portion, passages }: OpenPortion) {
  const { t } = useTranslation('hifz');
  const list = useRef<FlashListRef<Row>>(null);
  const rows = useMemo(() => rowsOf(passages), [passages]);
  const lengths = rows.map(({ words }) => words.length);
  const [veil, setVeil] = useState(() => newVeil(lengths, 'none'));
  const next = nextHidden(veil, lengths, veil.at);

  function revealNext() {
    if (next < 0) return setVeil({ ...newVeil(lengths, veil.hiding), at: rows.length });
    setVeil(revealIn(veil, next));
    if (next !== veil.at) void list.current?.scrollToIndex({ index: next, viewPosition: 0.2 });
  }

  const recording = {
    icon: Mic,
    label: t('practice.record'),
    onPress: () => router.push(`${pathOf(classId, portion)}/record`),
  };
  const footer = (
    <>
      <View style={styles.choices}>
        {(['allButFirst', 'all'] as const).map((hiding) => (
          <ToggleChip
            key={hiding}
            label={t(`practice.${hiding}`)}
            icon={hiding === 'all' ? EyeOff : Eye}
            isOn={veil.hiding === hiding}
            onChange={(isOn) => setVeil(newVeil(lengths, isOn ? hiding : 'none'))}
          />
        ))}
      </View>
      {veil.hiding === 'none' ? (
        !isDone(portion) && <Button {...recording} />
      ) : (
        <ActionBar
          start={!isDone(portion) && <IconButton {...recording} variant="outlined" size={52} />}
        >
          <Button label={t(next < 0 ? 'practice.again' : 'practice.next')} onPress={revealNext} />
        </ActionBar>
      )}
    </>
  );

  const renderAya = ({ item: { passage, ...row }, index }: { item: Row; index: number }) => (
    <Column>
      {row.aya === passage.ayat[0] && <PassageHead passage={passage} />}
      <VeiledAya
        {...row}
        shown={veil.shown[index] ?? 0}
        watched={portion.watched}
        onReveal={() => setVeil(revealIn(veil, index))}
      />
      {index === rows.length - 1 && <PassageFoot />}
    </Column>
  );

  const header = <Header title={t(`kind.${portion.kind}`)} onBack={() => goBack('/')} />;
  return (
    <Screen ground="surface" scroll={false} header={header} footer={footer}>
      <List
        ref={list}
        data={rows}
        extraData={veil}
        renderItem={renderAya}
        ListHeaderComponent={
          <Column style={styles.notes}>
            <PortionBadge portion={portion} />
            {portion.watched.length > 0 && (
              <Text variant="caption" tone="muted" align="center">
                {t('practice.watched')}
              </Text>
            )}
          </Column>
        }
      />
    </Screen>
  );
}

export const PracticeScreen = () => <PortionGate screen={Practice} />;

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: SPACE.sm },
  notes: { alignItems: 'center', gap: SPACE.sm, paddingTop: 12 },
});
