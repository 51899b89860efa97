import { amountOf, cite, type PortionKind, type Rating } from '@icc/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import Sprout from 'lucide-react-native/icons/sprout';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { Badge, Khatam, TappableRow, Text, type Glyph, type Tone } from '../../ui';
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
  const language = useLanguage();
  // One to a line, so that only large text ever parts a name from its numbers.
  const suras = cite(portion.ranges, language, '\n')
    .replaceAll('… ', '…\n')
    .replaceAll('\u00a0', ' ');
  const { unit, count } = amountOf(portion.lines);
  return (
    <TappableRow
      onPress={() => router.push(pathOf(classId, portion))}
      ornament={
        isDone(portion) ? (
          <Khatam size={44} look="filled" icon={Check} />
        ) : (
          <Khatam size={44} look="outlined" icon={ICONS[portion.kind]} />
        )
      }
    >
      <Text variant="caption" tone="muted">
        {`${t(`kind.${portion.kind}`)} · ${t(unit, { count })}`}
      </Text>
      <Text variant="label">{suras}</Text>
      <PortionBadge portion={portion} />
    </TappableRow>
  );
}
