import { Modal, SimpleGrid } from '@mantine/core';
import { Volume2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountInput, fileSetter, setter, within, withinItem } from '../../../../../editors';
import { ArabicText, fontClasses } from '../../../../../ui';
import { AudioField, MicrophoneProblem, UploadStatus } from '../../../../../ui/media';
import type { BlockProps } from '../block-props';
import { CaptionInput } from '../caption-input';
import { CellsInput } from './cells-input';
import { RecordingBar } from './recording-bar';
import styles from './sound-grid.module.css';
import { useGridRecorder } from './use-grid-recorder';

export function SoundGridEditor({ block, edit }: BlockProps<'soundGrid'>) {
  const { t } = useTranslation(['lesson', 'editors']);
  const { cells, columns } = block;
  const editCells = within(edit, 'cells');
  const grid = useGridRecorder(cells, editCells);
  const [openId, setOpenId] = useState<string>();
  const open = cells.find(({ id }) => id === openId);

  return (
    <>
      <CellsInput cells={cells} edit={editCells} />
      {cells.length > 0 && (
        <>
          <RecordingBar grid={grid} total={cells.length} />
          {grid.recorder.problem && <MicrophoneProblem problem={grid.recorder.problem} />}
          <SimpleGrid dir="rtl" cols={columns} spacing={6}>
            {cells.map(({ id, text, audio }) => (
              <button
                type="button"
                key={id}
                aria-label={t(audio ? 'grid.hasSound' : 'grid.hasNoSound', { text })}
                aria-current={id === grid.current?.id}
                className={styles.cell}
                disabled={grid.current !== undefined}
                onClick={() => setOpenId(id)}
              >
                <span className={fontClasses.arabic}>{text}</span>
                {audio && <Volume2 size={14} />}
              </button>
            ))}
          </SimpleGrid>
          <CountInput
            label={t('grid.columns')}
            min={2}
            max={7}
            value={columns}
            onChange={setter(edit, 'columns')}
          />
        </>
      )}
      <CaptionInput block={block} edit={edit} />
      {grid.uploads.map((upload) => (
        <UploadStatus key={upload.id} upload={upload} />
      ))}
      {open && (
        <Modal
          opened
          title={t('editors:soundFor', { name: open.text })}
          onClose={() => setOpenId(undefined)}
        >
          <ArabicText variant="letter" fz="4rem" ta="center">
            {open.text}
          </ArabicText>
          <AudioField
            label={t('blocks.audio')}
            name={open.id}
            value={open.audio}
            onChange={fileSetter(withinItem(editCells, open.id), 'audio')}
          />
        </Modal>
      )}
    </>
  );
}
