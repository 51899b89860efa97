import {
  ALPHABET,
  letterRecognitionFrom,
  LIMITS,
  lookAlikes,
  OTHER_LETTERS,
  type Cue,
} from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { setter, toggled, within, type Edit } from '../edit';
import type { EditorProps } from '../editor';
import { CueInput } from '../parts/cue-input';
import { formFor, FormPicker, LetterPicker } from '../parts/letter-pickers';
import { OptionGroup } from '../parts/option-group';

type Source = Parameters<typeof letterRecognitionFrom>[0];

const LETTERS = [...ALPHABET, ...OTHER_LETTERS];

export function LetterRecognitionEditor({ content, edit }: EditorProps<'letterRecognition'>) {
  const { t } = useTranslation('editors');
  const { cue } = content.question;
  const { letter, form, decoys } = content.key;
  const editSource: Edit<Source> = (update) =>
    edit(({ question, key }) => letterRecognitionFrom(update({ ...key, cue: question.cue })));
  const editCue: Edit<Cue> = (update) =>
    within(within(edit, 'question'), 'cue')((current) => current && update(current));

  const pick = (picked: string) =>
    editSource((source) => ({
      ...source,
      letter: picked,
      form: formFor(picked, source.form),
      decoys: picked === source.letter ? source.decoys : lookAlikes(picked),
    }));

  return (
    <>
      <LetterPicker label={t('letter')} letters={LETTERS} chosen={[letter]} onPick={pick} />
      {letter && (
        <>
          <FormPicker letter={letter} value={form} onPick={setter(editSource, 'form')} />
          <OptionGroup
            label={t('recognition.given')}
            options={['cue', 'form']}
            nameOf={(option) => t(`recognition.${option}`)}
            value={cue ? 'cue' : 'form'}
            onChange={(option) => setter(editSource, 'cue')(option === 'cue' ? { text: {} } : null)}
          />
          {cue && (
            <CueInput
              cue={cue}
              edit={editCue}
              name={t('recognition.clue')}
              placeholder={t('recognition.clueHelp')}
            />
          )}
          <LetterPicker
            label={t('recognition.decoys')}
            letters={LETTERS.filter((other) => other !== letter)}
            chosen={decoys}
            isFull={decoys.length >= LIMITS.choices - 1}
            onPick={(decoy) => within(editSource, 'decoys')((all) => toggled(all, decoy))}
          />
        </>
      )}
    </>
  );
}
