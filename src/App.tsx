import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DirectionView } from './components/ui/DirectionView';
import { Toast } from './components/ui/Toast';
import type { Language } from './domain/languages';
import { RuntimeContext } from './hooks/useRuntime';
import { LanguageContext } from './i18n/LanguageContext';
import { TranslatorProvider } from './i18n/TranslatorContext';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './screens/recovery/CrashBoundary';
import { StartupFailureScreen } from './screens/recovery/StartupFailureScreen';
import type { Services } from './services/services';
import type { AppRuntime } from './store/appRuntime';
import { watchReminders } from './store/reminderSync';
import { startApp, type StartupResult } from './store/startup';
import { watchLocalDate } from './store/todayStore';
import { ThemeContext } from './theme/ThemeContext';
import { darkTheme, lightTheme } from './theme/tokens';

function Providers({ language, children }: { language: Language; children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <LanguageContext value={language}>
            <StatusBar style="auto" />
            <TranslatorProvider>
              <DirectionView style={styles.root}>{children}</DirectionView>
            </TranslatorProvider>
          </LanguageContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RunningApp({ runtime }: { runtime: AppRuntime }) {
  const language = useStore(runtime.profileStore, (state) => state.profile.interfaceLanguage);
  useEffect(() => watchLocalDate(runtime.todayStore, runtime.services), [runtime]);
  useEffect(() => watchReminders(runtime), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <Providers language={language}>
        <CrashBoundary crashReporter={runtime.services.crashReporter}>
          <RootNavigator />
          <Toast />
        </CrashBoundary>
      </Providers>
    </RuntimeContext>
  );
}

export function App({ services }: { services: Services }) {
  const [startup, setStartup] = useState<StartupResult | null>(null);

  useEffect(() => {
    void startApp(services).then(setStartup);
  }, [services]);

  useEffect(() => {
    if (startup) services.device.hideSplashScreen();
  }, [services, startup]);

  if (!startup) return null;
  if (startup.status === 'ready') return <RunningApp runtime={startup.runtime} />;
  return (
    <Providers language={startup.language}>
      <StartupFailureScreen
        failure={startup.failure}
        onRetry={() => void startApp(services).then(setStartup)}
        onEraseDatabase={() =>
          void startApp(services, { shouldEraseDatabase: true }).then(setStartup)
        }
      />
    </Providers>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
