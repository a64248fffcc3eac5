import { memo } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { getDirection } from '../../domain/languages';
import { useInterfaceLanguage } from '../../i18n/LanguageContext';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getFontFamily } from '../../theme/fonts';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { fontSize, minimumHeight, radius, spacing } from '../../theme/tokens';

type Props = {
  query: string;
  onChange: (query: string) => void;
  onClear: () => void;
  onFocus: () => void;
};

const MAX_QUERY_LENGTH = 200;

const ClearButton = memo(function ClearButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const t = useTranslator();
  return (
    <View style={styles.clearButton}>
      <IconButton
        icon="x"
        size={20}
        color="secondary"
        label={t('learn.search.clear')}
        onPress={onPress}
        testID="clear-search"
      />
    </View>
  );
});

export const SearchField = memo(function SearchField(props: Props) {
  const { query, onChange, onClear, onFocus } = props;
  const styles = useStyles();
  const theme = useTheme();
  const t = useTranslator();
  const language = useInterfaceLanguage();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={t('learn.search.label')}
        placeholder={t('learn.search.label')}
        placeholderTextColor={theme.secondaryText}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        testID="search"
        style={[
          styles.input,
          { fontFamily: getFontFamily(language, 'regular') },
          getDirection(language) === 'rtl' && styles.rightToLeft,
        ]}
      />
      <View style={styles.searchIcon}>
        <Icon icon="search" color="secondary" />
      </View>
      {query !== '' && <ClearButton onPress={onClear} />}
    </View>
  );
});

const useStyles = createThemedStyles((theme) => ({
  field: { justifyContent: 'center', marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  input: {
    minHeight: minimumHeight.touchTarget,
    paddingHorizontal: minimumHeight.touchTarget - spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
    color: theme.text,
    fontSize: fontSize.body,
  },
  // Unlike Text, TextInput does not swap left and right under a right-to-left layout.
  rightToLeft: { textAlign: 'right' },
  searchIcon: { position: 'absolute', start: spacing.md + 2, pointerEvents: 'none' },
  clearButton: { position: 'absolute', end: 0 },
}));
