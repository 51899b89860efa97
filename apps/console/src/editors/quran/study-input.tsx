import { LIMITS, passageText, type Passage } from '@icc/domain';
import { Button, Modal, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { BookOpenText } from 'lucide-react';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';
import { ContentInput } from '../parts/inputs';
import { QuranFontContext } from '../writing';
import { PassageField } from './passage-field';

interface StudyInputProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  onSelect?: Parameters<typeof ContentInput>[0]['onSelect'];
}

/** The text that an exercise is made from: typed, or taken from the verified Quran text. */
export function StudyInput(field: StudyInputProps) {
  const { t } = useTranslation('editors');
  const font = use(QuranFontContext);
  const [opened, { open, close }] = useDisclosure();

  function take(text: string) {
    close();
    field.onChange(text);
    font?.setIsQuran(true);
  }

  return (
    <div>
      <Button
        variant="subtle"
        size="compact-sm"
        fz="xs"
        style={{ float: 'inline-end' }}
        leftSection={<BookOpenText size={14} />}
        onClick={open}
      >
        {t('quran.take')}
      </Button>
      <ContentInput maxLength={LIMITS.prompt} styles={{ wrapper: { clear: 'both' } }} {...field} />
      <Modal opened={opened} title={t('quran.take')} size="lg" onClose={close}>
        <Chooser onTake={take} />
      </Modal>
    </div>
  );
}

function Chooser({ onTake }: { onTake: (text: string) => void }) {
  const { t } = useTranslation('editors');
  const [passage, setPassage] = useState<Passage>();
  const text = passage ? passageText(passage) : '';
  const isTooLong = text.length > LIMITS.prompt;
  return (
    <Stack>
      <PassageField value={passage} onChange={setPassage} />
      {isTooLong && <Notice tone="awaiting" message={t('quran.tooLong')} />}
      <Button ms="auto" disabled={!passage || isTooLong} onClick={() => onTake(text)}>
        {t('quran.use')}
      </Button>
    </Stack>
  );
}
