import {
  retypeTajweed,
  ruleAt,
  splitWords,
  TAJWEED_FAMILIES,
  TAJWEED_RULES,
  withSpot,
  type TajweedRule,
} from '@icc/domain';
import { Menu, MultiSelect } from '@mantine/core';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { setter, within } from '../edit';
import type { EditorProps } from '../editor';
import { TileButton, Tray } from '../parts/tiles';
import { StudyInput } from '../quran/study-input';

type Props = EditorProps<'tajweedSpotting'>;

export function TajweedSpottingEditor({ content: { question, key }, edit }: Props) {
  const { t } = useTranslation('editors');
  const words = splitWords(question.text);
  return (
    <>
      <StudyInput
        label={t('text')}
        value={question.text}
        onChange={(typed) => edit((current) => retypeTajweed(current, typed))}
      />
      {words.length > 0 && (
        <Tray label={t('tajweed.pick')}>
          {words.map((word, position) => (
            <Word
              key={position}
              text={word}
              position={position}
              rule={ruleAt(key, position)}
              edit={edit}
            />
          ))}
        </Tray>
      )}
      <MultiSelect<TajweedRule>
        label={t('tajweed.offered')}
        description={t('tajweed.offeredHelp')}
        searchable
        data={TAJWEED_RULES.map((rule) => ({ value: rule, label: t(`rules.${rule}`) }))}
        value={question.rules}
        onChange={setter(within(edit, 'question'), 'rules')}
      />
    </>
  );
}

interface WordProps extends Pick<Props, 'edit'> {
  text: string;
  position: number;
  rule: TajweedRule | undefined;
}

const Word = memo(function Word({ text, position, rule, edit }: WordProps) {
  const { t } = useTranslation('editors');
  const name = (chosen: TajweedRule | null) =>
    within(edit, 'key')((key) => withSpot(key, position, chosen));

  return (
    <Menu position="bottom">
      <Menu.Target>
        <TileButton text={text} isChosen={rule !== undefined} note={rule && t(`rules.${rule}`)} />
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item disabled={!rule} onClick={() => name(null)}>
          {t('tajweed.none')}
        </Menu.Item>
        {Object.entries(TAJWEED_FAMILIES).map(([family, rules]) => (
          <Fragment key={family}>
            <Menu.Divider />
            {rules.map((offered) => (
              <Menu.Item key={offered} onClick={() => name(offered)}>
                {t(`rules.${offered}`)}
              </Menu.Item>
            ))}
          </Fragment>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
});
