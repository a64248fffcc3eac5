import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeaningLanguageGrid } from '../../components/profile/MeaningLanguageGrid';
import { Button } from '../../components/ui/Button';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { MeaningLanguage } from '../../domain/languages';
import { isMeaningLanguageAllowed } from '../../domain/profile';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { getTranslator } from '../../i18n/i18n';
import { useTranslator } from '../../i18n/TranslatorContext';
import { minimumHeight } from '../../theme/tokens';
import { OnboardingStep } from './OnboardingStep';

export function MeaningLanguageScreen() {
  const t = useTranslator();
  const { testLanguage, interfaceLanguage } = useProfile();
  const updateProfile = useUpdateProfile();
  const [language, setLanguage] = useState(
    interfaceLanguage !== 'en' && isMeaningLanguageAllowed(interfaceLanguage, testLanguage)
      ? interfaceLanguage
      : null,
  );
  const isUsedForApp = language === interfaceLanguage;

  function selectLanguage(nextLanguage: MeaningLanguage) {
    setLanguage(nextLanguage);
    if (isUsedForApp) updateProfile({ interfaceLanguage: nextLanguage });
  }

  const footer = (
    <>
      {/* The row is reserved, so that the switch does not appear over a language just tapped. */}
      <View style={styles.switchRow}>
        {language && (
          <SwitchRow
            title={getTranslator(language)('onboarding.meaningLanguage.useForApp')}
            language={language}
            isOn={isUsedForApp}
            onChange={(isOn) => updateProfile({ interfaceLanguage: isOn ? language : 'en' })}
            testID="use-for-app"
          />
        )}
      </View>
      <Button
        label={t('onboarding.meaningLanguage.start')}
        isDisabled={language === null}
        onPress={() => language && updateProfile({ meaningLanguage: language, onboarded: true })}
        testID="finish-onboarding"
      />
    </>
  );

  return (
    <OnboardingStep stepNumber={3} title={t('onboarding.meaningLanguage.title')} footer={footer}>
      <MeaningLanguageGrid
        label={t('onboarding.meaningLanguage.title')}
        testLanguage={testLanguage}
        selectedLanguage={language}
        onSelect={selectLanguage}
      />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  switchRow: { minHeight: minimumHeight.touchTarget },
});
