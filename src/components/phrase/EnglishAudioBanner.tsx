import { useNavigation } from '@react-navigation/native';

import type { TestLanguage } from '../../domain/languages';
import { useProfile } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = {
  heardLanguage: TestLanguage;
  /** Set in a timed or one-play session, which the download screen would interrupt. */
  isStatic?: boolean;
};

/** Renders only while a French test falls back to English audio. */
export function EnglishAudioBanner({ heardLanguage, isStatic }: Props) {
  const styles = useStyles();
  const t = useTranslator();
  const navigation = useNavigation();
  if (useProfile().testLanguage === heardLanguage) return null;
  return (
    <Touchable
      disabled={isStatic}
      accessibilityHint={t('common.downloadFrenchAudio')}
      onPress={() => navigation.navigate('FrenchPack')}
      testID="english-audio-banner"
      style={styles.banner}
    >
      <AppText variant="caption" style={styles.message}>
        {t('common.englishAudioBanner')}
      </AppText>
      {!isStatic && <Icon icon="download" color="warning" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: theme.warning.tint,
  },
  message: { flex: 1 },
}));
