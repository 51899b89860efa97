import type { MarkedItem } from '@icc/api';
import type { Outcome } from '@icc/domain';
import { Button, Group, Modal, Text } from '@mantine/core';
import { Check, Contrast, Hourglass, Repeat, X, type LucideIcon } from 'lucide-react';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../ui';

const AttemptMarker = lazy(async () => ({
  default: (await import('./attempt-page')).AttemptMarker,
}));

const LOOKS: Record<Outcome, [colour: string, Icon: LucideIcon]> = {
  right: ['right', Check],
  partly: ['awaiting', Contrast],
  wrong: ['wrong', X],
  awaiting: ['awaiting', Hourglass],
  handedBack: ['awaiting', Repeat],
};

/** Opens the marking tools on any of these answers, over the page that lists them. */
export function MarkButtons({ items }: { items: MarkedItem[] }) {
  const { t } = useTranslation('review');
  const [attemptId, open] = useState<string>();
  const close = () => open(undefined);
  if (items.length === 0) return null;

  return (
    <Group gap={6}>
      <Text size="sm" c="dimmed" me={4}>
        {t('markOrReply')}
      </Text>
      {items.map(({ attempt: { id, outcome } }, index) => {
        const [colour, Icon] = LOOKS[outcome];
        return (
          <Button
            key={id}
            variant="light"
            color={colour}
            px="sm"
            aria-label={t('markQuestion', { number: index + 1 })}
            leftSection={<Icon size={14} />}
            onClick={() => open(id)}
          >
            {index + 1}
          </Button>
        );
      })}
      <Modal opened={Boolean(attemptId)} onClose={close} title={t('markOne')} size="72rem">
        <Suspense fallback={<LoadingState />}>
          {attemptId && <AttemptMarker attemptId={attemptId} onDone={close} />}
        </Suspense>
      </Modal>
    </Group>
  );
}
