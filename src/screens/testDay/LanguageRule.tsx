import { StyleSheet, View } from 'react-native';

import { DriveScenery } from '../../components/illustrations/DriveScenery';
import { AppText } from '../../components/ui/AppText';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { palette, radius, spacing } from '../../theme/tokens';

export function LanguageRule() {
  const t = useTranslator();
  return (
    <View style={styles.card}>
      {!useIsCompact() && <DriveScenery setting="street" isMoving={false} style={styles.scenery} />}
      <View style={styles.texts}>
        <AppText variant="heading" color="white" role="heading">
          {t('testDay.rule.title')}
        </AppText>
        <AppText color="white">{t('testDay.rule.message')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, overflow: 'hidden', backgroundColor: palette.brandBlueDark },
  scenery: { height: 104 },
  texts: { gap: spacing.xs, padding: spacing.lg },
});
