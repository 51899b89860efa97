import type { Portion, Rating } from '@icc/domain';
import { Badge } from '@mantine/core';
import { Check, CheckCheck, Contrast, Mic, Repeat, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';

export const LOOKS: Record<Rating | 'sent', [colour: string, Icon: LucideIcon]> = {
  sent: ['gray', Mic],
  repeat: ['wrong', Repeat],
  shaky: ['awaiting', Contrast],
  good: ['right', Check],
  excellent: ['right', CheckCheck],
};

export function PortionBadge({ portion: { rating, isSent } }: { portion: Portion }) {
  const { t } = useTranslation('hifz');
  if (!rating && !isSent) return null;
  const [colour, Icon] = LOOKS[rating ?? 'sent'];
  return (
    <Badge component="span" color={colour} leftSection={<Icon size={14} />}>
      {t(`rating.${rating ?? 'sent'}`)}
    </Badge>
  );
}
