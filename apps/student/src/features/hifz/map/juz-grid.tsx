import type { HifzMap } from '@icc/api';
import { SPACE } from '@icc/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Khatam, makeStyles, Sheet, Tappable, useIsTablet } from '../../../ui';
import { StateBar, tally, type Suras } from './states';
import { SuraStates } from './sura-states';

function JuzStar({
  number,
  suras,
  onPress,
}: {
  number: number;
  suras: Suras;
  onPress: () => void;
}) {
  const { t } = useTranslation('hifz');
  const styles = useStyles();
  const { states, known, total } = tally(suras);
  const size = useIsTablet() ? 68 : 46;
  const worst = states.at(-1);
  const begun = known === total ? 'filled' : 'tinted';
  const counts = states.map((state) => t(`map.${state.name}`, { number: state.number }));
  return (
    <Tappable
      label={[t('map.juz', { number }), ...counts].join(', ')}
      onPress={onPress}
      style={styles.juz}
    >
      <View>
        <Khatam
          size={size}
          label={String(number)}
          look={worst ? begun : 'outlined'}
          tone={worst ? 'primary' : 'muted'}
        />
        {worst && worst.name !== 'firm' && (
          <View style={styles.flag}>
            <Icon icon={worst.icon} tone={worst.tone} size={16} />
          </View>
        )}
      </View>
      <View style={styles.bar}>{worst && <StateBar suras={suras} />}</View>
    </Tappable>
  );
}

/** The thirty juz as stars that fill. Each opens its suras. */
export function JuzGrid({ map }: { map: HifzMap }) {
  const { t } = useTranslation('hifz');
  const styles = useStyles();
  const [{ number, isOpen }, setSheet] = useState({ number: 1, isOpen: false });
  return (
    <View style={styles.grid}>
      {map.map((suras, place) => (
        <JuzStar
          key={place}
          number={place + 1}
          suras={suras}
          onPress={() => setSheet({ number: place + 1, isOpen: true })}
        />
      ))}
      <Sheet
        isOpen={isOpen}
        title={t('map.juz', { number })}
        onClose={() => setSheet({ number, isOpen: false })}
      >
        <SuraStates suras={map[number - 1] ?? []} />
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  juz: { width: '16.66%', alignItems: 'center', gap: SPACE.xs },
  flag: {
    position: 'absolute',
    top: -2,
    end: -2,
    borderRadius: 8,
    backgroundColor: colours.surface,
  },
  bar: { width: 36, height: 6 },
}));
