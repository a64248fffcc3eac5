import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Icon } from '../ui/Icon';

export const BADGE_SIZE = 28;

export function VerdictBadge({ isCorrect }: { isCorrect: boolean }) {
  const t = useTranslator();
  const { solid } = useTheme()[isCorrect ? 'success' : 'error'];
  return (
    <View
      role="img"
      aria-label={t(isCorrect ? 'session.correctAnswer' : 'session.yourChoice')}
      style={[styles.badge, { backgroundColor: solid }]}
    >
      <Icon icon={isCorrect ? 'check' : 'x'} color="white" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
