import { View } from 'react-native';

import { MeaningPicture } from '../../components/phrase/MeaningPicture';
import { MeaningText } from '../../components/phrase/MeaningText';
import { AppText } from '../../components/ui/AppText';
import type { Meaning } from '../../domain/content';
import { useIsLargeText } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

export function MeaningHeading({ meaning }: { meaning: Meaning }) {
  const styles = useStyles();
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.heading}>
      {!isLargeText && meaning.illustrationId !== null && (
        <MeaningPicture meaning={meaning} width={80} />
      )}
      <View style={styles.texts}>
        {meaning.isEssential && (
          <AppText variant="caption" weight="semibold" color="secondary">
            {t('learn.essential')}
          </AppText>
        )}
        <MeaningText meaningId={meaning.id} weight="semibold" color="primary" role="heading" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderTopStartRadius: radius.md - 1,
    borderTopEndRadius: radius.md - 1,
    backgroundColor: theme.primary.tint,
  },
  texts: { flex: 1 },
}));
