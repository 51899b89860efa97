import { amountOf, cite, type PortionKind, type Rating } from '@icc/domain';
import { SPACE } from '@icc/theme';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import Sprout from 'lucide-react-native/icons/sprout';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n';
import { Badge, Icon, Khatam, makeStyles, Tappable, Text, type Glyph, type Tone } from '../../ui';
import { DeliveryBadge, isHeldUp } from '../work/delivery';
import { pathOf, type ShownPortion } from './use-portions';

const ICONS: Record<PortionKind, Glyph> = { sabaq: Sprout, sabqi: Repeat, manzil: BookOpen };
const TONES: Record<Rating | 'sent', Tone> = {
  sent: 'awaiting',
  repeat: 'wrong',
  shaky: 'awaiting',
  good: 'right',
  excellent: 'right',
};

export function PortionBadge({ portion: { rating, isSent, unsent } }: { portion: ShownPortion }) {
  const { t } = useTranslation('hifz');
  if (isHeldUp(unsent)) return <DeliveryBadge unsent={unsent} />;
  if (!rating && !isSent) return null;
  return <Badge tone={TONES[rating ?? 'sent']} label={t(`rating.${rating ?? 'sent'}`)} />;
}

export const isDone = ({ rating, isSent }: ShownPortion) => (rating ? rating !== 'repeat' : isSent);

export function PortionRow({ classId, portion }: { classId: string; portion: ShownPortion }) {
  const { t } = useTranslation('hifz');
  const styles = useStyles();
  const language = useLanguage();
  const { unit, count } = amountOf(portion.lines);
  return (
    <Tappable role="link" onPress={() => router.push(pathOf(classId, portion))} style={styles.row}>
      {isDone(portion) ? (
        <Khatam size={44} look="filled" icon={Check} />
      ) : (
        <Khatam size={44} look="outlined" icon={ICONS[portion.kind]} />
      )}
      <View style={styles.words}>
        <View>
          <Text variant="caption" tone="muted">
            {`${t(`kind.${portion.kind}`)} · ${t(unit, { count })}`}
          </Text>
          <Text variant="label">{cite(portion.ranges, language, '\n')}</Text>
        </View>
        <PortionBadge portion={portion} />
      </View>
      <Icon icon={ChevronRight} size={20} tone="muted" />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  words: { flex: 1, gap: SPACE.xs },
}));
