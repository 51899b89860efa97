import type { MediaKind } from '@icc/api';
import { Box, Button, Group, Text, ThemeIcon } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { Mic, Trash2, Upload } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './drop-area.module.css';
import { KIND_ICONS } from './kind-icons';

/** For the file picker alone. A dropped file is judged by its content, whatever its name. */
const OFFERED: Record<MediaKind, string> = {
  image: 'image/*',
  audio: 'audio/*,video/*,.opus,.m4a,.aac',
  video: 'video/*,.mkv',
};

interface DropAreaProps {
  kind: MediaKind;
  /** A recording or upload under way, which takes the place of everything else. */
  activity: ReactNode;
  isRecording: boolean;
  isStarting: boolean;
  onFile: (file: Blob) => void;
  onRecord: () => void;
  onRemove: () => void;
  children: ReactNode;
}

export function DropArea({ kind, activity, children: shown, ...props }: DropAreaProps) {
  const { t } = useTranslation('media');
  const openPicker = useRef<() => void>(null);
  const Icon = KIND_ICONS[kind];
  const quiet = shown ? { variant: 'subtle', color: 'gray', px: 'sm' } : { variant: 'default' };

  const invitation = (
    <Group gap="sm" wrap="nowrap" flex="1 1 14rem">
      <ThemeIcon variant="light" size={44}>
        <Icon size={22} />
      </ThemeIcon>
      <div>
        <Text size="sm" fw={500}>
          {t(`${kind}.drop`)}
        </Text>
        <Text size="xs" c="dimmed">
          {t(`${kind}.hint`)}
        </Text>
      </div>
    </Group>
  );

  return (
    <Dropzone
      unstyled
      className={styles.area}
      mod={{ empty: !shown && !activity }}
      openRef={openPicker}
      activateOnClick={false}
      activateOnKeyboard={false}
      activateOnDrag={!props.isRecording}
      useFsAccessApi={false}
      inputProps={{ accept: OFFERED[kind], multiple: false, hidden: true }}
      onDrop={([file]) => file && props.onFile(file)}
    >
      {activity ?? (
        <Group gap="sm" justify={shown ? 'center' : 'start'}>
          {shown ? <Box w="100%">{shown}</Box> : invitation}
          <Group gap={shown ? 0 : 'xs'} justify="inherit">
            {kind === 'audio' && (
              <Button
                {...(shown ? quiet : {})}
                leftSection={<Mic size={16} />}
                loading={props.isStarting}
                onClick={props.onRecord}
              >
                {t(shown ? 'recorder.again' : 'recorder.start')}
              </Button>
            )}
            <Button
              {...quiet}
              leftSection={<Upload size={16} />}
              onClick={() => openPicker.current?.()}
            >
              {t(shown ? 'replace' : 'choose')}
            </Button>
            {shown && (
              <Button {...quiet} leftSection={<Trash2 size={16} />} onClick={props.onRemove}>
                {t('remove')}
              </Button>
            )}
          </Group>
        </Group>
      )}
    </Dropzone>
  );
}
