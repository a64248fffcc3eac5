import { StyleSheet, View } from 'react-native';

import { SpotPicture } from '../../components/illustrations/SpotPicture';
import { PackPanel } from '../../components/pack/PackPanel';
import { PhraseRow } from '../../components/phrase/PhraseRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { getWording, SAMPLE_PHRASE_ID } from '../../data/content';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsFrenchPlayable } from '../../hooks/useProfile';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

export function FrenchPackScreen() {
  const t = useTranslator();
  const goBack = useGoBack();
  const isCompact = useIsCompact();
  const isPlayable = useIsFrenchPlayable();

  const footer = isPlayable && (
    <Button label={t('common.continue')} onPress={goBack} testID="pack-done" />
  );

  return (
    <Screen header={<Header exit="close" />} footer={footer}>
      <View style={styles.introduction}>
        <SpotPicture
          name={isPlayable ? 'opening_statement' : 'download'}
          width={isCompact ? 120 : 220}
        />
        <AppText variant={isCompact ? 'heading' : 'title'} align="center" role="heading">
          {t(isPlayable ? 'pack.screen.readyTitle' : 'pack.screen.title')}
        </AppText>
      </View>
      {isPlayable && <PhraseRow {...getWording(SAMPLE_PHRASE_ID)} language="fr" />}
      <PackPanel />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
});
