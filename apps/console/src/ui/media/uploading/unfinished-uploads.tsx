import { Button } from '@mantine/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../platform';
import { Notice } from '../../notice';
import type { KeptFile } from './kept-files';
import type { Upload } from './upload';
import { useKeptFiles } from './use-kept-files';

interface UnfinishedUploadsProps {
  field: string;
  onResume: (file: Blob) => Upload;
}

/** Offers what a closed tab left unsent. It waits to be asked, as the draft may have moved on. */
export function UnfinishedUploads({ field, onResume }: UnfinishedUploadsProps) {
  const { t } = useTranslation('media');
  const formats = useFormats();
  const { keptFiles, placeOf } = useKeptFiles();
  const place = placeOf(field);
  const [files, setFiles] = useState<KeptFile[]>([]);
  useEffect(() => void keptFiles.leftAt(place).then(setFiles), [keptFiles, place]);

  function settle({ id, file }: KeptFile, isWanted: boolean) {
    if (isWanted) keptFiles.follow(id, onResume(file));
    else void keptFiles.discard(id);
    setFiles(files.filter((other) => other.id !== id));
  }

  return files.map((kept) => (
    <Notice
      key={kept.id}
      tone="awaiting"
      message={t('kept.message', {
        time: formats.weekdayTime(new Date(kept.keptAt).toISOString()),
      })}
    >
      <Button onClick={() => settle(kept, true)}>{t('kept.resume')}</Button>
      <Button variant="default" onClick={() => settle(kept, false)}>
        {t('discard')}
      </Button>
    </Notice>
  ));
}
