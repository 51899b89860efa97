import { MEDIA_PURPOSES, type MediaPurpose, type RefFor } from '@icc/api';
import { Input, Stack } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import type { MouseEvent, ReactNode } from 'react';
import { MicrophoneProblem } from '../recording/microphone-problem';
import { RecordingBar } from '../recording/recording-bar';
import { useRecorder } from '../recording/use-recorder';
import { UnfinishedUploads } from '../uploading/unfinished-uploads';
import { UploadStatus } from '../uploading/upload-status';
import { useUpload } from '../uploading/use-upload';
import { CompactField } from './compact-field';
import { DropArea } from './drop-area';

export interface FieldProps<Ref> {
  value: Ref | null | undefined;
  /** An upload outlives its field, so this may be called after unmounting. */
  onChange: (value: Ref | null) => void;
  label: string;
  /** Tells it from other fields of this label in its `FieldScope`. */
  name?: string;
  /** One icon button, which opens the field. */
  compact?: boolean;
}

interface MediaFieldProps<P extends MediaPurpose> extends FieldProps<RefFor<P>> {
  purpose: P;
  thumbnail?: ReactNode;
  /** The value, shown or played. */
  children: ReactNode;
}

/** Most of a field's buttons vanish when pressed, which would drop a keyboard user's place. */
function keepFocus({ currentTarget }: MouseEvent<HTMLElement>) {
  requestAnimationFrame(() => {
    if (document.activeElement === document.body) currentTarget.focus({ preventScroll: true });
  });
}

export function MediaField<P extends MediaPurpose>(props: MediaFieldProps<P>) {
  const { purpose, value, label, name = label, compact, thumbnail, children } = props;
  const { kind } = MEDIA_PURPOSES[purpose];
  const onChange = useCallbackRef(props.onChange);
  const recorder = useRecorder();
  const { uploads, start, resume } = useUpload(purpose, label);
  const upload = uploads.at(-1);

  function send(file: Blob) {
    upload?.cancel();
    start(file, name, onChange);
  }

  function choose(file: Blob) {
    recorder.discard();
    send(file);
  }

  const uploadStatus = upload && <UploadStatus upload={upload} />;
  const field = (
    <div role="group" aria-label={label} tabIndex={-1} style={{ outline: 0 }} onClick={keepFocus}>
      <Input.Label labelElement="div">{label}</Input.Label>
      <Stack gap="xs">
        <DropArea
          kind={kind}
          activity={recorder.recording ? <RecordingBar recorder={recorder} /> : uploadStatus}
          isRecording={recorder.recording !== null}
          isStarting={recorder.isStarting}
          onFile={choose}
          onRecord={() => recorder.start(send)}
          onRemove={() => onChange(null)}
        >
          {children}
        </DropArea>
        {!upload && !recorder.recording && (
          <UnfinishedUploads field={name} onResume={(file) => resume(file, onChange)} />
        )}
        <MicrophoneProblem problem={recorder.problem} />
      </Stack>
    </div>
  );
  if (!compact) return field;

  return (
    <CompactField
      {...{ kind, label, upload, thumbnail }}
      isFilled={!!value}
      onClose={recorder.stop}
    >
      {field}
    </CompactField>
  );
}
