import { searchKey, toWesternDigits, type AyaRange } from '@icc/domain';
import { Button, Group, Loader, Select, type OptionsFilter } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { errorMessage, useQueries } from '../../platform';
import { Notice } from '../../ui';

/** A short sura is taken whole, and a long one from its opening. */
const FIRST_AYAT = 11;

const numbers = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

const keyOf = (text: string) => searchKey(toWesternDigits(text));

export const inAnySpelling: OptionsFilter<number> = ({ options, search }) =>
  options.filter((option) => 'label' in option && keyOf(option.label).includes(keyOf(search)));

interface RangeSelectProps {
  range: AyaRange | undefined;
  isOneAya?: boolean;
  isBusy?: boolean;
  onChange: (range: AyaRange) => void;
}

export function RangeSelect({ range, isOneAya, isBusy, onChange: pick }: RangeSelectProps) {
  const { t } = useTranslation(['editors', 'common']);
  const list = useQuery(useQueries().quran.suras.queryOptions({ staleTime: Infinity }));
  const suras = list.data?.suras ?? [];
  const lengthOf = (sura?: number) => suras.find(({ number }) => number === sura)?.ayaCount ?? 0;
  const searching = { searchable: true, selectFirstOptionOnChange: true, filter: inAnySpelling };

  if (list.isLoadingError) {
    return (
      <Notice tone="wrong" message={errorMessage(list.error)}>
        <Button variant="default" onClick={() => void list.refetch()}>
          {t('common:retry')}
        </Button>
      </Notice>
    );
  }

  return (
    <Group
      gap="sm"
      align="end"
      onFocus={({ target }) => target instanceof HTMLInputElement && target.select()}
    >
      <Select<number>
        {...searching}
        label={t('quran.sura')}
        data-autofocus
        placeholder={t('quran.suraHelp')}
        nothingFoundMessage={t('quran.noSura')}
        flex="3 1 14rem"
        rightSection={isBusy || list.isPending ? <Loader size="xs" /> : undefined}
        data={suras.map(({ number, name }) => ({
          value: number,
          label: `${number}. ${name.latin} · ${name.arabic}`,
        }))}
        value={range?.sura ?? null}
        onChange={(sura) =>
          sura && pick({ sura, from: 1, to: Math.min(lengthOf(sura), FIRST_AYAT) })
        }
      />
      <Select<number>
        {...searching}
        label={t('quran.from')}
        flex="1 1 6rem"
        disabled={!range}
        data={numbers(1, lengthOf(range?.sura))}
        value={range?.from ?? null}
        onChange={(from) =>
          range && from && pick({ sura: range.sura, from, to: Math.max(from, range.to) })
        }
      />
      {!isOneAya && (
        <Select<number>
          {...searching}
          label={t('quran.to')}
          flex="1 1 6rem"
          disabled={!range}
          data={numbers(range?.from ?? 1, lengthOf(range?.sura))}
          value={range?.to ?? null}
          onChange={(to) => range && to && pick({ sura: range.sura, from: range.from, to })}
        />
      )}
    </Group>
  );
}
