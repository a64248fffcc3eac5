import { View } from 'react-native';

import { getWording, SAMPLE_PHRASE_ID } from '../../data/content';
import { getPlainText, quoteText } from '../../domain/content';
import { LANGUAGE_DETAILS, TEST_LANGUAGES, type TestLanguage } from '../../domain/languages';
import { useIsFrenchPlayable } from '../../hooks/useProfile';
import { createThemedStyles } from '../../theme/ThemeContext';
import { minimumHeight, radius, spacing } from '../../theme/tokens';
import { PlayButton } from '../phrase/PlayButton';
import { AppText } from '../ui/AppText';
import { RadioCard } from '../ui/Card';
import { Icon } from '../ui/Icon';

type Props = {
  label: string;
  selectedLanguage: TestLanguage;
  onSelect: (language: TestLanguage) => void;
};

export function TestLanguageOptions({ label, selectedLanguage, onSelect }: Props) {
  const styles = useStyles();
  const isFrenchPlayable = useIsFrenchPlayable();
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {TEST_LANGUAGES.map((language) => {
        const sample = getPlainText(getWording(SAMPLE_PHRASE_ID).phrase, language);
        const isPlayable = language === 'en' || isFrenchPlayable;
        return (
          // The play button is a sibling: a screen reader cannot reach a control inside a control.
          <View key={language} style={styles.optionFrame}>
            <RadioCard
              isSelected={language === selectedLanguage}
              onPress={() => onSelect(language)}
              testID={`test-language-${language}`}
              style={styles.option}
            >
              <View aria-hidden style={styles.code}>
                <AppText language="en" weight="bold" color="white" maxFontSizeMultiplier={1.2}>
                  {language.toUpperCase()}
                </AppText>
              </View>
              <View style={styles.texts}>
                <AppText language={language} weight="semibold">
                  {LANGUAGE_DETAILS[language].nativeName}
                </AppText>
                <AppText language={language} variant="small" color="secondary">
                  {quoteText(sample, language)}
                </AppText>
              </View>
              <View style={styles.trailing}>
                {!isPlayable && <Icon icon="download" color="secondary" />}
              </View>
            </RadioCard>
            {isPlayable && (
              <View style={styles.playButton}>
                <PlayButton phraseId={SAMPLE_PHRASE_ID} language={language} text={sample} />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  options: { gap: spacing.md },
  optionFrame: { justifyContent: 'center' },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  code: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: theme.primary.solid,
  },
  texts: { flex: 1 },
  trailing: { width: minimumHeight.touchTarget - spacing.sm, alignItems: 'center' },
  playButton: {
    position: 'absolute',
    end: spacing.md,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: theme.card,
  },
}));
