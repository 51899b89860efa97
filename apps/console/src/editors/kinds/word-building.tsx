import {
  ALPHABET,
  glyphText,
  LIMITS,
  spell,
  suggestDecoys,
  wordBuildingFrom,
  type Glyph,
} from '@icc/domain';
import { Plus, Shuffle } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorProps } from '../editor';
import { IconButton } from '../parts/buttons';
import { ContentInput } from '../parts/inputs';
import { FormPicker, LetterPicker } from '../parts/letter-pickers';
import { Tile, TileButton, Tray } from '../parts/tiles';

export function WordBuildingEditor({ content: { key }, edit }: EditorProps<'wordBuilding'>) {
  const { t } = useTranslation('editors');
  const [isAdding, setIsAdding] = useState(false);
  const glyphs = spell(key.word);
  const setDecoys = (decoys: Glyph[]) => edit(() => wordBuildingFrom({ ...key, decoys }));

  function add(decoy: Glyph) {
    setDecoys([...key.decoys, decoy]);
    setIsAdding(false);
  }

  return (
    <>
      <ContentInput
        label={t('building.word')}
        maxLength={LIMITS.tile}
        value={key.word}
        onChange={(word) => edit(() => wordBuildingFrom({ word, decoys: suggestDecoys(word) }))}
      />
      {glyphs.length > 0 && (
        <>
          <Tray label={t('tiles')}>
            {glyphs.map((glyph, index) => (
              <Tile key={index} text={glyphText(glyph)} />
            ))}
          </Tray>
          <Tray label={t('building.decoys')} description={t('building.decoysHelp')}>
            {key.decoys.map(glyphText).map((name, index) => (
              <TileButton
                key={index}
                text={name}
                aria-label={t('remove', { name })}
                onClick={() => setDecoys(key.decoys.toSpliced(index, 1))}
              />
            ))}
            <IconButton
              icon={Plus}
              label={t('building.add')}
              isPressed={isAdding}
              disabled={key.decoys.length >= LIMITS.choices}
              onClick={() => setIsAdding(!isAdding)}
            />
            <IconButton
              icon={Shuffle}
              label={t('building.suggest')}
              onClick={() => setDecoys(suggestDecoys(key.word))}
            />
          </Tray>
          {isAdding && <GlyphPicker onPick={add} />}
        </>
      )}
    </>
  );
}

function GlyphPicker({ onPick }: { onPick: (glyph: Glyph) => void }) {
  const { t } = useTranslation('editors');
  const [letter, setLetter] = useState('');
  return (
    <>
      <LetterPicker label={t('letter')} letters={ALPHABET} chosen={[letter]} onPick={setLetter} />
      {letter && <FormPicker letter={letter} onPick={(form) => onPick({ letter, form })} />}
    </>
  );
}
