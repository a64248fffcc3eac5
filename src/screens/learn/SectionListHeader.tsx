import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { ProgressBar } from '../../components/ui/ProgressBar';
import type { MasterySummary } from '../../domain/mastery';
import { PHRASE_FILTERS, type PhraseFilter } from '../../domain/phraseFilter';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

type Props = {
  mastery: MasterySummary;
  filter: PhraseFilter;
  onFilterChange: (filter: PhraseFilter) => void;
};

export function SectionListHeader({ mastery, filter, onFilterChange }: Props) {
  const t = useTranslator();
  return (
    <>
      <View style={styles.mastery}>
        <ProgressBar ratio={mastery.ratio} accent="success" style={styles.bar} />
        <AppText variant="small" color="secondary" style={styles.count}>
          {t('home.masteredOfTotal', { value: mastery.masteredCount, total: mastery.phraseCount })}
        </AppText>
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={t('learn.filters.label')} style={styles.filters}>
          {PHRASE_FILTERS.map((option) => (
            <Chip
              key={option}
              label={t(`learn.filters.${option}`)}
              isSelected={option === filter}
              onPress={() => onFilterChange(option)}
              testID={`filter-${option}`}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  mastery: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  bar: { flex: 1, minWidth: spacing.xxl },
  count: { flexShrink: 1 },
  filters: {
    flexDirection: 'row',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
