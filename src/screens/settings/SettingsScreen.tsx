import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../i18n/TranslatorContext';
import { AppSettings } from './AppSettings';
import { AudioSettings } from './AudioSettings';
import { LanguageSettings } from './LanguageSettings';
import { ReminderSettings } from './ReminderSettings';
import { TestSettings } from './TestSettings';

export function SettingsScreen() {
  const t = useTranslator();
  return (
    <Screen header={<Header exit="none" title={t('common.tabs.settings')} />}>
      <TestSettings />
      <LanguageSettings />
      <AudioSettings />
      <ReminderSettings />
      <AppSettings />
    </Screen>
  );
}
