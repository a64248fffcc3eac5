import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import { getDirection, type Language } from '../src/domain/languages';
import { i18n } from '../src/i18n/i18n';
import type { Services } from '../src/services/services';
import { createPreviewApi } from './previewApi';
import { createBrowserDatabaseFile } from './standIns/browserDatabaseFile';
import { createPreviewServices } from './standIns/createPreviewServices';

// A phone swaps left and right text alignment under a right-to-left layout; a browser does not.
const TEXT_ALIGNMENT_CSS = `
  [style*="direction: ltr"]:not([dir]) { --start: left; --end: right; }
  [style*="direction: rtl"]:not([dir]) { --start: right; --end: left; }
  [style*="text-align: left"] { text-align: var(--start) !important; }
  [style*="text-align: right"] { text-align: var(--end) !important; }
`;

function subscribeToLanguage(notify: () => void) {
  i18n.on('languageChanged', notify);
  return () => i18n.off('languageChanged', notify);
}

export function PhonePreview() {
  const [services, setServices] = useState<Services | null>(null);
  const language = useSyncExternalStore(subscribeToLanguage, () => i18n.language ?? 'en');

  useEffect(() => {
    void createBrowserDatabaseFile().then((databaseFile) => {
      const previewServices = createPreviewServices(databaseFile);
      window.preview = createPreviewApi(previewServices, databaseFile);
      setServices(previewServices);
    });
  }, []);

  // react-native-web resolves `start` and `end` from `dir`, not from the `direction` style.
  const webProps = { dir: getDirection(language as Language) };
  return (
    <View role="main" style={styles.root} {...webProps}>
      <style>{TEXT_ALIGNMENT_CSS}</style>
      {services && <App services={services} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
