import type { Correction } from '@icc/domain';
import { ActionIcon, Group, Stack, UnstyledButton } from '@mantine/core';
import { Trash2 } from 'lucide-react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../platform';
import { notifyError, notifyUndo, Panel, useWrite } from '../../../ui';
import { useDesk } from '../../desk/desk-provider';
import { KeyCap, useKeys } from '../keys';
import { CorrectionName } from './correction-name';
import { useSavedCorrections } from './use-saved-corrections';

const WITH_KEYS = 9;

interface SavedCorrectionsProps {
  onAttach: (correction: Correction) => void;
}

export const SavedCorrections = memo(function SavedCorrections({
  onAttach,
}: SavedCorrectionsProps) {
  const { t } = useTranslation('review');
  const { api } = useClient();
  const desk = useDesk();
  const saved = useSavedCorrections();
  const remove = useWrite(async (correction: Correction) => {
    await desk.outbox.withdraw(correction.id);
    await api.review.deleteSavedCorrection({ id: correction.id });
    notifyUndo(t('saved.deleted'), () => void desk.saveCorrection(correction).catch(notifyError));
  });

  useKeys(
    Object.fromEntries(saved.map((each, index) => [`Digit${index + 1}`, () => onAttach(each)])),
  );

  return (
    <Panel title={t('saved.title')} help={t(saved.length > 0 ? 'saved.help' : 'saved.none')}>
      <Stack gap={0}>
        {saved.map((correction, index) => (
          <Group key={correction.id} gap="xs" wrap="nowrap">
            <UnstyledButton
              flex={1}
              miw={0}
              mih={48}
              ta="start"
              onClick={() => onAttach(correction)}
            >
              <Group component="span" gap="sm" wrap="nowrap">
                {index < WITH_KEYS && <KeyCap>{String(index + 1)}</KeyCap>}
                <CorrectionName correction={correction} />
              </Group>
            </UnstyledButton>
            <ActionIcon aria-label={t('saved.delete')} onClick={() => remove.mutate(correction)}>
              <Trash2 size={16} />
            </ActionIcon>
          </Group>
        ))}
      </Stack>
    </Panel>
  );
});
