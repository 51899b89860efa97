import { Loader, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { FileUp } from 'lucide-react';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../../../ui';
import styles from '../sections/adder.module.css';

const Importer = lazy(async () => ({ default: (await import('./importer')).Importer }));

export function ImportButton({ isTest }: { isTest: boolean }) {
  const { t } = useTranslation('imports');
  const [isOpen, dialog] = useDisclosure();
  const title = t(isTest ? 'openForTest' : 'open');

  return (
    <>
      <UnstyledButton className={styles.option} onClick={dialog.open}>
        <FileUp size={18} />
        {title}
      </UnstyledButton>
      <FormDialog
        opened={isOpen}
        onClose={dialog.close}

        title={title}
        size="xl"
      >
        <Suspense fallback={<Loader display="block" mx="auto" my="xl" />}>
          <Importer isTest={isTest} onDone={dialog.close} />
        </Suspense>
      </FormDialog>
    </>
  );
}
