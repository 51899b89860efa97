import { nameSchema } from '@icc/api';
import { textDirection } from '@icc/domain';
import type { Brand } from '@icc/theme';
import { SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { problemWith } from '../../platform';
import { Page, Panel, SaveNotice, SaveStatus, WithAside } from '../../ui';
import { ImageField } from '../../ui/media';
import { ColourField } from './colour-field';
import { FontField } from './font-field';
import { Palettes } from './palettes';
import { ThemePreview } from './theme-preview';
import { TimeZoneField } from './time-zone-field';
import { useSettings, type Settings } from './use-settings';

const PAIR = { type: 'container', cols: { base: 1, '26em': 2 } } as const;

export function ThemePage() {
  const { t } = useTranslation(['institute', 'common']);
  const autosave = useSettings();
  const { name, timeZone, brand, logo } = autosave.value;
  const set = (change: Partial<Settings>) => autosave.setValue((now) => ({ ...now, ...change }));
  const setBrand = (change: Partial<Brand>) =>
    autosave.setValue((now) => ({ ...now, brand: { ...now.brand, ...change } }));

  return (
    <Page
      title={t('common:nav.theme')}
      subtitle={t('theme.help')}
      actions={<SaveStatus status={autosave.status} />}
    >
      <SaveNotice autosave={autosave} />
      <WithAside aside={<ThemePreview settings={autosave.value} />}>
        <Stack>
          <Panel title={t('theme.colours')} help={t('theme.coloursHelp')}>
            <Palettes brand={brand} onChoose={setBrand} />
            <SimpleGrid {...PAIR}>
              <ColourField
                label={t('theme.primary')}
                description={t('theme.primaryHelp')}
                value={brand.primary}
                onChange={(primary) => setBrand({ primary })}
              />
              <ColourField
                label={t('theme.secondary')}
                description={t('theme.secondaryHelp')}
                value={brand.secondary}
                onChange={(secondary) => setBrand({ secondary })}
              />
            </SimpleGrid>
          </Panel>
          <Panel title={t('theme.fonts')} help={t('theme.fontsHelp')}>
            <SimpleGrid {...PAIR}>
              <FontField
                label={t('theme.fontHeading')}
                weight={700}
                value={brand.fontHeading}
                onChange={(fontHeading) => setBrand({ fontHeading })}
              />
              <FontField
                label={t('theme.fontBody')}
                weight={400}
                value={brand.fontBody}
                onChange={(fontBody) => setBrand({ fontBody })}
              />
            </SimpleGrid>
          </Panel>
          <Panel title={t('theme.institute')}>
            <SimpleGrid {...PAIR}>
              <TextInput
                label={t('theme.name')}
                dir={textDirection(name) ?? undefined}
                value={name}
                error={problemWith(nameSchema, name)}
                onChange={({ target }) => set({ name: target.value })}
              />
              <TimeZoneField value={timeZone} onChange={(zone) => set({ timeZone: zone })} />
            </SimpleGrid>
            <ImageField
              label={t('theme.logo')}
              purpose="logo"
              value={logo ?? undefined}
              onChange={(image) => set({ logo: image ?? null })}
            />
          </Panel>
        </Stack>
      </WithAside>
    </Page>
  );
}
