import type { Inputs } from '@icc/api';
import { ayatIn, citationOf, rangesOf, type AyaRange } from '@icc/domain';
import { ActionIcon, Box, Button, Group, Menu } from '@mantine/core';
import { Plus, RotateCcw, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { RangeSelect } from '../../../editors/quran/range-select';
import { useClient } from '../../../platform';
import { Form, notifyError, useServerForm, useWrite } from '../../../ui';
import { useFetchJuz } from '../use-text';

interface AdjustFormProps {
  portion: Omit<Inputs['hifz']['adjustPortion'], 'ranges'>;
  ranges: AyaRange[];
  onDone: () => void;
}

const JUZ = Array.from({ length: 30 }, (_, place) => place + 1);

export function AdjustForm({ portion, ranges, onDone }: AdjustFormProps) {
  const { t } = useTranslation(['hifz', 'common']);
  const { api } = useClient();
  const fetchJuz = useFetchJuz();
  const adjust = (chosen: AyaRange[] | null) =>
    api.hifz.adjustPortion({ ...portion, ranges: chosen }).then(onDone);
  const giveUp = useWrite(() => adjust(null));
  const form = useServerForm<{ rows: (AyaRange | undefined)[] }>({
    initialValues: { rows: ranges.length > 0 ? ranges : [undefined] },
    schemas: {},
    submit: ({ rows }) => adjust(rangesOf([...new Set(ayatIn(rows.flatMap((row) => row ?? [])))])),
  });
  const add = (...added: (AyaRange | undefined)[]) =>
    form.setField('rows', (rows) => [...rows.filter(Boolean), ...added]);
  const replace = (place: number, ...by: AyaRange[]) =>
    form.setField('rows', (rows) => rows.flatMap((row, other) => (other === place ? by : [row])));
  const addJuz = (juz: number) =>
    void fetchJuz(juz).then((passages) => add(...passages.map(citationOf)), notifyError);

  return (
    <Form form={form} action={t('common:saveChanges')} onCancel={onDone}>
      {form.values.rows.map((range, place) => (
        <Group
          key={place}
          gap={4}
          align="end"
          wrap="nowrap"
          p="sm"
          pe={4}
          bdrs="md"
          bg="var(--icc-background)"
        >
          <Box flex={1}>
            <RangeSelect range={range} onChange={(chosen) => replace(place, chosen)} />
          </Box>
          <ActionIcon aria-label={t('adjust.remove')} onClick={() => replace(place)}>
            <X size={18} />
          </ActionIcon>
        </Group>
      ))}
      <Group gap={4}>
        <Button
          variant="subtle"
          px="xs"
          leftSection={<Plus size={16} />}
          onClick={() => add(undefined)}
        >
          {t('adjust.addAyat')}
        </Button>
        <Menu>
          <Menu.Target>
            <Button variant="subtle" px="xs" leftSection={<Plus size={16} />}>
              {t('adjust.addJuz')}
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            {JUZ.map((number) => (
              <Menu.Item key={number} onClick={() => addJuz(number)}>
                {t('juz', { number })}
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
        <Button
          variant="subtle"
          px="xs"
          leftSection={<RotateCcw size={16} />}
          loading={giveUp.isPending}
          onClick={() => giveUp.mutate()}
        >
          {t('adjust.propose')}
        </Button>
      </Group>
    </Form>
  );
}
