import type { HandIn } from '@icc/api';
import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Homework } from '../../offline';
import { Column, Notice } from '../../ui';
import { MarkedAnswers } from '../work/result/marked-answers';
import { UploadsNotice } from '../work/result/on-its-way';
import { ScoreSummary } from '../work/result/score-summary';
import { Brief } from './brief';
import { LateBadge } from './hand-in-badges';

export function CorrectedHomework({ homework, handIn }: { homework: Homework; handIn: HandIn }) {
  const { t } = useTranslation('homework');
  const header = (
    <Column style={styles.header}>
      <Brief homework={homework} isHandedIn />
      <ScoreSummary score={handIn.score} unscored={t('handedIn')} />
      {handIn.isLate && (
        <View style={styles.centred}>
          <LateBadge />
        </View>
      )}
      {(homework.hasSurplus || handIn.isSurplus) && <Notice message={t('surplus')} />}
      <UploadsNotice workId={handIn.id} />
    </Column>
  );
  return <MarkedAnswers items={homework.items} header={header} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  centred: { alignItems: 'center' },
});
