import { StyleSheet, View } from 'react-native';

import { LEVELS, type Level } from '../../domain/content';
import { useIsLargeText } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { SpotPicture } from '../illustrations/SpotPicture';
import { AppText } from '../ui/AppText';
import { RadioCard } from '../ui/Card';

type Props = { label: string; selectedLevel: Level; onSelect: (level: Level) => void };

export function LevelOptions({ label, selectedLevel, onSelect }: Props) {
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {LEVELS.map((level) => (
        <RadioCard
          key={level}
          isSelected={level === selectedLevel}
          onPress={() => onSelect(level)}
          testID={`level-${level}`}
          style={styles.option}
        >
          {!isLargeText && <SpotPicture name={level === 'G' ? 'highway' : 'city'} width={104} />}
          <View style={styles.texts}>
            <AppText variant="heading">{t(`common.levels.${level}.title`)}</AppText>
            <AppText variant="small" color="secondary">
              {t(`common.levels.${level}.description`)}
            </AppText>
          </View>
        </RadioCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});
