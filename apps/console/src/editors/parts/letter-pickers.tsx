import { formsOf, glyphText, type LetterForm } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { TileButton, Tray } from './tiles';

interface LetterPickerProps {
  label: string;
  letters: readonly string[];
  chosen: string[];
  isFull?: boolean;
  onPick: (letter: string) => void;
}

export function LetterPicker({ label, letters, chosen, isFull, onPick }: LetterPickerProps) {
  return (
    <Tray label={label} isGrid>
      {letters.map((letter) => (
        <TileButton
          key={letter}
          text={letter}
          isChosen={chosen.includes(letter)}
          disabled={isFull && !chosen.includes(letter)}
          onClick={() => onPick(letter)}
        />
      ))}
    </Tray>
  );
}

/** The form to keep when the letter changes: not every letter has all four. */
export const formFor = (letter: string, wanted: LetterForm): LetterForm =>
  formsOf(letter).includes(wanted) ? wanted : 'isolated';

interface FormPickerProps {
  letter: string;
  value?: LetterForm;
  onPick: (form: LetterForm) => void;
}

export function FormPicker({ letter, value, onPick }: FormPickerProps) {
  const { t } = useTranslation('editors');
  return (
    <Tray label={t('form')}>
      {formsOf(letter).map((form) => (
        <TileButton
          key={form}
          text={glyphText({ letter, form })}
          note={t(`forms.${form}`)}
          isChosen={form === value}
          onClick={() => onPick(form)}
        />
      ))}
    </Tray>
  );
}
