import { acceptedIn, isFilled, LIMITS, type FieldsKey } from '@icc/domain';
import { Checkbox, Group, Paper, Stack, TagsInput, Text } from '@mantine/core';
import { hashKey } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { setter, within, withinItem, type Edit } from '../edit';
import { Tile } from './tiles';
import { TryAnswer } from './try-answer';

interface TypedAnswersProps {
  /** The fields, in reading order. */
  ids: string[];
  answerKey: FieldsKey;
  edit: Edit<FieldsKey>;
}

function Marking({ ids, answerKey, edit }: TypedAnswersProps) {
  const { t } = useTranslation('editors');
  const editRules = within(edit, 'rules');
  const answered = ids.filter((id) => isFilled(acceptedIn(answerKey, id)[0]));
  if (answered.length === 0) return null;

  return (
    <Paper component={Stack} withBorder p="md" role="group" aria-label={t('marking.title')}>
      <Text size="sm" fw={700}>
        {t('marking.title')}
      </Text>
      {answered.map((id) => {
        const [answer = '', ...others] = acceptedIn(answerKey, id);
        const accept = setter(withinItem(within(edit, 'fields'), id), 'accepted');
        return (
          <Group key={id} gap="xs">
            <Tile text={answer} />
            <TagsInput
              aria-label={t('marking.othersFor', { answer })}
              placeholder={t('marking.others')}
              flex="1 1 14rem"
              miw={0}
              splitChars={[]}
              maxTags={LIMITS.acceptedAnswers - 1}
              maxLength={LIMITS.shortAnswer}
              data-scratch
              value={others}
              onChange={(typed) => accept([answer, ...typed])}
            />
          </Group>
        );
      })}
      <Checkbox
        label={t('marking.vowels')}
        description={t('marking.vowelsHelp')}
        checked={answerKey.rules.vowels === 'required'}
        onChange={({ target }) =>
          setter(editRules, 'vowels')(target.checked ? 'required' : 'ignored')
        }
      />
      <Checkbox
        label={t('marking.spelling')}
        description={t('marking.spellingHelp')}
        checked={answerKey.rules.spelling === 'lenient'}
        onChange={({ target }) =>
          setter(editRules, 'spelling')(target.checked ? 'lenient' : 'exact')
        }
      />
      <TryAnswer answerKey={answerKey} />
    </Paper>
  );
}

/**
 * What else counts as right in each typed field, and how strictly answers are marked. Typing around
 * the gaps rebuilds the key without changing it, so keys are compared by value.
 */
export const TypedAnswers = memo(
  Marking,
  (before, after) =>
    hashKey([before.ids, before.answerKey]) === hashKey([after.ids, after.answerKey]),
);
