import { useState } from 'react';
import { View } from 'react-native';

import { getMonthStart, getMonthWeeks } from '../../domain/calendar';
import { addMonths, parseLocalDate, type LocalDate } from '../../domain/localDate';
import { useProfile, useToday, useUpdateProfile } from '../../hooks/useProfile';
import { formatDate } from '../../i18n/dateFormat';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { CalendarGrid } from '../ui/CalendarGrid';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

/** Sets or clears the profile's test date: today or later. */
export function TestDateSheet({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const t = useTranslator();
  const today = useToday();
  const { testDate, interfaceLanguage } = useProfile();
  const updateProfile = useUpdateProfile();
  const [selectedDate, setSelectedDate] = useState(testDate && testDate >= today ? testDate : null);
  const [month, setMonth] = useState(getMonthStart(selectedDate ?? today));

  function saveDate(date: LocalDate | null) {
    updateProfile({ testDate: date });
    onClose();
  }

  function renderDay(date: LocalDate) {
    const isSelected = date === selectedDate;
    const isPast = date < today;
    if (getMonthStart(date) !== month) return <View style={styles.day} />;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date, 'long', interfaceLanguage)}
        disabled={isPast}
        onPress={() => setSelectedDate(date)}
        testID={`date-${date}`}
        style={[
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
          isPast && styles.past,
        ]}
      >
        <AppText
          language="en"
          weight="semibold"
          align="center"
          color={isSelected ? 'white' : 'default'}
          maxFontSizeMultiplier={1.5}
        >
          {parseLocalDate(date).date()}
        </AppText>
      </Touchable>
    );
  }

  const buttons = (
    <ButtonRow>
      {testDate !== null && (
        <Button
          variant="secondary"
          label={t('common.testDate.clear')}
          onPress={() => saveDate(null)}
          style={styles.fill}
        />
      )}
      <Button
        label={t('common.save')}
        isDisabled={selectedDate === null}
        onPress={() => saveDate(selectedDate)}
        testID="save-date"
        style={styles.fill}
      />
    </ButtonRow>
  );

  return (
    <Sheet title={t('common.testDate.title')} onClose={onClose} footer={buttons}>
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-left"
          variant="tinted"
          label={t('common.testDate.previousMonth')}
          isDirectional
          isDisabled={month <= today}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText weight="bold" align="center" aria-live="polite" style={styles.fill}>
          {formatDate(month, 'monthAndYear', interfaceLanguage)}
        </AppText>
        <IconButton
          icon="chevron-right"
          variant="tinted"
          label={t('common.testDate.nextMonth')}
          isDirectional
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.calendar}>
        <CalendarGrid weeks={getMonthWeeks(month)} renderDay={renderDay} />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((theme) => ({
  monthRow: { flexDirection: 'row', alignItems: 'center' },
  // Seven columns need the sheet's margins too on a narrow phone.
  calendar: { marginHorizontal: -spacing.md },
  day: { height: 48, minWidth: 0, justifyContent: 'center', borderRadius: radius.md },
  today: { backgroundColor: theme.primary.tint },
  selected: { backgroundColor: theme.primary.solid },
  past: { opacity: 0.3 },
  fill: { flex: 1 },
}));
