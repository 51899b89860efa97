import { refusalOf } from '@icc/api';
import type { Problem } from '@icc/domain';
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
  onPublish: () => unknown;
}

export const PublishButton = memo(function PublishButton(props: PublishButtonProps) {
  const { label, isPublished, onPublish } = props;
  const { t } = useTranslation('lesson');
  const store = useDraftStore();
  const [opened, dialog] = useDisclosure();
  /** Where to go once the dialog has closed and let go of the focus. */
  const [destination, setDestination] = useState<{ id: string | null }>();
  const [reported, setReported] = useState<Problem[]>([]);
  const { select, showProblems } = store.getState();

  function listProblems(fromServer: Problem[]) {
    setReported(fromServer);
    setDestination(undefined);
    showProblems();
    dialog.open();
  }

  const publish = useWrite(async () => {
    try {
      await onPublish();
    } catch (error) {
      const problems = refusalOf(error)?.data.problems;
      if (!problems) throw error;
      listProblems(problems);
    }
  });

  const check = () =>
    problemsOf(store.getState().draft).length === 0 ? publish.mutate() : listProblems([]);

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
        <ProblemList reported={reported} onOpen={leaveFor} />
      </Modal>
    </>
  );
});
