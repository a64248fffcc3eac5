import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

export function MasteredBadge() {
  const t = useTranslator();
  return (
    <View style={styles.badge}>
      <Icon icon="circle-check" color="success" size={14} />
      <AppText variant="caption" weight="semibold" color="success" style={styles.label}>
        {t('learn.mastered')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
