import type { PreviewScene } from '@icc/api';
import { Button, Group, Modal, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, SaveNotice, SaveStatus, StudentPreview, WithAside } from '../../../ui';
import { ApprovalForm } from './approval';
import { Assisted } from './assisted';
import { NotSentBadge } from './draft-controls';
import type { OpenDraft } from './use-open-draft';

interface ShortDraftProps {
  draft: OpenDraft;
  scene: PreviewScene;
  isComplete: boolean;
  /** Who gets it, and when. */
  summary: ReactNode;
  /** The fields, which say what they lack once approval has been asked for. */
  children: (showsProblems: boolean) => ReactNode;
}

/** The page of a draft that is a few fields. */
export function ShortDraft({ draft, scene, isComplete, summary, children }: ShortDraftProps) {
  const { t } = useTranslation('assistant');
  const [isApproving, dialog] = useDisclosure();
  const [wasTried, setTried] = useState(false);
  const { kind } = draft.content;

  return (
    <Page
      title={t(`kinds.${kind}`)}
      subtitle={
        <Group gap="sm">
          <NotSentBadge />
          <SaveStatus status={draft.autosave.status} />
        </Group>
      }
      actions={
        <Button onClick={isComplete ? dialog.open : () => setTried(true)}>{t('approve')}</Button>
      }
    >
      <SaveNotice autosave={draft.autosave} />
      <WithAside
        aside={
          <StudentPreview scene={scene} frame="phone" courseLanguage={draft.course.language} />
        }
      >
        <Stack gap="xl">
          <Assisted draft={draft}>
            <Stack>{children(wasTried)}</Stack>
          </Assisted>
        </Stack>
      </WithAside>
      <Modal title={t(`approval.title.${kind}`)} opened={isApproving} onClose={dialog.close}>
        <ApprovalForm draft={draft} onCancel={dialog.close}>
          {summary}
        </ApprovalForm>
      </Modal>
    </Page>
  );
}
