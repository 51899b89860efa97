import { LIMITS } from '@icc/domain';
import { Checkbox, Group, Input, Radio } from '@mantine/core';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { setter, toggled, within, without } from '../edit';
import type { EditorProps } from '../editor';
import { ItemList } from '../parts/item-list';

export function MultipleChoiceEditor({ content, edit }: EditorProps<'multipleChoice'>) {
  const { t } = useTranslation('editors');
  const group = useId();
  const { choices, several, keepOrder } = content.question;
  const editQuestion = within(edit, 'question');
  const editChoices = within(editQuestion, 'choices');
  const editRight = within(within(edit, 'key'), 'choiceIds');
  const Tick = several ? Checkbox : Radio;

  const remove = (id: string) =>
    edit(({ question, key }) => ({
      question: { ...question, choices: without(question.choices, id) },
      key: { choiceIds: key.choiceIds.filter((other) => other !== id) },
    }));

  const allowSeveral = (allowed: boolean) =>
    edit(({ question, key }) => ({
      question: { ...question, several: allowed },
      key: allowed ? key : { choiceIds: key.choiceIds.slice(0, 1) },
    }));

  return (
    <>
      <Input.Wrapper
        label={t('choice.title')}
        description={t('choice.help')}
        labelElement="div"
        descriptionProps={{ mb: 'xs' }}
      >
        <ItemList
          items={choices}
          edit={editChoices}
          nameOf={(number) => t('choice.name', { number })}
          addLabel={t('choice.add')}
          isFull={choices.length >= LIMITS.choices}
          onAdd={(choice) => editChoices((all) => [...all, choice])}
          onRemove={remove}
          leading={({ id }, index) => (
            <Tick
              name={group}
              aria-label={t('choice.isRight', { number: index + 1 })}
              color="right"
              size="md"
              me={6}
              checked={content.key.choiceIds.includes(id)}
              onChange={() => editRight((ids) => (several ? toggled(ids, id) : [id]))}
            />
          )}
        />
      </Input.Wrapper>
      <Group>
        <Checkbox
          label={t('choice.several')}
          checked={several}
          onChange={({ target }) => allowSeveral(target.checked)}
        />
        <Checkbox
          label={t('choice.keepOrder')}
          checked={keepOrder}
          onChange={({ target }) => setter(editQuestion, 'keepOrder')(target.checked)}
        />
      </Group>
    </>
  );
}
