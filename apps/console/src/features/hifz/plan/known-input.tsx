import type { HifzMap } from '@icc/api';
import { ayaKey, ayatIn, rangesOf, suraNameIn, suraOf } from '@icc/domain';
import type { AyaRange, HifzPlan } from '@icc/domain';
import { Button, Fieldset, Input, MultiSelect, SimpleGrid, Stack } from '@mantine/core';
import { ListChecks } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { inAnySpelling } from '../../../editors/quran/range-select';
import { useLanguage } from '../../../i18n';

interface KnownInputProps {
  map: HifzMap;
  route: Pick<HifzPlan, 'direction' | 'start'>;
  value: AyaRange[];
  onChange: (known: AyaRange[]) => void;
}

function comesBefore({ direction, start }: KnownInputProps['route'], aya: number) {
  const runsBackward = direction === 'fromNas' && suraOf(aya) !== start.sura;
  return runsBackward ? suraOf(aya) > start.sura : aya < ayaKey(start.sura, start.aya);
}

export function KnownInput({ map, route, value, onChange }: KnownInputProps) {
  const { t } = useTranslation('hifz');
  const language = useLanguage();
  const known = new Set(ayatIn(value));
  const all = ayatIn(map.flat());
  const beforeStart = all.filter((aya) => comesBefore(route, aya));
  const unfinished = new Set(all.filter((aya) => !known.has(aya)).map(suraOf));
  const begun = [...new Set(value.map(({ sura }) => sura))];
  const keep = (isKnown: (aya: number) => boolean) => onChange(rangesOf(all.filter(isKnown)));

  const juzButtons = map.map(ayatIn).map((ayat, place) => {
    const isWhole = ayat.every((aya) => known.has(aya));
    const isPart = !isWhole && ayat.some((aya) => known.has(aya));
    const unfilled = isPart ? 'light' : 'default';
    return (
      <Button
        key={place}
        variant={isWhole ? 'filled' : unfilled}
        px={0}
        aria-label={t('juz', { number: place + 1 })}
        aria-pressed={isPart ? 'mixed' : isWhole}
        onClick={() => keep((aya) => (ayat.includes(aya) ? !isWhole : known.has(aya)))}
      >
        {place + 1}
      </Button>
    );
  });

  const suras = map.flat().flatMap(({ sura, suraName, from }) => {
    const name = `${sura}. ${suraNameIn(language, suraName)}`;
    const isPart = begun.includes(sura) && unfinished.has(sura);
    return from === 1 ? { value: sura, label: isPart ? t('plan.partOf', { name }) : name } : [];
  });

  // A sura that was known in part stays so.
  const chooseSuras = (chosen: number[]) =>
    keep((aya) => chosen.includes(suraOf(aya)) && (known.has(aya) || !begun.includes(suraOf(aya))));

  return (
    <Fieldset legend={t('plan.known')}>
      <Stack gap="sm">
        {beforeStart.some((aya) => !known.has(aya)) && (
          <Button
            variant="light"
            leftSection={<ListChecks size={18} />}
            onClick={() => keep((aya) => known.has(aya) || comesBefore(route, aya))}
          >
            {t('plan.allBefore')}
          </Button>
        )}
        <Input.Wrapper label={t('plan.byJuz')} labelElement="div">
          <SimpleGrid cols={{ base: 5, xs: 10 }} spacing={4}>
            {juzButtons}
          </SimpleGrid>
        </Input.Wrapper>
        <MultiSelect<number>
          searchable
          label={t('plan.bySura')}
          filter={inAnySpelling}
          styles={{ input: { maxHeight: '7rem', overflowY: 'auto' } }}
          data={suras}
          value={begun}
          onChange={chooseSuras}
        />
      </Stack>
    </Fieldset>
  );
}
