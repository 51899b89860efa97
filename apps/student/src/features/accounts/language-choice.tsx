import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@icc/domain';
import { RADIUS, SIZE, SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n';
import { makeStyles, Tappable, Text, useIsCramped } from '../../ui';

/** All four are always in view, so a reader can find theirs without reading any other. */
export function LanguageChoice({ onChoose }: { onChoose: (language: Language) => void }) {
  const { t } = useTranslation('accounts');
  const styles = useStyles();
  const current = useLanguage();
  const minWidth = useIsCramped() ? '50%' : '25%';

  return (
    <View role="radiogroup" aria-label={t('profile.language')} style={styles.group}>
      {LANGUAGES.map((language) => {
        const isChosen = language === current;
        return (
          <Tappable
            key={language}
            role="radio"
            aria-checked={isChosen}
            accessibilityLanguage={language}
            onPress={() => onChoose(language)}
            style={[styles.option, { minWidth }, isChosen && styles.chosen]}
          >
            <Text
              lang={language}
              variant="caption"
              bold={isChosen}
              tone={isChosen ? 'primary' : 'text'}
            >
              {LANGUAGE_NAMES[language]}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.md,
    backgroundColor: colours.sunken,
  },
  option: {
    flexGrow: 1,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
  },
  chosen: { borderColor: colours.primary.border, backgroundColor: colours.surface },
}));
