import { LIMITS } from '@icc/domain';
import { SimpleGrid } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { setter, within } from '../edit';
import type { EditorProps } from '../editor';
import { AmountInput } from '../parts/amount-input';
import { VersionInput } from '../parts/inputs';

export function NumericEditor({ content: { question, key }, edit }: EditorProps<'numeric'>) {
  const { t } = useTranslation('editors');
  const editKey = within(edit, 'key');
  return (
    <SimpleGrid cols={{ base: 1, xs: 3 }}>
      <AmountInput label={t('rightAnswer')} value={key.value} onChange={setter(editKey, 'value')} />
      <AmountInput
        label={t('numeric.tolerance')}
        placeholder="0"
        leftSection="±"
        value={key.tolerance || null}
        onChange={(amount) => setter(editKey, 'tolerance')(Math.abs(amount ?? 0))}
      />
      <VersionInput
        label={t('numeric.unit')}
        maxLength={LIMITS.tile}
        value={question.unit}
        onChange={setter(within(edit, 'question'), 'unit')}
      />
    </SimpleGrid>
  );
}
