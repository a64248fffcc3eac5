import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../components/illustrations/AppLogo';
import { AppText } from '../../components/ui/AppText';
import { Header } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { useServices } from '../../hooks/useRuntime';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { CreditList } from './CreditList';

const NOTE_GROUPS = [
  {
    titleKey: 'about.notesTitle',
    accent: 'primary',
    notes: [
      { key: 'about.notes.voices', icon: 'audio-lines' },
      { key: 'about.notes.translations', icon: 'languages' },
      { key: 'about.notes.answers', icon: 'clipboard-pen' },
    ],
  },
  {
    titleKey: 'about.privacyTitle',
    accent: 'success',
    notes: [
      { key: 'about.privacy.data', icon: 'shield-check' },
      { key: 'about.privacy.speech', icon: 'mic' },
      { key: 'about.privacy.network', icon: 'wifi' },
    ],
  },
] as const;

export function AboutScreen() {
  const t = useTranslator();
  const { device } = useServices();
  return (
    <Screen header={<Header title={t('about.title')} />}>
      <View style={styles.identity}>
        <AppLogo size={72} />
        <AppText variant="title" language="en" align="center" style={styles.name}>
          ClearTurn
        </AppText>
        <AppText align="center">{t('about.tagline')}</AppText>
        <AppText variant="small" color="secondary" align="center">
          {t('about.version', { version: device.getAppVersion() })}
        </AppText>
      </View>
      <Notice icon="info" accent="primary" message={t('common.notAffiliated')} />
      <Notice icon="triangle-alert" message={t('practise.notWhileDriving')} />
      {NOTE_GROUPS.map(({ titleKey, accent, notes }) => (
        <RowGroup key={titleKey} title={t(titleKey)}>
          {notes.map(({ key, icon }) => (
            <View key={key} accessible style={styles.note}>
              <Row
                icon={icon}
                accent={accent}
                title={t(`${key}.title`)}
                subtitle={t(`${key}.message`)}
              />
            </View>
          ))}
        </RowGroup>
      ))}
      <CreditList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  name: { marginTop: spacing.xs },
  note: { paddingVertical: spacing.md },
});
