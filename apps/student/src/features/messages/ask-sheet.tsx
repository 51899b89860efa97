import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingWork } from '../../offline';
import { Button, Notice, Sheet, TextField } from '../../ui';
import { NotificationOffer } from '../notifications/notification-offer';
import { DeliveryAction, isHeldUp } from '../work/delivery';
import { TagLine } from './tag-line';
import { useQuestion, type Topic } from './use-question';

interface AskProps {
  topic: Topic;
  onClose: () => void;
}

/** It says "sent" only once the server has the question. */
function Delivery({ questionId }: { questionId: string }) {
  const { t } = useTranslation('messages', { keyPrefix: 'ask' });
  const unsent = usePendingWork().filter(({ id }) => id === questionId);
  if (!unsent[0]) return <Notice tone="right" message={t('sent')} />;
  if (unsent[0].status === 'refused') return <DeliveryAction unsent={unsent} />;
  return <Notice icon={CloudUpload} message={t(isHeldUp(unsent) ? 'waiting' : 'sending')} />;
}

function Ask({ topic, onClose }: AskProps) {
  const { t } = useTranslation('messages');
  const [askedId, setAskedId] = useState<string>();
  const question = useQuestion(topic, setAskedId);

  function openThread() {
    onClose();
    router.push(`/classes/${topic.classId}/messages`);
  }

  if (askedId) {
    return (
      <>
        <Delivery questionId={askedId} />
        <NotificationOffer />
        <Button label={t('ask.carryOn')} onPress={onClose} />
        <Button variant="plain" label={t('ask.openThread')} onPress={openThread} />
      </>
    );
  }

  return (
    <>
      {topic.tag && <TagLine tag={topic.tag} />}
      <TextField
        autoFocus
        multiline
        label={t('ask.label')}
        hint={t('private')}
        {...question.field}
        style={{ minHeight: 104 }}
      />
      <Button
        label={t('send')}
        endIcon={SendHorizontal}
        disabled={!question.isReady}
        onPress={question.ask}
      />
    </>
  );
}

export function AskSheet({ isOpen, ...ask }: AskProps & { isOpen: boolean }) {
  const { t } = useTranslation('messages');
  return (
    <Sheet isOpen={isOpen} title={t('ask.title')} onClose={ask.onClose}>
      <Ask {...ask} />
    </Sheet>
  );
}
