import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/localDate';
import { formatDate } from '../../i18n/dateFormat';
import { useInterfaceLanguage } from '../../i18n/LanguageContext';
import { AppText } from './AppText';

type Props = { weeks: LocalDate[][]; renderDay: (date: LocalDate) => ReactNode; gap?: number };

export function CalendarGrid({ weeks, renderDay, gap = 0 }: Props) {
  const language = useInterfaceLanguage();

  const renderWeek = (week: LocalDate[], renderCell: Props['renderDay']) => (
    <View key={week[0]} style={[styles.week, { gap }]}>
      {week.map((date) => (
        <View key={date} style={styles.cell}>
          {renderCell(date)}
        </View>
      ))}
    </View>
  );

  return (
    <View style={{ gap }}>
      <View aria-hidden>
        {renderWeek(weeks[0] ?? [], (date) => (
          <AppText
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {formatDate(date, 'weekday', language)}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => renderWeek(week, renderDay))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  // Urdu does not abbreviate weekdays, and its Thursday is wider than a cell.
  weekday: { marginHorizontal: -6 },
});
