import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { CalendarGrid } from '../../components/ui/CalendarGrid';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { TileRow } from '../../components/ui/TileRow';
import { getRecentWeeks } from '../../domain/calendar';
import { parseLocalDate, type LocalDate } from '../../domain/localDate';
import { calculateStreak, getItemsAnswered, isGoalMet } from '../../domain/streak';
import { useProfile, useToday } from '../../hooks/useProfile';
import { useProgress } from '../../hooks/useProgress';
import { formatDate } from '../../i18n/dateFormat';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

const WEEK_COUNT = 8;

const STATUS_LABEL_KEYS = {
  goalMet: 'home.goalMet',
  partial: 'progress.calendar.partial',
} as const;

type DayStatus = keyof typeof STATUS_LABEL_KEYS;

/** The shape that tells the statuses apart without colour. */
function StatusSymbol({ status }: { status: DayStatus }) {
  const styles = useStyles();
  if (status === 'partial') return <View style={styles.dot} />;
  return <Icon icon="check" color="white" size={15} />;
}

function DayCell({ date, itemsAnswered }: { date: LocalDate; itemsAnswered: number }) {
  const styles = useStyles();
  const t = useTranslator();
  const { interfaceLanguage } = useProfile();
  const today = useToday();
  const todayStyle = date === today && styles.today;

  if (itemsAnswered === 0) {
    return (
      <View aria-hidden style={[styles.day, date > today && styles.future, todayStyle]}>
        <AppText variant="caption" color="secondary" language="en" maxFontSizeMultiplier={1.3}>
          {parseLocalDate(date).date()}
        </AppText>
      </View>
    );
  }

  const status = isGoalMet(itemsAnswered) ? 'goalMet' : 'partial';
  const label = t('progress.calendar.dayLabel', {
    date: formatDate(date, 'long', interfaceLanguage),
    status: t(STATUS_LABEL_KEYS[status]),
  });
  return (
    <View accessible role="img" aria-label={label} style={[styles.day, styles[status], todayStyle]}>
      <StatusSymbol status={status} />
    </View>
  );
}

function Legend() {
  const styles = useStyles();
  const t = useTranslator();
  return (
    <View aria-hidden style={styles.legend}>
      {(['goalMet', 'partial', 'today'] as const).map((entry) => (
        <View key={entry} style={styles.legendEntry}>
          <View style={[styles.day, styles[entry], styles.swatch]}>
            {entry !== 'today' && <StatusSymbol status={entry} />}
          </View>
          <AppText variant="caption" color="secondary" style={styles.legendLabel}>
            {t(entry === 'today' ? 'progress.calendar.today' : STATUS_LABEL_KEYS[entry])}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function StreakFigure({ kind, dayCount }: { kind: 'current' | 'best'; dayCount: number }) {
  const styles = useStyles();
  const t = useTranslator();
  const isCurrent = kind === 'current';
  return (
    <View accessible testID={`${kind}-streak`} style={styles.fill}>
      <View style={styles.streakValue}>
        <Icon icon={isCurrent ? 'flame' : 'trophy'} color={isCurrent ? 'warning' : 'test'} />
        <AppText variant="heading" style={styles.fill}>
          {t('home.dayCount', { count: dayCount })}
        </AppText>
      </View>
      <AppText variant="small" color="secondary">
        {t(isCurrent && dayCount === 0 ? 'home.streakStart' : `progress.${kind}Streak`)}
      </AppText>
    </View>
  );
}

export function StreakCard() {
  const styles = useStyles();
  const t = useTranslator();
  const today = useToday();
  const studyDays = useProgress((state) => state.studyDays);
  const { currentDayCount, bestDayCount } = calculateStreak(studyDays, today);
  const weeks = getRecentWeeks(today, WEEK_COUNT);
  const shownDates = new Set(weeks.flat());
  const shownDays = studyDays.filter(({ date }) => shownDates.has(date));

  return (
    <Card style={styles.card}>
      <TileRow>
        <StreakFigure kind="current" dayCount={currentDayCount} />
        <StreakFigure kind="best" dayCount={bestDayCount} />
      </TileRow>
      <View style={styles.divider} />
      <AppText weight="semibold" role="heading">
        {t('progress.calendar.title')}
      </AppText>
      <CalendarGrid
        weeks={weeks}
        gap={spacing.xs}
        renderDay={(date) => (
          <DayCell date={date} itemsAnswered={getItemsAnswered(shownDays, date)} />
        )}
      />
      <Legend />
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: spacing.md },
  fill: { flex: 1 },
  streakValue: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { height: 1, backgroundColor: theme.border },
  day: {
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm - 3,
    backgroundColor: theme.track,
  },
  goalMet: { backgroundColor: theme.primary.solid },
  partial: { backgroundColor: theme.primary.tint, borderWidth: 1, borderColor: theme.primary.fill },
  future: { backgroundColor: theme.card, borderWidth: 1, borderColor: theme.border },
  today: { borderWidth: 2, borderColor: theme.text },
  dot: { width: 7, height: 7, borderRadius: radius.full, backgroundColor: theme.primary.fill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendEntry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 20, height: 20 },
}));
