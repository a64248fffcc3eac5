import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { INTERFACE_LANGUAGES, LANGUAGE_DETAILS, type Language } from '../../domain/languages';
import { useServices } from '../../hooks/useRuntime';
import { useIsLargeText } from '../../hooks/useScreenSize';
import { loadFonts } from '../../theme/fonts';
import { minimumHeight, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { RadioCard } from '../ui/Card';

type Props<Option extends Language> = {
  label: string;
  languages: readonly Option[];
  selectedLanguage: Option | null;
  isLanguageAllowed?: (language: Option) => boolean;
  onSelect: (language: Option) => void;
};

/** Loads every script's font first, so that any choice can be applied at once. */
export function LanguageGrid<Option extends Language>(props: Props<Option>) {
  const { label, languages, selectedLanguage, isLanguageAllowed = () => true, onSelect } = props;
  const { crashReporter } = useServices();
  const isLargeText = useIsLargeText();
  const isMotionReduced = useReducedMotion();
  const [areFontsLoaded, setAreFontsLoaded] = useState(false);

  useEffect(() => {
    void loadFonts(INTERFACE_LANGUAGES)
      .catch((error: unknown) => crashReporter.reportError(error))
      .then(() => setAreFontsLoaded(true));
  }, [crashReporter]);

  if (!areFontsLoaded) {
    return (
      <View style={styles.loading}>
        {!isMotionReduced && <ActivityIndicator aria-label={label} />}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {languages.map((language) => (
        <RadioCard
          key={language}
          isSelected={language === selectedLanguage}
          disabled={!isLanguageAllowed(language)}
          onPress={() => onSelect(language)}
          testID={`language-${language}`}
          style={[styles.option, isLargeText && styles.fullWidth]}
        >
          <AppText language={language} weight="bold">
            {LANGUAGE_DETAILS[language].nativeName}
          </AppText>
          <AppText language="en" variant="small" color="secondary">
            {LANGUAGE_DETAILS[language].englishName}
          </AppText>
        </RadioCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { height: 400 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  option: {
    width: '48.8%',
    minHeight: minimumHeight.optionRow,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md + 2,
  },
  fullWidth: { width: '100%' },
});
