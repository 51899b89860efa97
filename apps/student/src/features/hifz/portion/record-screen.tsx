import { citationOf, recordingsIn, splitForRecording } from '@icc/domain';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStudent } from '../../../offline';
import { ExercisePage } from '../../../players';
import { RecitationInParts } from '../../../players/recorder/in-parts';
import { Button, goBack, Header, Notice, showToast } from '../../../ui';
import { stopMedia, useIsRecording } from '../../../ui/media';
import { useBegun } from '../begun';
import { pathOf } from '../use-portions';
import { PortionGate, type OpenPortion } from './portion-gate';

function Recording({ classId, portion: { unsent, ...portion }, passages }: OpenPortion) {
  const { t } = useTranslation(['hifz', 'work']);
  const { outbox } = useStudent();
  const { kept, values, isUnsaved } = useBegun();
  const isRecording = useIsRecording();
  const parts = useMemo(() => splitForRecording(passages), [passages]);
  const path = pathOf(classId, portion);
  const answer = values[path]?.answer ?? null;

  const send = useMutation({
    async mutationFn() {
      await stopMedia();
      const begun = kept.get(path);
      if (!begun) return;
      const { date, kind } = portion;
      const cited = parts.map((part) => part.map(citationOf));
      const payload = { classId, date, kind, parts: cited, answer: begun.answer };
      await outbox.add({ type: 'submitPortion', payload }, { id: begun.id });
      await kept.set(path, undefined);
      showToast(t('saved'));
      router.dismissTo('/');
    },
  });

  const header = <Header title={t(`kind.${portion.kind}`)} onClose={() => goBack(path)} />;
  const action = (
    <Button
      label={t('work:send')}
      endIcon={SendHorizontal}
      isBusy={send.isPending}
      disabled={isRecording || recordingsIn(answer).length < parts.length}
      onPress={() => send.mutate()}
    />
  );

  return (
    <ExercisePage
      header={header}
      notice={(isUnsaved || send.isError) && <Notice tone="wrong" message={t('work:notSaved')} />}
      action={action}
    >
      <RecitationInParts
        {...{ parts, answer }}
        readOnly={false}
        onChange={(changed) =>
          void kept.set(path, { id: randomUUID(), classId, portion, answer: changed })
        }
      />
    </ExercisePage>
  );
}

export const RecordScreen = () => <PortionGate screen={Recording} />;
