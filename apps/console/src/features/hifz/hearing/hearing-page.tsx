import type { HifzStudent } from '@icc/api';
import type { Portion } from '@icc/domain';
import { Button, Group, ScrollArea, Stack, Switch } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { BookOpen, Check, CheckCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteId } from '../../../platform';
import { EmptyState, Loaded, Page } from '../../../ui';
import { RefusedWrites, SendingStatus } from '../../review/unsent';
import { useHifzClass, type HifzClass } from '../use-hifz-class';
import { usePortionText } from '../use-text';
import { Reciter } from './reciter';
import { UndoButton } from './undo-button';
import { draftKeyOf, isWaiting, useHearings } from './use-hearings';

const hasMore = ({ portions }: HifzStudent) => portions.some(isWaiting);

const bringIntoView = (chip: HTMLElement | null) =>
  void chip?.scrollIntoView({ block: 'start', inline: 'center' });

/** So that a network lost in the classroom stops nothing. */
function LoadAhead({ portion }: { portion: Portion }) {
  usePortionText(portion);
  return null;
}

function NobodyToHear({ hasReciters }: { hasReciters: boolean }) {
  const { t } = useTranslation('hifz');
  return hasReciters ? (
    <EmptyState icon={CheckCheck} title={t('hear.done')} message={t('hear.doneHelp')} />
  ) : (
    <EmptyState icon={BookOpen} title={t('hear.nobody')} message={t('help')} />
  );
}

function Circle(hifzClass: HifzClass) {
  const { t } = useTranslation('hifz');
  const hearings = useHearings(hifzClass);
  const { reciters, classId } = hearings;
  const [staysOn, setStaysOn] = useLocalStorage({
    key: 'icc:console:hears-all',
    defaultValue: false,
  });
  // It changes only by the teacher's hand, so no tap lands on a student unseen.
  const [currentId, call] = useState(() => reciters.find(hasMore)?.id);
  const current = reciters.find(({ id }) => id === currentId);

  function goOn(student: HifzStudent, heard: Portion) {
    const place = reciters.indexOf(student);
    const others = [...reciters.slice(place + 1), ...reciters.slice(0, place)];
    const same = { ...student, portions: student.portions.filter((each) => each !== heard) };
    call((staysOn ? [same, ...others] : [...others, same]).find(hasMore)?.id);
  }

  const chips = reciters.map((student) => (
    <Button
      key={student.id}
      ref={student === current ? bringIntoView : undefined}
      {...(student !== current && { variant: 'light', color: 'gray', fw: 400 })}
      aria-pressed={student === current}
      radius="xl"
      px="sm"
      flex="none"
      style={{ scrollMarginTop: '5rem' }}
      leftSection={!hasMore(student) && <Check role="img" aria-label={t('hear.heard')} size={16} />}
      onClick={() => call(student.id)}
    >
      <bdi>{student.displayName}</bdi>
      {student.portions.map((portion) => (
        <LoadAhead key={draftKeyOf(student.id, portion)} portion={portion} />
      ))}
    </Button>
  ));

  return (
    <Page title={t('hear.title')} back={{ to: `/classes/${classId}/hifz`, label: t('title') }}>
      <Stack gap="sm">
        <RefusedWrites />
        <ScrollArea scrollbars="x" scrollbarSize={4}>
          <Group gap={6} wrap="nowrap" p={4}>
            {chips}
          </Group>
        </ScrollArea>
        <Group gap="xs" display={hearings.last ? undefined : 'none'}>
          <UndoButton hearings={hearings} onUndone={call} />
          <SendingStatus />
        </Group>
        {current ? (
          <Reciter
            key={current.id}
            hearings={hearings}
            student={current}
            onHeard={(portion) => goOn(current, portion)}
          />
        ) : (
          <NobodyToHear hasReciters={reciters.length > 0} />
        )}
        <Switch
          mt="sm"
          label={t('hear.staysOn')}
          checked={staysOn}
          onChange={({ currentTarget }) => setStaysOn(currentTarget.checked)}
        />
      </Stack>
    </Page>
  );
}

export function HearingPage() {
  const query = useHifzClass(useRouteId('classId'));
  return <Loaded query={query}>{(hifzClass) => <Circle {...hifzClass} />}</Loaded>;
}
