import { StyleSheet, View } from 'react-native';

import { findWording } from '../../data/content';
import { countCorrect, type AttemptItem } from '../../domain/attempt';
import { SECTION_IDS } from '../../domain/content';
import { useIsLargeText } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

const STRONG_RATIO = 0.75;

export function SectionBreakdown({ items }: { items: readonly AttemptItem[] }) {
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {SECTION_IDS.map((sectionId) => {
        const sectionItems = items.filter(
          (item) => findWording(item.phraseId)?.meaning.collectionId === sectionId,
        );
        if (sectionItems.length === 0) return null;
        const correctCount = countCorrect(sectionItems);
        const ratio = correctCount / sectionItems.length;
        return (
          <View key={sectionId} accessible style={styles.row}>
            <AppText variant="small" style={styles.name}>
              {t(`common.sections.${sectionId}`)}
            </AppText>
            {!isLargeText && (
              <ProgressBar
                ratio={ratio}
                accent={ratio >= STRONG_RATIO ? 'success' : 'warning'}
                style={styles.bar}
              />
            )}
            <AppText variant="small" weight="bold" language="en" align="end" style={styles.score}>
              {`${correctCount}/${sectionItems.length}`}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 3 },
  bar: { flex: 2 },
  score: { minWidth: 30 },
});
