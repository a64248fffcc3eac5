import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { TileRow } from '../../components/ui/TileRow';
import {
  calculateStreak,
  DAILY_GOAL_ITEM_COUNT,
  getItemsAnswered,
  isGoalMet,
} from '../../domain/streak';
import { useToday } from '../../hooks/useProfile';
import { useProgress } from '../../hooks/useProgress';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing, type Accent } from '../../theme/tokens';

type StatProps = {
  icon: IconName;
  accent: Accent;
  value: ReactNode;
  label: string;
  children?: ReactNode;
};

function Stat({ icon, accent, value, label, children }: StatProps) {
  return (
    <Card accessible style={styles.stat}>
      <View style={styles.valueRow}>
        <Icon icon={icon} color={accent} />
        <View style={styles.value}>{value}</View>
      </View>
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
      {children}
    </Card>
  );
}

export function DailyStats() {
  const t = useTranslator();
  const today = useToday();
  const studyDays = useProgress((state) => state.studyDays);
  const { currentDayCount, bestDayCount } = calculateStreak(studyDays, today);
  const itemsAnswered = Math.min(getItemsAnswered(studyDays, today), DAILY_GOAL_ITEM_COUNT);
  const isMet = isGoalMet(itemsAnswered);

  const streakValue = (
    <AppText variant="heading" testID="streak">
      {t('home.dayCount', { count: currentDayCount })}
    </AppText>
  );
  if (studyDays.length === 0) {
    return (
      <Notice
        icon="sparkles"
        accent="primary"
        title={t('home.welcomeTitle')}
        message={t('home.welcomeMessage')}
      >
        <View style={styles.valueRow}>
          <Icon icon="flame" color="warning" size={16} />
          <AppText variant="small" weight="semibold" testID="streak">
            {t('home.dayCount', { count: currentDayCount })}
          </AppText>
          <AppText variant="small" color="secondary" style={styles.value}>
            {t('home.streakStart')}
          </AppText>
        </View>
      </Notice>
    );
  }

  return (
    <TileRow>
      <Stat
        icon="flame"
        accent="warning"
        value={streakValue}
        label={
          bestDayCount > 0 ? t('home.streakBest', { best: bestDayCount }) : t('home.streakStart')
        }
      />
      <Stat
        icon={isMet ? 'circle-check' : 'target'}
        accent="success"
        value={
          <AppText
            variant="heading"
            language="en"
          >{`${itemsAnswered} / ${DAILY_GOAL_ITEM_COUNT}`}</AppText>
        }
        label={t(isMet ? 'home.goalMet' : 'home.goal')}
      >
        <ProgressBar
          ratio={itemsAnswered / DAILY_GOAL_ITEM_COUNT}
          accent="success"
          style={styles.bar}
        />
      </Stat>
    </TileRow>
  );
}

const styles = StyleSheet.create({
  stat: { flex: 1, padding: spacing.md + 2 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
  bar: { marginTop: spacing.sm },
});
