import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { LinkRow, RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useProfile } from '../../hooks/useProfile';
import { useRuntime } from '../../hooks/useRuntime';
import { formatTime } from '../../i18n/dateFormat';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ReminderFailure } from '../../store/reminderStore';
import { disableReminder, enableReminder, syncReminders } from '../../store/reminderSync';
import { spacing } from '../../theme/tokens';
import { ReminderTimeSheet } from './ReminderTimeSheet';

function FailureNotice({ failure }: { failure: ReminderFailure }) {
  const t = useTranslator();
  const runtime = useRuntime();
  const { reminderOn } = useProfile();
  const message = t(`settings.reminder.${failure}`);
  useAnnouncement(message);

  if (failure === 'failed') {
    return (
      <Notice icon="bell-off" message={message}>
        <Button
          variant="outline"
          label={t('common.tryAgain')}
          onPress={() => void (reminderOn ? syncReminders(runtime) : enableReminder(runtime))}
          testID="retry-reminder"
          style={styles.action}
        />
      </Notice>
    );
  }
  return (
    <Notice icon="bell-off" title={message} message={t('settings.reminder.deniedHint')}>
      <Button
        variant="outline"
        label={t('common.openSettings')}
        onPress={() => runtime.services.device.openSystemSettings()}
        testID="open-system-settings"
        style={styles.action}
      />
    </Notice>
  );
}

export function ReminderSettings() {
  const t = useTranslator();
  const runtime = useRuntime();
  const { reminderOn, reminderTime, interfaceLanguage } = useProfile();
  const { failure } = useStore(runtime.reminderStore);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RowGroup title={t('settings.groups.reminder')}>
        <SwitchRow
          icon="bell"
          accent="warning"
          title={t('settings.reminder.title')}
          subtitle={t('settings.reminder.hint')}
          isOn={reminderOn}
          onChange={(isOn) => (isOn ? void enableReminder(runtime) : disableReminder(runtime))}
          testID="setting-reminder"
          style={styles.switch}
        />
        {reminderOn && (
          <LinkRow
            icon="clock"
            accent="warning"
            title={t('settings.reminder.time')}
            subtitle={formatTime(reminderTime, interfaceLanguage)}
            onPress={() => setIsSheetOpen(true)}
            testID="setting-reminder-time"
          />
        )}
      </RowGroup>
      {failure && <FailureNotice failure={failure} />}
      {isSheetOpen && <ReminderTimeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  switch: { paddingVertical: spacing.md },
  action: { marginTop: spacing.xs },
});
