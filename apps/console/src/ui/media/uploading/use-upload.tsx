import type { MediaPurpose, RefFor } from '@icc/api';
import { notifications } from '@mantine/notifications';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useClient } from '../../../platform';
import { beginUpload, type Upload } from './upload';
import { UploadStatus } from './upload-status';
import { useKeptFiles } from './use-kept-files';

function moveToToast(upload: Upload, title: string) {
  if (upload.state.getState().phase === 'ended') return;
  const { id } = upload;
  const staying = { autoClose: false, allowClose: false, withCloseButton: false };
  notifications.show({
    id,
    title,
    message: <UploadStatus upload={upload} />,
    role: 'group',
    'aria-label': title,
    ...staying,
  });
  upload.onEnd(() => notifications.hide(id));
}

/** Uploads that outlive the component go on in a toast, under the label. */
export function useUpload<P extends MediaPurpose>(purpose: P, label: string) {
  const client = useClient();
  const { keptFiles, placeOf } = useKeptFiles();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const isMounted = useRef(true);
  const handOver = useEffectEvent(() => uploads.forEach((upload) => moveToToast(upload, label)));

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      handOver();
    };
  }, []);

  function resume(file: Blob, onUploaded: (ref: RefFor<P>) => void) {
    const upload = beginUpload(client, purpose, file, onUploaded);
    setUploads((all) => [...all, upload]);
    upload.onEnd(() => setUploads((all) => all.filter((other) => other !== upload)));
    // Leaving a field ends its recording, whose take arrives a moment later.
    if (!isMounted.current) moveToToast(upload, label);
    return upload;
  }

  /** `field` is where the file is offered again if the tab closes first. */
  function start(file: Blob, field: string, onUploaded: (ref: RefFor<P>) => void) {
    keptFiles.keep(placeOf(field), file, resume(file, onUploaded));
  }

  return { uploads, start, resume };
}
