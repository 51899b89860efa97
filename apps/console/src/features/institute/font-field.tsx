import { FONT_IDS, FONTS, type FontId } from '@icc/theme';
import { Box, Group, Paper, Select, Stack } from '@mantine/core';
import { Check } from 'lucide-react';
import { fontFamily, loadFonts } from '../../ui/theme/fonts';

const OPTIONS = FONT_IDS.map((value) => ({ value, label: FONTS[value].family }));

/** "Knowledge is light", with enough vowel signs to judge a face by. */
const SPECIMEN = 'الْعِلْمُ نُورٌ';

interface FontFieldProps {
  label: string;
  weight: number;
  value: FontId;
  onChange: (font: FontId) => void;
}

export function FontField({ label, weight, value, onChange }: FontFieldProps) {
  const face = (id: FontId) => ({ fontFamily: fontFamily(id), fontWeight: weight });
  return (
    <Stack gap="xs">
      <Select<FontId>
        label={label}
        data={OPTIONS}
        value={value}
        onChange={(id) => id && onChange(id)}
        onDropdownOpen={() => loadFonts(FONT_IDS)}
        maxDropdownHeight={400}
        styles={{ input: face(value) }}
        renderOption={({ option, checked }) => (
          <Group flex={1} justify="space-between" wrap="nowrap" style={face(option.value)}>
            <div>
              {option.label}
              <Box aria-hidden lang="ar" fz={20} lh={1.9}>
                {SPECIMEN}
              </Box>
            </div>
            {checked && <Check size={16} />}
          </Group>
        )}
      />
      <Paper
        aria-hidden
        lang="ar"
        bg="var(--icc-background)"
        ta="center"
        fz={28}
        lh={2.6}
        style={face(value)}
      >
        {SPECIMEN}
      </Paper>
    </Stack>
  );
}
