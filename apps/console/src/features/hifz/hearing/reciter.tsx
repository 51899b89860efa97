import type { HifzStudent } from '@icc/api';
import type { Portion } from '@icc/domain';
import { Button, Group, Title } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LOOKS } from '../portion-badge';
import { useWording } from '../use-wording';
import { PortionSheet } from './portion-sheet';
import { draftKeyOf, isWaiting, type Hearings } from './use-hearings';

interface ReciterProps {
  hearings: Hearings;
  student: HifzStudent;
  onHeard?: (portion: Portion) => void;
}

/** One student's portions, open at the first that is still to be heard. */
export function Reciter({ hearings, student, onHeard }: ReciterProps) {
  const { t } = useTranslation('hifz');
  const { day } = useWording();
  const [chosenKey, choose] = useState<string>();
  const { portions } = student;
  const keyOf = (portion: Portion) => draftKeyOf(student.id, portion);
  const portion =
    portions.find((each) => keyOf(each) === chosenKey) ??
    portions.find(isWaiting) ??
    portions.at(-1);
  if (!portion) return null;

  const choices = portions.map((each) => {
    const [, Icon] = LOOKS[each.rating ?? 'sent'];
    return (
      <Button
        key={keyOf(each)}
        {...(each === portion ? { variant: 'light' } : { variant: 'subtle', color: 'gray' })}
        px="sm"
        aria-pressed={each === portion}
        leftSection={!isWaiting(each) && <Icon size={16} />}
        onClick={() => choose(keyOf(each))}
      >
        {t(`kind.${each.kind}`)}
        {each.date !== hearings.today && ` · ${day(each.date, { weekday: 'short' })}`}
      </Button>
    );
  });

  return (
    <PortionSheet
      key={keyOf(portion)}
      draftKey={keyOf(portion)}
      portion={portion}
      onRate={async (rating, pins) => {
        await hearings.rate(student, portion, rating, pins);
        choose(undefined);
        onHeard?.(portion);
      }}
    >
      <Group justify="space-between" gap="xs">
        <Title order={2}>
          <bdi>{student.displayName}</bdi>
        </Title>
        <Group gap={4}>{choices}</Group>
      </Group>
    </PortionSheet>
  );
}
