import { useTranslation } from 'react-i18next';
import { setter } from '../edit';
import type { EditorProps } from '../editor';
import { OptionGroup } from '../parts/option-group';

export function TrueFalseEditor({ content: { key }, edit }: EditorProps<'trueFalse'>) {
  const { t } = useTranslation('editors');
  return (
    <OptionGroup<'true' | 'false'>
      label={t('rightAnswer')}
      options={['true', 'false']}
      nameOf={(option) => t(`trueFalse.${option}`)}
      value={key.value === null ? null : `${key.value}`}
      onChange={(option) => setter(edit, 'key')({ value: option === 'true' })}
    />
  );
}
