import { ALPHABET, type LetterForm } from '@icc/domain';
import { letterOutline } from '@icc/domain/letter-outline';
import { tracingQuestion } from '@icc/domain/letter-shape';
import { Button, Group, Input } from '@mantine/core';
import { Eraser } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { setter, within } from '../edit';
import type { EditorProps } from '../editor';
import { formFor, FormPicker, LetterPicker } from '../parts/letter-pickers';
import { TracePad } from '../parts/trace-pad';

export function TracingEditor({ content: { question }, edit }: EditorProps<'tracing'>) {
  const { t } = useTranslation('editors');
  const editModel = within(within(edit, 'question'), 'model');

  function choose(letter: string, form: LetterForm) {
    if (letter === question.letter && form === question.form) return;
    setter(edit, 'question')(tracingQuestion(letter, formFor(letter, form)));
  }

  return (
    <>
      <LetterPicker
        label={t('letter')}
        letters={ALPHABET}
        chosen={[question.letter]}
        onPick={(letter) => choose(letter, question.form)}
      />
      {question.letter && (
        <>
          <FormPicker
            letter={question.letter}
            value={question.form}
            onPick={(form) => choose(question.letter, form)}
          />
          <Input.Wrapper
            label={t('tracing.model')}
            description={t('tracing.help')}
            labelElement="div"
          >
            <Group align="end" mt="xs">
              <TracePad
                label={t('tracing.model')}
                outline={letterOutline(question.letter, question.form)}
                strokes={question.model}
                onStroke={(stroke) => editModel((strokes) => [...strokes, stroke])}
              />
              <Button
                variant="default"
                leftSection={<Eraser size={16} />}
                disabled={question.model.length === 0}
                onClick={() => editModel((strokes) => strokes.slice(0, -1))}
              >
                {t('tracing.erase')}
              </Button>
            </Group>
          </Input.Wrapper>
        </>
      )}
    </>
  );
}
