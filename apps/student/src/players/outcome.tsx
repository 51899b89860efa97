import type { Outcome } from '@icc/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Contrast from 'lucide-react-native/icons/contrast';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { Badge, type Glyph, type Tone } from '../ui';

export const OUTCOME_LOOKS: Record<Outcome, { icon: Glyph; tone: Tone }> = {
  right: { icon: CircleCheck, tone: 'right' },
  partly: { icon: Contrast, tone: 'awaiting' },
  wrong: { icon: CircleX, tone: 'wrong' },
  awaiting: { icon: Clock, tone: 'awaiting' },
  handedBack: { icon: Repeat, tone: 'awaiting' },
};

export function OutcomeBadge({ outcome, label }: { outcome: Outcome; label?: string }) {
  const { t } = useTranslation('players');
  return <Badge {...OUTCOME_LOOKS[outcome]} label={label ?? t(`outcome.${outcome}`)} />;
}
