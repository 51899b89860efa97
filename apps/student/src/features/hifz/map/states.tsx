import type { HifzMap } from '@icc/api';
import { RADIUS } from '@icc/theme';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Badges, edgeOf, makeStyles, useTheme } from '../../../ui';

export type Suras = HifzMap[number];

const STATES = [
  { name: 'firm', tone: 'right', icon: Check },
  { name: 'due', tone: 'awaiting', icon: Clock },
  { name: 'weak', tone: 'wrong', icon: CircleAlert },
] as const;

/** How many ayat there are, and how many are in each state that has any, the best first. */
export function tally(suras: Suras) {
  const states = STATES.map((state) => ({
    ...state,
    number: suras.reduce((total, sura) => total + sura[state.name], 0),
  })).filter(({ number }) => number > 0);
  return {
    states,
    known: states.reduce((total, { number }) => total + number, 0),
    total: suras.reduce((total, { from, to }) => total + to - from + 1, 0),
  };
}

export function StateBar({ suras }: { suras: Suras }) {
  const styles = useStyles();
  const theme = useTheme();
  const { states, total } = tally(suras);
  return (
    <View aria-hidden style={styles.track}>
      {states.map(({ name, tone, number }) => (
        <View
          key={name}
          style={{
            width: `${(100 * number) / total}%`,
            backgroundColor: edgeOf(theme, theme.colours[tone]),
          }}
        />
      ))}
    </View>
  );
}

export function StateBadges({ suras }: { suras: Suras }) {
  const { t } = useTranslation('hifz');
  const { states } = tally(suras);
  if (states.length === 0) return null;
  return (
    <Badges>
      {states.map(({ name, number, ...look }) => (
        <Badge key={name} {...look} label={t(`map.${name}`, { number })} />
      ))}
    </Badges>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  track: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colours.line,
  },
}));
