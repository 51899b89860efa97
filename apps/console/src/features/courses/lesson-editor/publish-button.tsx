import { Button, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../../ui';
import { problemsOf } from './draft/draft';
import { useDraftStore } from './draft/draft-provider';
import { TITLE_FIELD_ID } from './heading';
import { ProblemList } from './problem-list';

interface PublishButtonProps {
  label?: string;
  isPublished?: boolean;
  /** Called once the draft has no problems. */
  onPublish: () => Promise<void> | void;
}

export const PublishButton = memo(function PublishButton(props: PublishButtonProps) {
  const { label, isPublished, onPublish } = props;
  const { t } = useTranslation('lesson');
  const store = useDraftStore();
  const publish = useWrite(async () => onPublish());
  const [opened, dialog] = useDisclosure();
  /** Where to go once the dialog has closed and let go of the focus. */
  const [destination, setDestination] = useState<{ id: string | null }>();
  const { select, showProblems } = store.getState();

  function check() {
    if (problemsOf(store.getState().draft).length === 0) return publish.mutate();
    setDestination(undefined);
    showProblems();
    dialog.open();
  }

  function leaveFor(id: string | null) {
    select(null);
    setDestination({ id });
    dialog.close();
  }

  function arrive() {
    if (destination?.id) select(destination.id);
    else if (destination) document.getElementById(TITLE_FIELD_ID)?.focus();
  }

  return (
    <>
      <Button disabled={isPublished} loading={publish.isPending} onClick={check}>
        {label ?? t('publish')}
      </Button>
      <Modal
        opened={opened}
        title={t('beforePublishing')}
        size="lg"
        onClose={dialog.close}
        onExitTransitionEnd={arrive}
      >
        <ProblemList onOpen={leaveFor} />
      </Modal>
    </>
  );
});
