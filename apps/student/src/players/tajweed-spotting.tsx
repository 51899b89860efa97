import { ruleAt, splitWords, withSpot } from '@icc/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../ui';
import { ContentText } from './parts/content-text';
import { wordFace } from './parts/faces';
import { Hint } from './parts/hint';
import { OptionList } from './parts/option-list';
import { TappableWords } from './parts/tappable-words';
import { verdictIn } from './parts/verdict';
import type { PlayerProps } from './player';

export function TajweedSpottingPlayer(props: PlayerProps<'tajweedSpotting'>) {
  const { question, answer, onChange, marks, readOnly } = props;
  const { t } = useTranslation('players');
  // The word outlasts the sheet, which shows it while fading out.
  const [asked, setAsked] = useState({ position: 0, isOpen: false });
  const { rules } = question;
  const onlyRule = rules.length === 1 ? rules[0] : undefined;

  const words = splitWords(question.text).map((text, position) => {
    const rule = ruleAt(answer, position);
    const note = rule && t(`tajweed.rules.${rule}`);
    return { text, note, isSelected: rule !== undefined, verdict: verdictIn(marks, position) };
  });

  function tap(position: number) {
    if (onlyRule) onChange(withSpot(answer, position, ruleAt(answer, position) ? null : onlyRule));
    else setAsked({ position, isOpen: true });
  }

  const close = () => setAsked({ ...asked, isOpen: false });

  function name(id: string | null) {
    onChange(withSpot(answer, asked.position, rules.find((rule) => rule === id) ?? null));
    close();
  }

  const named = ruleAt(answer, asked.position);
  const hint = onlyRule
    ? t('hint.oneRule', { rule: t(`tajweed.rules.${onlyRule}`) })
    : t('hint.tajweed');

  return (
    <>
      <TappableWords
        role={onlyRule ? 'checkbox' : 'button'}
        label={t('words')}
        words={words}
        readOnly={readOnly}
        onTap={tap}
      />
      {!readOnly && <Hint text={hint} />}
      <Sheet isOpen={asked.isOpen && !readOnly} title={t('tajweed.whichRule')} onClose={close}>
        <ContentText text={words[asked.position]?.text ?? ''} size={36} align="center" />
        <OptionList
          options={rules.map((rule) => wordFace(rule, t(`tajweed.rules.${rule}`)))}
          chosenIds={named ? [named] : []}
          onChoose={name}
        />
        {named && <Button variant="plain" label={t('tajweed.noRule')} onPress={() => name(null)} />}
      </Sheet>
    </>
  );
}
