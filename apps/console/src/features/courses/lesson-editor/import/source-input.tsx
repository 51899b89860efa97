import { MAX_IMPORT_BYTES, readSource, type Source } from '@icc/imports';
import { FileInput, Textarea } from '@mantine/core';
import { FileUp } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyError } from '../../../../ui';
import styles from './importer.module.css';
import { textOf, type Material } from './use-import';

interface SourceInputProps {
  material: Material;
  source: Source;
  onChange: (source: Source, fileName?: string) => void;
}

export function SourceInput({ material, source, onChange }: SourceInputProps) {
  const { t } = useTranslation('imports');
  const [file, setFile] = useState<File | null>(null);

  async function open(chosen: File | null) {
    setFile(chosen);
    onChange(chosen ? await readSource(chosen) : { text: '' }, chosen?.name);
  }

  return (
    <>
      <FileInput
        label={t('file')}
        description={t(`${material}.help`)}
        placeholder={t('choose')}
        leftSection={<FileUp size={16} />}
        clearable
        clearButtonProps={{ 'aria-label': t('clear') }}
        value={file}
        error={'fault' in source && t(`faults.${source.fault}`)}
        onChange={(chosen) => void open(chosen).catch(notifyError)}
      />
      {!('sheets' in source) && (
        <Textarea
          label={t('paste')}
          placeholder={t(`${material}.example`)}
          rows={6}
          spellCheck={false}
          classNames={{ input: styles.text }}
          value={textOf(source)}
          onChange={({ currentTarget: { value } }) =>
            onChange(value.length > MAX_IMPORT_BYTES ? { fault: 'tooLarge' } : { text: value })
          }
        />
      )}
    </>
  );
}
