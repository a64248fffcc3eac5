import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { addMinutes } from '../../domain/timeOfDay';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { formatTime } from '../../i18n/dateFormat';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

const PRESET_TIMES = ['08:00', '12:00', '19:00'];

const STEPPERS = [
  { unit: 'hour', minuteCount: 60 },
  { unit: 'minutes', minuteCount: 5 },
] as const;

export function ReminderTimeSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslator();
  const { reminderTime, interfaceLanguage } = useProfile();
  const updateProfile = useUpdateProfile();
  const [time, setTime] = useState(reminderTime);

  function saveTime() {
    updateProfile({ reminderTime: time });
    onClose();
  }

  return (
    <Sheet
      title={t('settings.reminder.time')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveTime} testID="save-time" />}
    >
      <AppText variant="display" color="primary" align="center" aria-live="polite">
        {formatTime(time, interfaceLanguage)}
      </AppText>
      <View role="radiogroup" aria-label={t('settings.reminder.time')} style={styles.presets}>
        {PRESET_TIMES.map((presetTime) => (
          <Chip
            key={presetTime}
            label={formatTime(presetTime, interfaceLanguage)}
            isSelected={presetTime === time}
            onPress={() => setTime(presetTime)}
          />
        ))}
      </View>
      {STEPPERS.map(({ unit, minuteCount }) => (
        <Card key={unit} style={styles.stepper}>
          <IconButton
            icon="minus"
            variant="tinted"
            label={t(`settings.timePicker.${unit}Earlier`)}
            onPress={() => setTime(addMinutes(time, -minuteCount))}
          />
          <AppText weight="semibold" align="center" style={styles.unit}>
            {t(`settings.timePicker.${unit}`)}
          </AppText>
          <IconButton
            icon="plus"
            variant="tinted"
            label={t(`settings.timePicker.${unit}Later`)}
            onPress={() => setTime(addMinutes(time, minuteCount))}
          />
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
  stepper: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  unit: { flex: 1 },
});
