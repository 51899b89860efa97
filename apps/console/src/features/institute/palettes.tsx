import { khatamPath, type Brand } from '@icc/theme';
import { UnstyledButton } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import styles from './palettes.module.css';

const PALETTES = [
  { name: 'emerald', primary: '#0f5c4a', secondary: '#c9973a' },
  { name: 'lapis', primary: '#1f3f8f', secondary: '#e0a030' },
  { name: 'turquoise', primary: '#0b6e7a', secondary: '#e2764a' },
  { name: 'olive', primary: '#4f5d2a', secondary: '#cf8a3b' },
  { name: 'saffron', primary: '#f2c230', secondary: '#27496d' },
  { name: 'clay', primary: '#a8482a', secondary: '#3fa39a' },
  { name: 'garnet', primary: '#7a1f3d', secondary: '#d4a24c' },
  { name: 'plum', primary: '#4b2e6b', secondary: '#3fae9c' },
] as const;

type Colours = Pick<Brand, 'primary' | 'secondary'>;

export function Palettes({
  brand,
  onChoose,
}: {
  brand: Colours;
  onChoose: (pair: Colours) => void;
}) {
  const { t } = useTranslation('institute');
  return (
    <div role="group" aria-label={t('theme.palettes')} className={styles.palettes}>
      {PALETTES.map(({ name, primary, secondary }) => (
        <UnstyledButton
          key={name}
          aria-pressed={primary === brand.primary && secondary === brand.secondary}
          className={styles.palette}
          onClick={() => onChoose({ primary, secondary })}
        >
          <svg
            aria-hidden
            viewBox="0 0 48 48"
            className={styles.swatch}
            style={{ background: primary }}
          >
            <path d={khatamPath(24, 24, 12)} fill={secondary} />
          </svg>
          {t(`theme.palette.${name}`)}
        </UnstyledButton>
      ))}
    </div>
  );
}
