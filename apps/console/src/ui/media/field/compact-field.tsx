import type { MediaKind } from '@icc/api';
import { ActionIcon, Popover, RingProgress, Tooltip } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Upload } from '../uploading/upload';
import { KIND_ICONS } from './kind-icons';

function UploadSign({ upload }: { upload: Upload }) {
  const state = useStore(upload.state);
  if (state.phase === 'failed') return <CircleAlert size={18} color="var(--icc-wrong-text)" />;
  const value = state.phase === 'ended' ? 100 : state.progress * 100;
  return <RingProgress size={28} thickness={3} sections={[{ value, color: 'secondary' }]} />;
}

interface CompactFieldProps {
  kind: MediaKind;
  label: string;
  isFilled: boolean;
  thumbnail: ReactNode;
  upload: Upload | undefined;
  onClose: () => void;
  children: ReactNode;
}

export function CompactField(props: CompactFieldProps) {
  const { kind, label, isFilled, thumbnail, upload, onClose, children } = props;
  const { t } = useTranslation('media');
  const [isOpen, setIsOpen] = useState(false);
  const Icon = KIND_ICONS[kind];

  function close() {
    setIsOpen(false);
    onClose();
  }

  return (
    <Popover
      opened={isOpen}
      onDismiss={close}
      position="bottom-end"
      width="min(28rem, 100vw - 1rem)"
      shadow="md"
      trapFocus
      returnFocus
    >
      <Tooltip label={label} disabled={isOpen}>
        <Popover.Target>
          <ActionIcon
            {...(isFilled && { variant: 'filled', color: 'primary' })}
            {...(upload && { variant: 'subtle' })}
            aria-label={label}
            aria-description={isFilled ? t('added') : undefined}
            onClick={isOpen ? close : () => setIsOpen(true)}
          >
            {upload ? <UploadSign upload={upload} /> : (thumbnail ?? <Icon size={18} />)}
          </ActionIcon>
        </Popover.Target>
      </Tooltip>
      <Popover.Dropdown p="sm">{children}</Popover.Dropdown>
    </Popover>
  );
}
